import { hide as hideSplashScreen } from "expo-splash-screen";
import { StorageError } from "@/data/storageError";
import { openSqliteRepository } from "@/storage/sqliteRepository";
import { buildCable, buildSnapshot } from "../support/builders";
import { createFakeRepository } from "../support/fakeRepository";
import { readFixture } from "../support/files";
import { expectText, getListedCableNames, pressButton } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { openSqlJsDatabase, openSqlJsRepository } from "../support/sqlJsDatabase";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

const releasedFile = readFixture("database-v1.sqlite");

async function createNewerFile() {
  const database = await openSqlJsDatabase(releasedFile);
  await database.execute(`PRAGMA user_version = ${99}`);
  return database.exportFile();
}

function renderOverDatabase(database, url = "/") {
  return renderApp(url, {}, { openRepository: () => openSqliteRepository(async () => database) });
}

beforeEach(() => jest.useRealTimers());

it.each([
  ["has damaged pages", async () => Buffer.from(releasedFile).fill(0xff, 8192), /is damaged/],
  ["has a newer schema", createNewerFile, /newer version of Coilbox/],
])(
  "shows the error screen for a database that %s, and leaves it untouched",
  async (_fault, createFile, expectedMessage) => {
    const fileBytes = await createFile();
    const database = await openSqlJsDatabase(fileBytes);

    await renderOverDatabase(database);
    await pressButton("Try again");

    expectText(expectedMessage);
    expect(database.exportFile().equals(fileBytes)).toBe(true);
  },
);

it("shows the error screen for a file that is not SQLite, and starts no write", async () => {
  const database = await openSqlJsDatabase(Buffer.from("not a database ".repeat(100)));
  const executeSpy = jest.spyOn(database, "execute");

  await renderOverDatabase(database);

  expectText(/is damaged/);
  expect(executeSpy).not.toHaveBeenCalledWith("BEGIN IMMEDIATE");
});

it("explains how to import an export when the database is damaged", async () => {
  await renderApp(
    "/",
    {},
    { openRepository: () => Promise.reject(new StorageError("corrupt", "malformed")) },
  );

  expectText(/install it again.*Settings › Import catalogue/);
});

it("opens the catalogue on Try again once the fault has passed", async () => {
  const openRepository = jest
    .fn()
    .mockRejectedValueOnce(new StorageError("unknown", "database is locked"))
    .mockResolvedValue(createFakeRepository(buildSnapshot({ cables: [buildCable()] })));
  await renderApp("/", {}, { openRepository });

  await pressButton("Try again");

  expect(getListedCableNames()).toEqual(["Desk charger"]);
});

it("hides the splash screen when the catalogue fails to open", async () => {
  hideSplashScreen.mockClear();

  await renderApp("/", {}, { openRepository: () => Promise.reject(new Error("EIO")) });

  expect(hideSplashScreen).toHaveBeenCalled();
});

it.each([
  ["unreadable", "{not json"],
  ["invalid", '{"categories":7}'],
])(
  "falls back to the default sort and filters when the saved ones are %s",
  async (_fault, value) => {
    const { database, repository } = await openSqlJsRepository();
    await repository.cables.save(buildCable());
    await database.execute("INSERT INTO settings VALUES ('listSort', ?), ('listFilters', ?)", [
      value,
      value,
    ]);

    await renderOverDatabase(database, "/cables");

    expectText("Newest");
    expect(getListedCableNames()).toEqual(["Desk charger"]);
  },
);

it.each([
  ["/nowhere", "Page not found"],
  ["/cables/missing", "Cable not found"],
  ["/cables/missing/edit", "Cable not found"],
  ["/cables/new?duplicateId=missing", "Cable not found"],
  ["/devices/missing", "Device not found"],
  ["/devices/missing/edit", "Device not found"],
  ["/locations/missing", "Location not found"],
])("offers a way back from %s", async (url, expectedTitle) => {
  await renderApp(url);
  expectText(expectedTitle);

  await pressButton("Go back");

  expectText("Your box is empty");
});

describe("after a render error", () => {
  beforeEach(async () => {
    await renderApp("/", { cables: [buildCable({ updatedAt: "invalid" })] });
    await pressButton(/^Desk charger/);
    // React logs the error that the boundary caught.
    console.error.mockClear();
  });

  it("a recovery screen shows", () => {
    expectText("Something went wrong");
  });

  it("the recovery screen leads back to Home", async () => {
    await pressButton("Try again");

    expect(getListedCableNames()).toEqual(["Desk charger"]);
  });
});
