import { StorageError } from "@/data/storageError";
import { runInTransaction, type SqlDatabase } from "./sqlDatabase";

// Built-in connectors are not stored, so a connector column cannot be a foreign key itself. The
// generated "custom…" columns repeat the custom keys only, and those are foreign keys.
const CREATE_CATALOGUE = [
  `CREATE TABLE connectors (
    key TEXT NOT NULL PRIMARY KEY,
    label TEXT NOT NULL,
    family TEXT NOT NULL,
    builtIn INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE locations (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    parentId TEXT REFERENCES locations (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    createdAt TEXT NOT NULL
  ) STRICT`,
  "CREATE INDEX locationsByParent ON locations (parentId)",
  `CREATE TABLE cables (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    endA TEXT NOT NULL,
    endB TEXT NOT NULL,
    lengthCm REAL NOT NULL,
    colour TEXT NOT NULL,
    purpose TEXT NOT NULL,
    condition TEXT NOT NULL,
    locationId TEXT REFERENCES locations (id) ON DELETE SET NULL,
    notes TEXT NOT NULL,
    favourite INTEGER NOT NULL,
    status TEXT NOT NULL,
    retiredReason TEXT,
    retiredNote TEXT,
    retiredAt TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    lastViewedAt TEXT NOT NULL,
    customEndA TEXT AS (iif(endA GLOB 'custom-*', endA, NULL)) REFERENCES connectors (key),
    customEndB TEXT AS (iif(endB GLOB 'custom-*', endB, NULL)) REFERENCES connectors (key)
  ) STRICT`,
  "CREATE INDEX cablesByLocation ON cables (locationId)",
  `CREATE TABLE devices (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    notes TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE ports (
    id TEXT NOT NULL PRIMARY KEY,
    deviceId TEXT NOT NULL REFERENCES devices (id) ON DELETE CASCADE,
    connector TEXT NOT NULL,
    count INTEGER NOT NULL,
    position INTEGER NOT NULL,
    customConnector TEXT AS (iif(connector GLOB 'custom-*', connector, NULL))
      REFERENCES connectors (key),
    UNIQUE (deviceId, connector)
  ) STRICT`,
  "CREATE TABLE settings (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL) STRICT",
];

// SQLite cannot drop a NOT NULL constraint, so the column is replaced by a copy without one.
const ALLOW_UNMEASURED_CABLES = [
  "ALTER TABLE cables RENAME COLUMN lengthCm TO requiredLengthCm",
  "ALTER TABLE cables ADD COLUMN lengthCm REAL",
  "UPDATE cables SET lengthCm = requiredLengthCm",
  "ALTER TABLE cables DROP COLUMN requiredLengthCm",
];

const CREATE_BACKUP = "CREATE TABLE backup (id INTEGER PRIMARY KEY, content TEXT NOT NULL) STRICT";

/** The entry at index n upgrades schema version n to n + 1. A released entry never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [
  CREATE_CATALOGUE,
  [...ALLOW_UNMEASURED_CABLES, CREATE_BACKUP],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Applies the pending migrations in one transaction. Leaves a newer schema untouched. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.query<{ user_version: number }>("PRAGMA user_version");
  const version = row?.user_version ?? 0;
  if (version > SCHEMA_VERSION) {
    throw new StorageError(
      "newer-schema",
      `user_version must be at most ${SCHEMA_VERSION}, received ${version}`,
    );
  }
  if (version === SCHEMA_VERSION) return;

  await runInTransaction(database, async () => {
    for (const statement of MIGRATIONS.slice(version).flat()) await database.execute(statement);
    await database.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
