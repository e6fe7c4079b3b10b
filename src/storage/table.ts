import { chunk } from "es-toolkit";
import type { SqlDatabase, SqlValue } from "./sqlDatabase";

// Each statement costs three native round trips, so a bulk write sends many rows per statement.
const ROWS_PER_STATEMENT = 200;

type TableRecord = Record<string, SqlValue | boolean>;

interface TableDefinition<Item> {
  name: string;
  /** The record's fields, which are also the column names. The first is the primary key. */
  columns: readonly (keyof Item & string)[];
  /** Columns that SQLite stores as 0 and 1. */
  booleanColumns?: readonly (keyof Item & string)[];
}

/** Statements over one table. The caller provides the transaction. */
export interface Table<Item> {
  /** Returns rows in no particular order. `clause` follows the table name, and has no values. */
  selectRows(clause?: string, parameters?: SqlValue[]): Promise<Item[]>;
  selectRow(key: string): Promise<Item | null>;
  upsertRows(records: readonly Item[]): Promise<void>;
  deleteRows(clause?: string, parameters?: SqlValue[]): Promise<void>;
  deleteKeys(keys: readonly string[]): Promise<void>;
}

export function createTable<Item extends TableRecord>(
  database: SqlDatabase,
  { name, columns, booleanColumns = [] }: TableDefinition<Item>,
): Table<Item> {
  const [keyColumn, ...valueColumns] = columns;
  const columnList = columns.join(", ");
  const jsonEntries = columns.map((column) => `'${column}', ${column}`).join(", ");
  const keyClause = `WHERE ${keyColumn} = ?`;
  const rowPlaceholders = `(${columns.map(() => "?").join(", ")})`;
  // INSERT OR REPLACE would delete the old row and so trigger its ON DELETE actions.
  const assignments = valueColumns.map((column) => `${column} = excluded.${column}`).join(", ");

  function getParameters(record: Item): SqlValue[] {
    return columns.map((column) => {
      const value = record[column] as SqlValue | boolean;
      return typeof value === "boolean" ? Number(value) : value;
    });
  }

  async function selectRows(clause = "", parameters: SqlValue[] = []): Promise<Item[]> {
    // One JSON text crosses from native code far faster than a value per column of every row.
    const sql = `SELECT json_group_array(json_object(${jsonEntries})) AS json FROM ${name} ${clause}`;
    const [result] = await database.query<{ json: string }>(sql, parameters);
    const rows: TableRecord[] = JSON.parse(result?.json ?? "[]");
    for (const column of booleanColumns) {
      for (const row of rows) row[column] = row[column] === 1;
    }
    return rows as Item[];
  }

  async function upsertRows(records: readonly Item[]): Promise<void> {
    for (const rows of chunk(records, ROWS_PER_STATEMENT)) {
      await database.execute(
        `INSERT INTO ${name} (${columnList}) VALUES ${rows.map(() => rowPlaceholders).join(", ")}
         ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments}`,
        rows.flatMap(getParameters),
      );
    }
  }

  function deleteRows(clause = "", parameters: SqlValue[] = []): Promise<void> {
    return database.execute(`DELETE FROM ${name} ${clause}`, parameters);
  }

  return {
    selectRows,
    selectRow: async (key) => (await selectRows(keyClause, [key]))[0] ?? null,
    upsertRows,
    deleteRows,
    async deleteKeys(keys) {
      if (keys.length === 0) return;
      await deleteRows(`WHERE ${keyColumn} IN (SELECT value FROM json_each(?))`, [
        JSON.stringify(keys),
      ]);
    },
  };
}
