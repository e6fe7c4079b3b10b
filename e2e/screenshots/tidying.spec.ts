import {
  chooseOption,
  getControl,
  openSheet,
  pressButton,
  waitForSheetToClose,
} from "../support/actions";
import { doubleTextSize, scrollToEnd, test } from "./capture";

const VARIANTS = [
  { prefix: "", width: 390, height: 844, fontScale: 1 },
  { prefix: "narrow-", width: 320, height: 640, fontScale: 1 },
  { prefix: "large-text-", width: 390, height: 844, fontScale: 2 },
];

for (const { prefix, width, height, fontScale } of VARIANTS) {
  const prepare = fontScale === 2 ? doubleTextSize : undefined;
  const parameters = `?sample=demo&fontScale=${fontScale}`;

  test(`${prefix}selection and Insights`, async ({ page, capture }) => {
    await page.setViewportSize({ width, height });
    await page.goto(`/locations/drawer-2${parameters}`);
    await pressButton(page, "Select");
    await getControl(page, "checkbox", /^Old iPod lead/).click();
    await capture(`${prefix}selection-location`, prepare);
    await pressButton(page, "Select all");
    await openSheet(page, "Move");
    await capture(`${prefix}selection-move`, prepare);
    await chooseOption(page, /^Grey box/);
    await waitForSheetToClose(page);
    await capture(`${prefix}toast-undo`, prepare);
    await openSheet(page, "Move cables here");
    await getControl(page, "checkbox", /^HDMI TV/).click();
    await capture(`${prefix}move-here-sheet`, prepare);

    await page.goto(`/cables${parameters}`);
    await pressButton(page, "Select");
    await capture(`${prefix}selection-none`, prepare);
    await chooseOption(page, /^Retired/);
    await pressButton(page, "Select all");
    await capture(`${prefix}selection-retired`, prepare);
    await pressButton(page, "Delete");
    await capture(`${prefix}selection-delete`, prepare);

    await page.goto(`/locations/study${parameters}`);
    await capture(`${prefix}room`, prepare);
    await page.goto(`/insights${parameters}`);
    await capture(`${prefix}insights-cards`, async () => {
      await prepare?.(page);
      await scrollToEnd(page);
    });
  });
}
