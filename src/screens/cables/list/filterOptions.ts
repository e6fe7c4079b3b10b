import { uniq } from "es-toolkit";
import type { CableFilters } from "@/domain/cable/cableFilters";
import { CATEGORIES } from "@/domain/cable/category";
import type { CatalogueRecords } from "@/domain/catalogue";
import { countConnectorUsage } from "@/domain/connector/connectorUsage";
import { listLocationsByRoom } from "@/domain/location/location";

type FilterOptions = Required<Pick<CableFilters, "categories" | "connectors" | "locationIds">>;

/**
 * Lists the values worth offering: those that the catalogue has, and those already applied.
 * In the scrolling groups the applied values come first, so that they are visible.
 */
export function listFilterOptions(
  { cables, locations }: Pick<CatalogueRecords, "cables" | "locations">,
  { categories = [], connectors = [], locationIds = [] }: CableFilters,
): FilterOptions {
  const usedCategories = new Set(cables.map((cable) => cable.category));
  const usedConnectors = [...countConnectorUsage({ cables, devices: [] })]
    .sort(([, first], [, second]) => second.cableCount - first.cableCount)
    .map(([key]) => key);
  const allLocationIds = listLocationsByRoom(locations).map(({ id }) => id);
  return {
    categories: CATEGORIES.filter(
      (category) => usedCategories.has(category) || categories.includes(category),
    ),
    connectors: uniq([...connectors, ...usedConnectors]),
    locationIds: uniq([...locationIds, null, ...allLocationIds]),
  };
}
