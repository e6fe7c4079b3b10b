import initSqlJs from "sql.js";
import type { SqlDatabase } from "@/storage/sqlDatabase";
import { openSqliteRepository } from "@/storage/sqliteRepository";

let sqlJsPromise: ReturnType<typeof initSqlJs> | undefined;

/** Opens real SQLite in memory, on a copy of `fileBytes` if they are given. */
export async function openSqlJsDatabase(fileBytes?: Uint8Array) {
  sqlJsPromise ??= initSqlJs();
  const connection = new (await sqlJsPromise).Database(fileBytes && Uint8Array.from(fileBytes));

  function selectRows(sql, parameters = []) {
    const statement = connection.prepare(sql);
    try {
      statement.bind(parameters);
      const columns = statement.getColumnNames();
      const rows = [];
      while (statement.step()) {
        const values = statement.get();
        const row = {};
        columns.forEach((column, index) => {
          row[column] = values[index];
        });
        rows.push(row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  const database: SqlDatabase = {
    execute: async (sql, parameters) => {
      selectRows(sql, parameters);
    },
    query: async (sql, parameters) => selectRows(sql, parameters),
    // The connection stays open, so that a test can inspect the file after a failed open.
    close: async () => undefined,
  };
  return {
    ...database,
    /** Returns every page of the file, free pages included. */
    exportFile: () => Buffer.from(connection.export()),
  };
}

export async function openSqlJsRepository(fileBytes?: Uint8Array) {
  const database = await openSqlJsDatabase(fileBytes);
  return { database, repository: await openSqliteRepository(async () => database) };
}
