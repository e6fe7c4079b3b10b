import { expect, type Page } from "@playwright/test";
import { test as baseTest } from "../support/test";

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

async function waitForStableFrame(page: Page) {
  let previousFrame: Buffer | undefined;
  await expect
    .poll(
      async () => {
        const frame = await page.screenshot({ scale: "css" });
        const isStable = previousFrame?.equals(frame) ?? false;
        previousFrame = frame;
        return isStable;
      },
      { intervals: [250] },
    )
    .toBe(true);
}

type Capture = (name: string, prepare?: (page: Page) => Promise<void>) => Promise<void>;

/** Adds a phone's safe areas, and `capture`, which writes screenshots/<name>.png. */
export const test = baseTest.extend<{ capture: Capture }>({
  capture: async ({ page }, use) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
    await use(async (name, prepare) => {
      await expect(
        page.getByRole("heading").or(page.getByRole("progressbar")).first(),
      ).toBeVisible();
      if (name !== "startup") await expect(page.getByRole("progressbar")).toHaveCount(0);
      await waitForStableFrame(page);
      if (prepare) {
        await prepare(page);
        await waitForStableFrame(page);
      }
      await page.screenshot({ path: `screenshots/${name}.png` });
    });
  },
});

export async function scrollToEnd(page: Page) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 10_000);
}

/** A browser has no text size setting that React Native sees, so this scales the style rules. */
export function doubleTextSize(page: Page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      "[dir=auto], [dir=auto] > span, input, textarea",
    )) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (element.dataset.scaled || fontFamily.includes("ionicons")) continue;
      const scale = Number(element.dataset.maxFontScale ?? 2);
      element.dataset.scaled = "true";
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== "normal") element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  });
}
