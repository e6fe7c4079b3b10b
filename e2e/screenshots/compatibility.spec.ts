import { chooseOption, openSheet } from "../support/actions";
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
  await page.goto("/compatibility?sample=demo&deviceId=camera&otherDeviceId=laptop");
  await capture("check-suggestions");
  await page.goto("/compatibility?sample=demo&deviceId=camera&otherDeviceId=router");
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
  await chooseOption(page, /^Printer lead/);
  await capture("check-cable");
});
