export type SqlValue = string | number | null;

/** One SQLite connection. Parameters are positional, because a misspelt name binds as NULL. */
export interface SqlDatabase {
  /** Runs one statement and discards its rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/**
 * Runs `task` in a transaction. The helpers of expo-sqlite are unsuitable: they roll back
 * overlapping calls or open a second connection, and they hide the cause on a full disk.
 */
export async function runInTransaction(
  database: SqlDatabase,
  task: () => Promise<void>,
): Promise<void> {
  await database.execute("BEGIN IMMEDIATE");
  try {
    await task();
    await database.execute("COMMIT");
  } catch (error) {
    // After some errors SQLite has already rolled back, and ROLLBACK itself fails.
    await database.execute("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
