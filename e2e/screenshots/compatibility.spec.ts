import { createDemoCatalogue } from "../../dev/samples/demoCatalogue";
import { chooseOption, fillField, openSheet } from "../support/actions";
import { importCatalogue } from "../support/catalogues";
import { scrollToEnd, test } from "./capture";

test("Device detail", async ({ page, capture }) => {
  await page.goto("/devices/laptop?sample=demo");
  await capture("device-detail");
  await scrollToEnd(page);
  await capture("device-detail-end");
  await openSheet(page, "Connect to another device");
  await capture("second-device-picker");
  await page.goto("/devices/router?sample=demo");
  await capture("device-detail-barrel");
  await page.goto("/devices/lamp?sample=demo");
  await capture("device-detail-no-ports");
});

test("check by device", async ({ page, capture }) => {
  await page.goto("/compatibility");
  await capture("check-no-devices");
  await page.goto("/compatibility?sample=demo");
  await capture("check-nothing-chosen");
  await openSheet(page, "Choose a device");
  await capture("device-picker");
  await chooseOption(page, /^Work laptop/);
  await capture("check-one-device");
  await page.goto("/compatibility?sample=demo&deviceId=laptop&otherDeviceId=tv");
  await capture("check-two-devices");
  for (const [name, deviceId, otherDeviceId] of [
    ["adapter", "macbook", "tv"],
    ["only-faulty", "laptop", "monitor"],
    ["identical", "console", "tv"],
    ["other-purpose", "old-phone", "tv"],
  ]) {
    await page.goto(
      `/compatibility?sample=demo&deviceId=${deviceId}&otherDeviceId=${otherDeviceId}`,
    );
    await capture(`check-${name}`);
  }
  await page.goto("/compatibility?sample=demo&deviceId=camera&otherDeviceId=laptop");
  await capture("check-suggestions");
  await page.goto("/compatibility?sample=demo&deviceId=monitor&otherDeviceId=router");
  await capture("check-no-suggestion");
  await page.goto("/compatibility?sample=demo&deviceId=lamp");
  await capture("check-no-ports");
});

test("check by cable", async ({ page, capture }) => {
  await page.goto("/compatibility?sample=demo");
  await chooseOption(page, "By cable");
  await capture("check-no-cable-chosen");
  await openSheet(page, "Choose a cable");
  await capture("cable-picker");
  await fillField(page, "Search cables", "ipod");
  await chooseOption(page, /^Old iPod lead/);
  await capture("check-cable");
});

test("warnings and long notes", async ({ page, capture }) => {
  const demo = createDemoCatalogue();
  const notes =
    "Bought second-hand. The left HDMI port is the one with ARC, and the USB ports only supply power. ".repeat(
      6,
    );
  await importCatalogue(page, {
    ...demo,
    cables: [
      ...demo.cables,
      { ...demo.cables[2], id: "a-to-a", name: "USB-A to USB-A", endA: "usb-a" },
    ],
    devices: demo.devices.map((device) => ({ ...device, notes })),
  });
  await page.goto("/compatibility?deviceId=console&otherDeviceId=tv");
  await capture("check-warning", scrollToEnd);
  await page.goto("/devices/tv");
  await capture("device-detail-notes");
  await page.goto("/devices/monitor");
  await capture("device-detail-only-faulty");
});
