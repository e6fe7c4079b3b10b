import type { Lookups } from "@/data/lookups";
import { CONDITION_LABELS } from "@/domain/cable/cable";
import { type CableFilters, normalizeFilters } from "@/domain/cable/cableFilters";
import { CATEGORY_LABELS } from "@/domain/cable/category";
import { formatLength } from "@/domain/length/length";
import { formatLocationPath } from "@/domain/location/location";

type ListFilterName = "categories" | "connectors" | "conditions" | "locationIds";
type ScalarFilterName = Exclude<keyof CableFilters, ListFilterName>;

export interface AppliedFilter {
  key: string;
  text: string;
  removeFrom: (filters: CableFilters) => CableFilters;
}

/** Returns one entry for each removable chip. */
export function listAppliedFilters(
  filters: CableFilters,
  { registry, locations, unitSystem }: Lookups,
): AppliedFilter[] {
  function describeList<Value>(
    name: ListFilterName,
    values: Value[] = [],
    format: (value: Value) => string,
  ): AppliedFilter[] {
    return values.map((value) => ({
      key: `${name}/${value}`,
      text: format(value),
      removeFrom: (current) =>
        normalizeFilters({ ...current, [name]: current[name]?.filter((other) => other !== value) }),
    }));
  }

  function describeScalar<Value>(
    name: ScalarFilterName,
    value: Value | undefined,
    format: (value: Value) => string,
  ): AppliedFilter[] {
    if (value === undefined) return [];
    return [
      {
        key: name,
        text: format(value),
        removeFrom: (current) => normalizeFilters({ ...current, [name]: undefined }),
      },
    ];
  }

  return [
    ...describeScalar("favouritesOnly", filters.favouritesOnly, () => "Favourites"),
    ...describeList("categories", filters.categories, (category) => CATEGORY_LABELS[category]),
    ...describeList(
      "connectors",
      filters.connectors,
      (key) => `${registry.getConnector(key).label} end`,
    ),
    ...describeList("conditions", filters.conditions, (condition) => CONDITION_LABELS[condition]),
    ...describeList("locationIds", filters.locationIds, (id) => formatLocationPath(locations, id)),
    ...describeScalar(
      "minLengthCm",
      filters.minLengthCm,
      (lengthCm) => `From ${formatLength(lengthCm, unitSystem)}`,
    ),
    ...describeScalar(
      "maxLengthCm",
      filters.maxLengthCm,
      (lengthCm) => `Up to ${formatLength(lengthCm, unitSystem)}`,
    ),
  ];
}
