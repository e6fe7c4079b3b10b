import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import type { AppServices } from "@/data/services";
import { openSqliteRepository } from "@/storage/sqliteRepository";
import { openDatabase } from "./database";
import { deleteCachedExports, pickFile, shareFile } from "./files";
import { triggerHaptic } from "./haptics";

const DATABASE_NAME = "coilbox.db";

export function createNativeServices(): AppServices {
  return {
    openRepository: () => openSqliteRepository(() => openDatabase(DATABASE_NAME)),
    shareFile,
    pickFile,
    deleteCachedExports,
    triggerHaptic,
    getDefaultUnitSystem: () =>
      getLocales()[0].measurementSystem === "us" ? "imperial" : "metric",
    generateId: randomUUID,
    getCurrentTime: () => new Date(),
  };
}
