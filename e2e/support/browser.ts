import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "Europe/London",
};

function findChromium() {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap((name) =>
      directories.map((directory) => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH, and CHROMIUM_PATH is not set");
  return executablePath;
}

export function getLaunchOptions() {
  return { executablePath: findChromium() };
}
