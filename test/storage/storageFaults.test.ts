import { range } from "es-toolkit";
import { StorageError } from "@/data/storageError";
import { createRevisionChanges, invertRevisions } from "@/domain/cable/cableRevision";
import { migrateDatabase } from "@/storage/migrations";
import { openSqliteRepository } from "@/storage/sqliteRepository";
import { generateCatalogue } from "../../dev/samples/generatedCatalogue";
import { buildCable, buildCatalogue, buildDevice, buildLinkedSnapshot } from "../support/builders";
import { readFixture } from "../support/files";
import { openSqlJsDatabase, openSqlJsRepository } from "../support/sqlJsDatabase";

const { snapshot, room, drawer, connector, cable, device } = buildLinkedSnapshot();

const editedDevice = buildDevice(["dvi", "vga"], { id: device.id, name: "Dock" });

/** Returns the schema and the rows of every table. */
async function dumpDatabase(database) {
  const schema = await database.query("SELECT type, name, sql FROM sqlite_schema");
  const tableNames = schema.filter(({ type }) => type === "table").map(({ name }) => name);
  const tables = await Promise.all(
    tableNames.map((name) => database.query(`SELECT * FROM ${name}`)),
  );
  return { schema, tables, version: await database.query("PRAGMA user_version") };
}

/** Makes the statement at `failingIndex`, counted from now, throw. Returns the statement spy. */
function failStatement(database, failingIndex) {
  const { execute } = database;
  let statementIndex = 0;
  return jest.spyOn(database, "execute").mockImplementation(async (...args) => {
    if (statementIndex++ === failingIndex) throw new Error("disk I/O error");
    return execute(...args);
  });
}

async function openLinkedRepository() {
  const target = await openSqlJsRepository();
  await target.repository.importAll(snapshot);
  return target;
}

// One deletion, and more new cables than one statement holds.
const revisions = [
  { id: cable.id, before: cable },
  ...range(250).map((index) => ({ id: `new-${index}`, after: buildCable({ id: `new-${index}` }) })),
];

async function openRevisedRepository() {
  const target = await openLinkedRepository();
  await target.repository.applyChanges(createRevisionChanges(revisions));
  return target;
}

describe.each([
  [
    "saving a device with ports",
    openLinkedRepository,
    ({ repository }) => repository.devices.save(editedDevice),
  ],
  [
    "deleting a device",
    openLinkedRepository,
    ({ repository }) => repository.devices.delete(device.id),
  ],
  [
    "deleting a container",
    openLinkedRepository,
    ({ repository }) => repository.locations.delete(drawer.id),
  ],
  [
    "deleting a room",
    openLinkedRepository,
    ({ repository }) => repository.locations.delete(room.id),
  ],
  [
    "renaming a connector",
    openLinkedRepository,
    ({ repository }) =>
      repository.applyChanges({
        connectors: { saved: [{ ...connector, label: "Clip" }] },
        cables: { saved: [{ ...cable, name: "Clip lead" }] },
      }),
  ],
  [
    "a batch write",
    openLinkedRepository,
    ({ repository }) => repository.applyChanges(createRevisionChanges(revisions)),
  ],
  [
    "undoing a batch write",
    openRevisedRepository,
    async ({ repository }) => {
      const catalogue = buildCatalogue(await repository.exportAll());
      await repository.applyChanges(createRevisionChanges(invertRevisions(revisions, catalogue)));
    },
  ],
  [
    "migrating a version 1 database",
    async () => ({ database: await openSqlJsDatabase(readFixture("database-v1.sqlite")) }),
    ({ database }) => migrateDatabase(database),
  ],
  [
    "importing",
    openLinkedRepository,
    ({ repository }) => repository.importAll(generateCatalogue(250), "backup"),
  ],
  ["erasing", openLinkedRepository, ({ repository }) => repository.eraseAll()],
  [
    "migrating",
    async () => ({ database: await openSqlJsDatabase() }),
    ({ database }) => migrateDatabase(database),
  ],
])("when any one statement of %s fails", (_name, openTarget, runWrite) => {
  /** Runs the write once per statement, failing that statement, and returns each outcome. */
  async function failEachStatement() {
    const referenceTarget = await openTarget();
    const statementSpy = failStatement(referenceTarget.database, -1);
    await runWrite(referenceTarget);
    const completedDump = await dumpDatabase(referenceTarget.database);

    const outcomes = [];
    for (const failingIndex of statementSpy.mock.calls.keys()) {
      const target = await openTarget();
      const initialDump = await dumpDatabase(target.database);
      failStatement(target.database, failingIndex);
      await expect(runWrite(target)).rejects.toThrow("disk I/O error");
      outcomes.push({ target, initialDump, completedDump });
    }
    expect(outcomes.length).toBeGreaterThanOrEqual(3);
    return outcomes;
  }

  it("the database is exactly as before", async () => {
    for (const { target, initialDump } of await failEachStatement()) {
      expect(await dumpDatabase(target.database)).toEqual(initialDump);
    }
  });

  it("the next write succeeds", async () => {
    for (const { target, completedDump } of await failEachStatement()) {
      await runWrite(target);

      expect(await dumpDatabase(target.database)).toEqual(completedDump);
    }
  });
});

describe("on a full disk", () => {
  async function importUntilFull() {
    const { database, repository } = await openLinkedRepository();
    await database.execute("PRAGMA max_page_count = 1");
    const error = await repository.importAll(generateCatalogue(500)).catch((reason) => reason);
    return { repository, error };
  }

  it("a write rejects with a StorageError that holds the real cause", async () => {
    const { error } = await importUntilFull();

    expect(error).toBeInstanceOf(StorageError);
    expect(error).toMatchObject({
      code: "disk-full",
      cause: { message: "database or disk is full" },
    });
  });

  it("the catalogue is unchanged", async () => {
    const { repository } = await importUntilFull();

    expect(buildCatalogue(await repository.exportAll())).toEqual(buildCatalogue(snapshot));
  });
});

it("commits the overlapping writes around one that fails", async () => {
  const { repository } = await openSqlJsRepository();

  const results = await Promise.allSettled([
    repository.cables.save(buildCable()),
    repository.cables.save(buildCable({ locationId: "missing" })),
    repository.devices.save(buildDevice(["hdmi"])),
    repository.settings.save({ unit: "imperial" }),
  ]);

  expect(results.map(({ status }) => status)).toEqual([
    "fulfilled",
    "rejected",
    "fulfilled",
    "fulfilled",
  ]);
  expect(await repository.exportAll()).toMatchObject({
    cables: [{}],
    devices: [{}],
    settings: { unit: "imperial" },
  });
});

it("reads no rows for a write to one cable", async () => {
  const { database, repository } = await openLinkedRepository();
  const querySpy = jest.spyOn(database, "query");

  await repository.cables.save({ ...cable, favourite: true });

  expect(querySpy).not.toHaveBeenCalled();
});

it("closes the connection after a failed open", async () => {
  const database = await openSqlJsDatabase(Buffer.from("not a database ".repeat(100)));
  const closeSpy = jest.spyOn(database, "close");

  await expect(openSqliteRepository(async () => database)).rejects.toMatchObject({
    code: "corrupt",
  });

  expect(closeSpy).toHaveBeenCalledTimes(1);
});
