import { createDemoCatalogue } from "../../dev/samples/demoCatalogue";
import {
  chooseOption,
  fillField,
  getControl,
  getText,
  openSheet,
  pressButton,
} from "../support/actions";
import { importCatalogue } from "../support/catalogues";
import { expect, test } from "../support/test";

const demo = createDemoCatalogue();

for (const cableCount of [2, 17]) {
  test(`the first star on Home leaves its row where it is among ${cableCount} cables`, async ({
    page,
  }) => {
    const cables = demo.cables
      .slice(0, cableCount)
      .map((cable) => ({ ...cable, favourite: false }));
    await importCatalogue(page, { ...demo, cables });
    await page.goto("/");
    const star = getControl(page, "checkbox", "Favourite Desk charger");
    await star.hover();
    const { y: initialY } = await star.boundingBox();

    await star.click();

    await expect(getControl(page, "button", /^Favourite: /)).toBeAttached();
    await expect.poll(async () => (await star.boundingBox()).y).toBeCloseTo(initialY, -0.5);
  });
}

const TOAST_OBSTACLES = [
  ["the floating button", "/", /^Add cable$/, (page) => page.getByRole("checkbox").first().click()],
  ["a form's footer", "/cables/cable-0/edit", "Save", (page) => pressButton(page, "Save")],
  [
    "a sheet's footer",
    "/cables/cable-0",
    "Save",
    async (page) => {
      await openSheet(page, "Retire");
      await chooseOption(page, "Lost");
      await pressButton(page, "Save");
    },
  ],
];

for (const [obstacleName, route, buttonName, failWrite] of TOAST_OBSTACLES) {
  test(`a toast sits just above ${obstacleName}`, async ({ page }) => {
    await page.goto(`${route}?sample=demo&fault=write`);

    await failWrite(page);

    await expect(async () => {
      const toast = await page.getByRole("alert").boundingBox();
      const button = await getControl(page, "button", buttonName).boundingBox();
      expect(button.y - (toast.y + toast.height)).toBeGreaterThan(0);
      expect(button.y - (toast.y + toast.height)).toBeLessThan(30);
    }).toPass({ timeout: 5000 });
  });
}

test("the message for a reversed length range is clear of the footer", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto("/cables?sample=demo");
  await openSheet(page, "Filters");

  await fillField(page, "Shortest length in cm", "200");
  await fillField(page, "Longest length in cm", "100");

  await expect(async () => {
    const message = await getText(page, "Put the shorter length first").boundingBox();
    const button = await getControl(page, "button", "Show cables").boundingBox();
    expect(message.y + message.height).toBeLessThan(button.y - 12);
  }).toPass({ timeout: 5000 });
});
