import { test as baseTest, expect } from "@playwright/test";

// @gorhom/bottom-sheet logs this from its browser-only code whenever a sheet's list unmounts.
const LIBRARY_WARNING = "could not find scrollable ref!";

/** Fails any test that logs an error or warning, or requests anything from another origin. */
export const test = baseTest.extend<{ expectedConsoleError: RegExp | null }>({
  expectedConsoleError: [null, { option: true }],
  page: async ({ page, baseURL, expectedConsoleError }, use) => {
    const problems: string[] = [];
    page.on("console", (message) => {
      const isProblem = ["error", "warning"].includes(message.type());
      if (isProblem && message.text() !== LIBRARY_WARNING) problems.push(message.text());
    });
    page.on("pageerror", (error) => problems.push(error.message));
    page.on("request", (request) => {
      const url = request.url();
      if (!url.startsWith("data:") && new URL(url).origin !== baseURL)
        problems.push(`Request to ${url}`);
    });

    await use(page);

    expect(problems.filter((problem) => !expectedConsoleError?.test(problem))).toEqual([]);
  },
});

export { expect };
