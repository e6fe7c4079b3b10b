import { chooseOption, getControl, getText, openSheet, pressButton } from "../support/actions";
import { expect, test } from "../support/test";

test("a drawer is moved to a box, and Undo moves it back", async ({ page }) => {
  await page.goto("/locations/drawer-2?sample=demo");
  await pressButton(page, "Select");
  await pressButton(page, "Select all");
  await openSheet(page, "Move");
  await chooseOption(page, /^Grey box/);
  await expect(getText(page, "Nothing here yet")).toBeVisible();

  await pressButton(page, "Undo");

  await expect(getText(page, "Drawer in Study · 3 cables")).toBeVisible();
});

test("a long press selects its row and opens nothing", async ({ page }) => {
  await page.goto("/cables?sample=demo");

  await getControl(page, "button", /^HDMI TV/).click({ delay: 800 });

  await expect(getControl(page, "checkbox", /^HDMI TV/)).toBeChecked();
});

test("the tab bar returns when selecting ends", async ({ page }) => {
  await page.goto("/cables?sample=demo");
  const tab = getControl(page, "tab", /^Home/);
  await tab.hover();
  const initialBox = await tab.boundingBox();
  await pressButton(page, "Select");

  await pressButton(page, "Stop selecting");

  await expect.poll(() => tab.boundingBox()).toEqual(initialBox);
});

test("a donut segment opens its cables", async ({ page }) => {
  await page.goto("/insights?sample=demo");

  await getControl(page, "img", /^Condition/).click({ position: { x: 68, y: 128 } });

  await expect(getControl(page, "button", "Remove filter Good")).toBeVisible();
});
