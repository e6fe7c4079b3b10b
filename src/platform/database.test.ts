import { openDatabaseAsync } from "expo-sqlite";
import { openDatabase } from "./database";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

async function openMockedDatabase() {
  const connection = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue(connection);
  return { connection, database: await openDatabase("test.db") };
}

it("passes the parameters of a write on", async () => {
  const { connection, database } = await openMockedDatabase();

  await database.execute("INSERT INTO t VALUES (?, ?, ?)", ["text", 0, null]);

  expect(connection.runAsync).toHaveBeenCalledWith("INSERT INTO t VALUES (?, ?, ?)", [
    "text",
    0,
    null,
  ]);
});

it("runs a statement without parameters in one native call", async () => {
  const { connection, database } = await openMockedDatabase();

  await database.execute("COMMIT");

  expect(connection.execAsync).toHaveBeenCalledWith("COMMIT");
});

it("passes the parameters of a query on", async () => {
  const { connection, database } = await openMockedDatabase();

  await database.query("SELECT ?", [7]);

  expect(connection.getAllAsync).toHaveBeenCalledWith("SELECT ?", [7]);
});
