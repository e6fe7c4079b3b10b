import { openDatabaseAsync } from "expo-sqlite";
import type { SqlDatabase } from "@/storage/sqlDatabase";

export async function openDatabase(databaseName: string): Promise<SqlDatabase> {
  // On Android, two opens otherwise share one handle, and collecting either closes it.
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
  return {
    async execute(sql, parameters = []) {
      // `execAsync` is one native round trip, `runAsync` three.
      await (parameters.length === 0
        ? database.execAsync(sql)
        : database.runAsync(sql, parameters));
    },
    query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
