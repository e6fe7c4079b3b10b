// Generates the native projects in a temporary directory, which needs no SDK, and checks them.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";

const projectDirectory = mkdtempSync(path.join(tmpdir(), "coilbox-prebuild-"));

/** Returns the file's XML without the white space between its tags. */
function readXml(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8").replace(/>\s+</g, "><");
}

function readManifest(sourceSet) {
  return readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`);
}

function listLibraryManifests() {
  const packagePaths = Object.keys(JSON.parse(readFileSync("package-lock.json", "utf8")).packages);
  return packagePaths
    .filter((packagePath) => packagePath.startsWith("node_modules/"))
    .map((packagePath) => `${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(readXml);
}

/** Returns the permissions that remain after `manifests` are merged. */
function listPermissions(manifests) {
  const tags = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? []);
  const getName = (tag) => tag.match(/android:name="([^"]+)"/)[1];
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name));
}

before(() => {
  for (const entry of ["app.json", "package.json", "assets", "plugins"]) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1" },
  });
});

after(() => rmSync(projectDirectory, { recursive: true }));

test("an Android release build requests no permission", () => {
  assert.deepEqual(
    listPermissions([readManifest("release"), readManifest("main"), ...listLibraryManifests()]),
    [],
  );
});

test("an Android debug build can still reach Metro", () => {
  assert.ok(
    listPermissions([readManifest("debug"), readManifest("main")]).includes(
      "android.permission.INTERNET",
    ),
  );
});

test("Android cloud backup is off", () => {
  assert.match(readManifest("main"), /android:allowBackup="false"/);
});

test("the Android launcher icon has a monochrome layer", () => {
  assert.match(
    readXml("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml"),
    /<monochrome/,
  );
});

test("iOS asks for no permission", () => {
  assert.doesNotMatch(readXml("ios/Coilbox/Info.plist"), /UsageDescription|UIBackgroundModes/);
});

test("iOS adopts the scene life cycle, without which iOS 27 stops the app at launch", () => {
  assert.match(
    readXml("ios/Coilbox/Info.plist"),
    /UIApplicationSceneManifest.*UISceneDelegateClassName/s,
  );
});

test("iOS runs in dark mode", () => {
  assert.match(readXml("ios/Coilbox/Info.plist"), /UIUserInterfaceStyle<\/key><string>Dark</);
});

test("the privacy manifest declares no tracking", () => {
  assert.match(readXml("ios/Coilbox/PrivacyInfo.xcprivacy"), /NSPrivacyTracking<\/key><false\/>/);
});

test("the privacy manifest declares no collected data", () => {
  assert.match(
    readXml("ios/Coilbox/PrivacyInfo.xcprivacy"),
    /NSPrivacyCollectedDataTypes<\/key><array\/>/,
  );
});

test("the privacy manifest gives a reason for each restricted API", () => {
  const categories = readXml("ios/Coilbox/PrivacyInfo.xcprivacy").match(/(?<=APICategory)\w+/g);

  assert.deepEqual(categories.toSorted(), [
    "DiskSpace",
    "FileTimestamp",
    "SystemBootTime",
    "UserDefaults",
  ]);
});
