import { expect, type Locator, type Page } from "@playwright/test";

type Name = string | RegExp;
type Role = Parameters<Page["getByRole"]>[0];

export function getControl(page: Page, role: Role, name: Name) {
  return page.getByRole(role, { name, exact: true });
}

export function pressButton(page: Page, name: Name) {
  return getControl(page, "button", name).last().click();
}

export function chooseOption(page: Page, name: Name) {
  return getControl(page, "radio", name).last().click();
}

export function openTab(page: Page, name: string) {
  return getControl(page, "tab", new RegExp(`^${name},`)).click();
}

export function fillField(page: Page, name: string, text: string) {
  return getControl(page, "textbox", name).fill(text);
}

export function getText(page: Page, text: Name) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Drags `row` to the left, and leaves the pointer down. */
export async function dragRowLeft(page: Page, row: Locator) {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error("row has no bounding box");
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + 250, y);
  await page.mouse.down();
  await page.mouse.move(box.x + 110, y, { steps: 12 });
}

export async function swipeRowLeft(page: Page, row: Locator) {
  await dragRowLeft(page, row);
  await page.mouse.up();
}

/** Waits for the end of the entry animation. */
export async function waitForSheetToOpen(page: Page) {
  const closeButton = getControl(page, "button", "Close");
  await expect(closeButton).toBeInViewport({ ratio: 1 });
  await closeButton.hover({ trial: true });
}

export async function openSheet(page: Page, buttonName: Name) {
  await pressButton(page, buttonName);
  await waitForSheetToOpen(page);
}

/** Waits until the sheet that has just been closed has left the screen. */
export function waitForSheetToClose(page: Page) {
  return expect(
    page.getByRole("button", { name: "Close", exact: true, includeHidden: true }),
  ).toHaveCount(0);
}

export async function chooseImportFile(page: Page, content: Buffer) {
  const chooserPromise = page.waitForEvent("filechooser");
  await pressButton(page, /^Import catalogue/);
  await (await chooserPromise).setFiles({
    name: "catalogue.json",
    mimeType: "application/json",
    buffer: content,
  });
}
