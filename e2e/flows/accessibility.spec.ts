import { chooseOption, getControl, openSheet, waitForSheetToClose } from "../support/actions";
import { expect, test } from "../support/test";

const CONTROL_SELECTOR =
  "button, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], input, textarea";

/** Each entry is a route, and the button that opens a sheet on it. */
const VIEWS = [
  ["/"],
  ["/cables"],
  ["/cables", "Filters"],
  ["/cables/new", "Choose end A"],
  ["/cables/cable-3"],
  ["/cables/cable-3", "Retire"],
  ["/cables/cable-3/edit"],
  ["/devices"],
  ["/devices/laptop"],
  ["/devices/laptop/edit"],
  ["/compatibility?deviceId=camera&otherDeviceId=laptop"],
  ["/locations", "Add location"],
  ["/locations/study"],
  ["/locations/camping-box", "Move cables here"],
  ["/devices/laptop", "Connect to another device"],
  ["/cables/new"],
  ["/insights"],
  ["/settings"],
];

test.use({ viewport: { width: 320, height: 640 } });

for (const [route, sheetButtonName] of VIEWS) {
  test(`every control of ${sheetButtonName ?? route} is a named 44 pt target at 320 pt`, async ({
    page,
  }) => {
    await page.goto(`${route}${route.includes("?") ? "&" : "?"}sample=demo`);
    await expect(page.getByRole("heading").first()).toBeVisible();
    if (sheetButtonName) await openSheet(page, sheetButtonName);

    const controls = await page
      .locator(CONTROL_SELECTOR)
      .filter({ visible: true })
      .evaluateAll((elements) =>
        elements
          .filter((element) => !element.closest("[role=switch] *"))
          .map((element) => ({
            name: element.ariaLabel,
            size: Math.min(element.offsetWidth, element.offsetHeight),
          })),
      );

    expect(controls.length).toBeGreaterThan(0);
    expect(controls.filter(({ name, size }) => !name || size < 44)).toEqual([]);
  });
}

test("a sheet opens, closes and reopens under Reduce Motion", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.goto("/cables?sample=demo");
  await openSheet(page, "Sort");
  await chooseOption(page, "Length");
  await waitForSheetToClose(page);

  await openSheet(page, "Sort");

  await expect(getControl(page, "radio", "Length")).toBeChecked();
});
