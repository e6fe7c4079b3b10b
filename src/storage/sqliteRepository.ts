import type { CatalogueRepository, RecordStore } from "@/data/repository";
import type { CatalogueRecords } from "@/domain/catalogue";
import type { CatalogueChanges } from "@/domain/catalogueChanges";
import { createCatalogueTables, type RecordTable } from "./catalogueTables";
import { migrateDatabase } from "./migrations";
import { runInTransaction, type SqlDatabase } from "./sqlDatabase";
import { convertToStorageError } from "./sqliteErrors";

function createRepository(database: SqlDatabase): CatalogueRepository {
  const { cables, connectors, devices, locations, settings, backup } =
    createCatalogueTables(database);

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

  /** A record is saved before those that refer to it, and deleted after them. */
  async function writeChanges(changes: CatalogueChanges): Promise<void> {
    await connectors.upsertRows(changes.connectors?.saved ?? []);
    await locations.upsertRows(changes.locations?.saved ?? []);
    await devices.upsertRows(changes.devices?.saved ?? []);
    await cables.upsertRows(changes.cables?.saved ?? []);
    await cables.deleteKeys(changes.cables?.deletedKeys ?? []);
    await devices.deleteKeys(changes.devices?.deletedKeys ?? []);
    await locations.deleteKeys(changes.locations?.deletedKeys ?? []);
    await connectors.deleteKeys(changes.connectors?.deletedKeys ?? []);
    await settings.upsertSettings(changes.settings ?? {});
  }

  function applyChanges(changes: CatalogueChanges): Promise<void> {
    return enqueueTransaction(() => writeChanges(changes));
  }

  function createStore<Item>(
    tableName: keyof CatalogueRecords,
    table: RecordTable<Item>,
  ): RecordStore<Item> {
    return {
      list: () => enqueueTask(() => table.selectRows()),
      get: (key) => enqueueTask(() => table.selectRow(key)),
      save: (record) => applyChanges({ [tableName]: { saved: [record] } }),
      delete: (key) => applyChanges({ [tableName]: { deletedKeys: [key] } }),
    };
  }

  async function deleteAllRows(): Promise<void> {
    for (const table of [cables, devices, locations, connectors, settings, backup])
      await table.deleteRows();
  }

  return {
    cables: createStore("cables", cables),
    connectors: createStore("connectors", connectors),
    devices: createStore("devices", devices),
    locations: createStore("locations", locations),
    settings: {
      get: () => enqueueTask(settings.selectSettings),
      save: (changes) => applyChanges({ settings: changes }),
    },
    applyChanges,

    exportAll: () =>
      enqueueTask(async () => ({
        cables: await cables.selectRows(),
        connectors: await connectors.selectRows(),
        devices: await devices.selectRows(),
        locations: await locations.selectRows(),
        settings: await settings.selectSettings(),
      })),
    importAll: (snapshot, content) =>
      enqueueTransaction(async () => {
        await deleteAllRows();
        await writeChanges({
          cables: { saved: snapshot.cables },
          connectors: { saved: snapshot.connectors },
          devices: { saved: snapshot.devices },
          locations: { saved: snapshot.locations },
          settings: snapshot.settings,
        });
        if (content !== undefined) await backup.upsertRows([{ id: 1, content }]);
      }),
    getBackup: () => enqueueTask(async () => (await backup.selectRows())[0]?.content),
    hasBackup: () =>
      enqueueTask(async () => (await database.query("SELECT id FROM backup")).length > 0),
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
    // Launch reads every page. A new file takes this size, and an existing one keeps its own.
    await database.execute("PRAGMA page_size = 32768");
    // 16 MB. With the default, a large batch spills pages and syncs the journal many times.
    await database.execute("PRAGMA cache_size = -16000");
    await migrateDatabase(database);
    return createRepository(database);
  } catch (error) {
    await database?.close().catch(() => undefined);
    throw convertToStorageError(error);
  }
}
