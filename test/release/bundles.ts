// Checks the output of `npm run build`.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

const APP_FONTS = [
  "IBMPlexSans_400Regular.ttf",
  "IBMPlexSans_500Medium.ttf",
  "IBMPlexSans_600SemiBold.ttf",
  "Ionicons.ttf",
  "Syne_700Bold.ttf",
];

// On Android, every expo-router layout imports the native tabs, and with them this icon font.
const EXPECTED_FONTS = {
  ios: APP_FONTS,
  android: [...APP_FONTS, "MaterialSymbols_400Regular.ttf"],
};

function readJson(fileName) {
  return JSON.parse(readFileSync(path.join("dist", fileName), "utf8"));
}

for (const [platform, expectedFonts] of Object.entries(EXPECTED_FONTS)) {
  const { bundle } = readJson("metadata.json").fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);

  test(`the ${platform} bundle holds the phone entry point`, () => {
    assert.ok(sources.includes("/index.tsx"));
  });

  test(`the ${platform} bundle holds no development or test code`, () => {
    const projectSources = sources.filter((source) => !source.includes("node_modules"));

    assert.deepEqual(
      projectSources.filter((source) => /^\/(dev|test|e2e|benchmarks)\/|\.test\./.test(source)),
      [],
    );
  });

  test(`the ${platform} bundle holds only the expected fonts`, () => {
    const fonts = sources
      .filter((source) => source.endsWith(".ttf"))
      .map((source) => path.basename(source));

    assert.deepEqual(fonts.toSorted(), expectedFonts.toSorted());
  });
}
