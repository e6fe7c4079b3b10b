import type { CatalogueRepository, RecordStore } from "@/data/repository";
import { createCatalogueTables, type RecordTable } from "./catalogueTables";
import { migrateDatabase } from "./migrations";
import { runInTransaction, type SqlDatabase } from "./sqlDatabase";
import { convertToStorageError } from "./sqliteErrors";

function createRepository(database: SqlDatabase): CatalogueRepository {
  const { cables, connectors, devices, locations, settings } = createCatalogueTables(database);

  // All calls share one connection, so they run one at a time to stay out of each other's
  // transactions.
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task).catch((error: unknown) => {
      throw convertToStorageError(error);
    });
    queueTail = result.catch(() => undefined);
    return result;
  }

  function enqueueTransaction(task: () => Promise<void>): Promise<void> {
    return enqueueTask(() => runInTransaction(database, task));
  }

  function createStore<Item>(table: RecordTable<Item>): RecordStore<Item> {
    return {
      list: () => enqueueTask(() => table.selectRows()),
      get: (id) => enqueueTask(() => table.selectRow(id)),
      save: (record) => enqueueTransaction(() => table.upsertRows([record])),
      delete: (id) => enqueueTransaction(() => table.deleteRow(id)),
    };
  }

  async function deleteAllRows(): Promise<void> {
    for (const table of [cables, devices, locations, connectors, settings])
      await table.deleteRows();
  }

  return {
    cables: createStore(cables),
    connectors: {
      ...createStore(connectors),
      save: (connector, changedCables = []) =>
        enqueueTransaction(async () => {
          await connectors.upsertRows([connector]);
          await cables.upsertRows(changedCables);
        }),
    },
    devices: createStore(devices),
    locations: createStore(locations),
    settings: {
      get: () => enqueueTask(settings.selectSettings),
      save: (changes) => enqueueTransaction(() => settings.upsertSettings(changes)),
    },
    exportAll: () =>
      enqueueTask(async () => ({
        cables: await cables.selectRows(),
        connectors: await connectors.selectRows(),
        devices: await devices.selectRows(),
        locations: await locations.selectRows(),
        settings: await settings.selectSettings(),
      })),
    importAll: (snapshot) =>
      enqueueTransaction(async () => {
        await deleteAllRows();
        await connectors.upsertRows(snapshot.connectors);
        await locations.upsertRows(snapshot.locations);
        await devices.upsertRows(snapshot.devices);
        await cables.upsertRows(snapshot.cables);
        await settings.upsertSettings(snapshot.settings);
      }),
    eraseAll: () => enqueueTransaction(deleteAllRows),
  };
}

/** Opens and migrates the database. After a failure the connection is closed and the file intact. */
export async function openSqliteRepository(
  openDatabase: () => Promise<SqlDatabase>,
): Promise<CatalogueRepository> {
  let database: SqlDatabase | undefined;
  try {
    database = await openDatabase();
    await database.execute("PRAGMA foreign_keys = ON");
    // Overwrites deleted content. The journal mode stays the default: WAL would retain that content.
    await database.execute("PRAGMA secure_delete = ON");
    await migrateDatabase(database);
    return createRepository(database);
  } catch (error) {
    await database?.close().catch(() => undefined);
    throw convertToStorageError(error);
  }
}
