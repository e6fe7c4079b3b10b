import { expect, type Page } from "@playwright/test";
import { type CatalogueSnapshot, createCatalogue } from "@/domain/catalogue";
import { createExportFile } from "@/domain/transfer/exportFile";
import { chooseImportFile, getText, pressButton } from "./actions";

export function createImportContent(snapshot: CatalogueSnapshot) {
  return Buffer.from(createExportFile(createCatalogue(snapshot, "metric"), new Date()).content);
}

/** Imports `snapshot` through Settings into the persistent database of an empty app. */
export async function importCatalogue(page: Page, snapshot: CatalogueSnapshot) {
  await page.goto("/settings");
  await chooseImportFile(page, createImportContent(snapshot));
  await pressButton(page, "Import");
  await expect(getText(page, "Catalogue imported")).toBeVisible({ timeout: 60_000 });
}
