import { z } from "zod";
import { cableFiltersSchema } from "@/domain/cable/cableFilters";
import { CABLE_SORTS } from "@/domain/cable/cableSort";
import { UNIT_SYSTEMS, type UnitSystem } from "@/domain/length/length";

export const settingsSchema = z.object({
  unit: z.enum(UNIT_SYSTEMS),
  listSort: z.enum(CABLE_SORTS),
  listFilters: cableFiltersSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

/** Settings as read from storage, where any of them can be missing or invalid. */
export type StoredSettings = Record<string, unknown>;

/** Replaces each missing or invalid setting with its default. */
export function resolveSettings(stored: StoredSettings, defaultUnitSystem: UnitSystem): Settings {
  const { unit, listSort, listFilters } = settingsSchema.shape;
  return {
    unit: unit.catch(defaultUnitSystem).parse(stored.unit),
    listSort: listSort.catch("newest").parse(stored.listSort),
    listFilters: listFilters.catch({}).parse(stored.listFilters),
  };
}
