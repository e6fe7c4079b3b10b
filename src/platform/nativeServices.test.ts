import { getLocales } from "expo-localization";
import { openDatabaseAsync } from "expo-sqlite";
import { createNativeServices } from "./nativeServices";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

it.each([
  ["us", "imperial"],
  ["uk", "metric"],
  ["metric", "metric"],
  [null, "metric"],
])("defaults the measurement system %j to %s", (measurementSystem, expectedUnit) => {
  getLocales.mockReturnValue([{ measurementSystem }]);

  expect(createNativeServices().getDefaultUnitSystem()).toBe(expectedUnit);
});

it("opens the released database file on a connection of its own", async () => {
  openDatabaseAsync.mockResolvedValue({
    execAsync: async () => undefined,
    getAllAsync: async () => [],
  });

  await createNativeServices().openRepository();

  expect(openDatabaseAsync).toHaveBeenCalledWith("coilbox.db", { useNewConnection: true });
});
