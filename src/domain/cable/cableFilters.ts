import { z } from "zod";
import type { ConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { roundForDisplay, type UnitSystem } from "@/domain/length/length";
import { expandLocationIds, getLocation, type Location } from "@/domain/location/location";
import { type Cable, type CableStatus, CONDITIONS } from "./cable";
import { CATEGORIES } from "./category";

/** A missing filter is off. A null entry of `locationIds` is Unassigned. */
export const cableFiltersSchema = z
  .object({
    categories: z.array(z.enum(CATEGORIES)),
    connectors: z.array(z.string()),
    conditions: z.array(z.enum(CONDITIONS)),
    locationIds: z.array(z.string().nullable()),
    favouritesOnly: z.boolean(),
    minLengthCm: z.number().nonnegative(),
    maxLengthCm: z.number().nonnegative(),
  })
  .partial();
export type CableFilters = z.infer<typeof cableFiltersSchema>;

export interface FilterContext {
  locations: readonly Location[];
  unitSystem: UnitSystem;
}

type CablePredicate = (cable: Cable) => boolean;

/** Removes the filters that are off and the repeated values of the others. */
export function normalizeFilters(filters: CableFilters): CableFilters {
  const entries = Object.entries(filters)
    .map(([name, value]) => [name, Array.isArray(value) ? [...new Set<unknown>(value)] : value])
    .filter(([, value]) =>
      Array.isArray(value) ? value.length > 0 : value !== undefined && value !== false,
    );
  return Object.fromEntries(entries);
}

/** Drops the filter values whose location or connector no longer exists. */
export function pruneFilters(
  filters: CableFilters,
  locations: readonly Location[],
  registry: ConnectorRegistry,
): CableFilters {
  return normalizeFilters({
    ...filters,
    connectors: filters.connectors?.filter(registry.hasConnector),
    locationIds: filters.locationIds?.filter((id) => id === null || getLocation(locations, id)),
  });
}

function createPredicates(filters: CableFilters, context: FilterContext): CablePredicate[] {
  const { categories, connectors, conditions, locationIds, minLengthCm, maxLengthCm } = filters;
  const roundLength = (lengthCm: number): number => roundForDisplay(lengthCm, context.unitSystem);
  const predicates: CablePredicate[] = [];

  if (filters.favouritesOnly) predicates.push((cable) => cable.favourite);
  if (categories?.length) predicates.push((cable) => categories.includes(cable.category));
  if (conditions?.length) predicates.push((cable) => conditions.includes(cable.condition));
  if (connectors?.length) {
    predicates.push((cable) => connectors.includes(cable.endA) || connectors.includes(cable.endB));
  }
  if (locationIds?.length) {
    const expandedIds = expandLocationIds(context.locations, locationIds);
    predicates.push((cable) => expandedIds.has(cable.locationId));
  }
  if (minLengthCm !== undefined) {
    const minLength = roundLength(minLengthCm);
    predicates.push(({ lengthCm }) => lengthCm !== null && roundLength(lengthCm) >= minLength);
  }
  if (maxLengthCm !== undefined) {
    const maxLength = roundLength(maxLengthCm);
    predicates.push(({ lengthCm }) => lengthCm !== null && roundLength(lengthCm) <= maxLength);
  }
  return predicates;
}

/** Combines the filter groups with AND and the values within one group with OR. */
export function filterCables(
  cables: readonly Cable[],
  status: CableStatus,
  filters: CableFilters,
  context: FilterContext,
): Cable[] {
  let result = cables.filter((cable) => cable.status === status);
  for (const predicate of createPredicates(filters, context)) {
    result = result.filter(predicate);
  }
  return result;
}
