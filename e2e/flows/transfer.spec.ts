import { readFile } from "node:fs/promises";
import { createDemoCatalogue } from "../../dev/samples/demoCatalogue";
import { chooseImportFile, fillField, getText, pressButton } from "../support/actions";
import { importCatalogue } from "../support/catalogues";
import { expect, test } from "../support/test";

async function exportCatalogue(page) {
  const downloadPromise = page.waitForEvent("download");
  await pressButton(page, /^Export catalogue/);
  return readFile(await (await downloadPromise).path());
}

function parseWithoutTime(content) {
  return { ...JSON.parse(content), exportedAt: undefined };
}

test("export, erase and import give back the same catalogue", async ({ page }) => {
  await importCatalogue(page, createDemoCatalogue());
  const exportedContent = await exportCatalogue(page);

  await pressButton(page, /^Erase all data/);
  await fillField(page, "Type ERASE to confirm", "ERASE");
  await pressButton(page, "Erase");
  await expect(getText(page, "Your box is empty")).toBeVisible();
  await pressButton(page, "Settings");
  await chooseImportFile(page, exportedContent);
  await pressButton(page, "Import");
  await expect(getText(page, "Catalogue imported")).toBeVisible();
  await page.reload();

  expect(parseWithoutTime(await exportCatalogue(page))).toEqual(parseWithoutTime(exportedContent));
  await pressButton(page, "Back");
  await expect(getText(page, "23 cables across 12 devices")).toBeVisible();
});
