import {
  chooseOption,
  fillField,
  getControl,
  getText,
  openSheet,
  openTab,
  pressButton,
  waitForSheetToClose,
} from "../support/actions";
import { expect, test } from "../support/test";

async function addDevice(page, name, kind, portLabel) {
  await pressButton(page, "Add device");
  await fillField(page, "Name", name);
  await chooseOption(page, kind);
  await pressButton(page, `Add ${portLabel} port`);
  await pressButton(page, "Save");
  await expect(getControl(page, "heading", "Devices")).toBeVisible();
}

async function chooseEnds(page, endA, endB) {
  await openSheet(page, "Choose end A");
  await chooseOption(page, endA);
  await chooseOption(page, endB);
  await waitForSheetToClose(page);
}

async function expectCableBetweenLaptopAndTv(page) {
  const cableRow = getControl(page, "button", "USB-C to HDMI, Blue, 2 m, Drawer 2");
  await pressButton(page, /^Work laptop/);
  await expect(getText(page, "To HDMI")).toBeVisible();
  await expect(cableRow).toContainText("Drawer 2");

  await openSheet(page, "Connect to another device");
  await chooseOption(page, /^Lounge TV/);
  await expect(getControl(page, "heading", "USB-C to HDMI")).toBeVisible();
  await expect(cableRow).toContainText("Drawer 2");
}

test("a cable takes 6 taps and no typing", async ({ page }) => {
  await page.goto("/");
  await pressButton(page, "Add cable");
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener("pointerdown", () => window.tapCount++, { capture: true });
  });

  await chooseEnds(page, "USB-C", "HDMI");
  await chooseOption(page, "2 m");
  await chooseOption(page, "Blue");
  await pressButton(page, "Save");

  await expect(getControl(page, "button", "USB-C to HDMI, Blue, 2 m, Unassigned")).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBe(6);
});

test("a recorded cable is found between two devices, also after a reload", async ({ page }) => {
  await page.goto("/");
  await pressButton(page, "Add cable");
  await chooseEnds(page, "USB-C", "HDMI");
  await chooseOption(page, "2 m");
  await chooseOption(page, "Blue");
  await openSheet(page, "Location, Unassigned");
  await pressButton(page, "New location");
  await fillField(page, "Location name", "Drawer 2");
  await pressButton(page, "Save");
  await waitForSheetToClose(page);
  await pressButton(page, "Save");
  await openTab(page, "Devices");
  await addDevice(page, "Work laptop", "Laptop", "USB-C");
  await addDevice(page, "Lounge TV", "Screen", "HDMI");

  await expectCableBetweenLaptopAndTv(page);
  await page.goto("/devices");
  await expectCableBetweenLaptopAndTv(page);
});

test("the check finds the dongle and the cable for a laptop and a TV", async ({ page }) => {
  await page.goto("/devices?sample=demo");
  await pressButton(page, /^MacBook Air/);

  await openSheet(page, "Connect to another device");
  await chooseOption(page, "Lounge TV, Picture: with an adapter");

  await expect(getText(page, "You have an adapter and a cable for picture")).toBeVisible();
  await expect(getControl(page, "button", /^USB-C to HDMI socket/)).toContainText("Work bag");
  await expect(getControl(page, "button", /^HDMI TV/)).toContainText("Living room › TV unit");
});

test("a port tile scrolls to its section", async ({ page }) => {
  await page.goto("/devices/laptop?sample=demo");

  await pressButton(page, "3.5 mm jack, 1 cable");

  await expect(getControl(page, "button", /^Car aux/)).toBeInViewport();
});

test("Save scrolls to the first error", async ({ page }) => {
  await page.goto("/cables/new?endA=usb-c&endB=hdmi");
  await fillField(page, "Notes", "Typed at the end of the form");

  await pressButton(page, "Save");

  await expect(getText(page, /^Enter a length/)).toBeInViewport();
});

test("a port tile reaches a section that is thousands of rows away", async ({ page }) => {
  await page.goto("/devices/device-0?sample=large");

  await getControl(page, "button", /^HDMI, [\d,]+ cables/).click({ timeout: 60_000 });

  await expect(getControl(page, "heading", "HDMI")).toBeInViewport();
});
