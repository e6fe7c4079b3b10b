import { uniq } from "es-toolkit";
import { groupItems } from "@/domain/collections";
import { compareCodeUnits, compareNames } from "@/domain/text";
import { type Cable, CONDITIONS } from "./cable";

export const CABLE_SORTS = ["name", "length", "condition", "newest", "recently-used"] as const;
export type CableSort = (typeof CABLE_SORTS)[number];

/** The total order of the catalogue's cables. It needs no collation, which keeps launch fast. */
export function compareCablesByNewest(first: Cable, second: Cable): number {
  return (
    compareCodeUnits(second.createdAt, first.createdAt) ||
    compareCodeUnits(first.name, second.name) ||
    compareCodeUnits(first.id, second.id)
  );
}

// On Android every collation is a JNI call, and 10,000 names take about 129,000 of them. Their
// ranks are therefore reused until an unranked name occurs.
let ranksByName = new Map<string, number>();

function sortByName(cables: readonly Cable[]): Cable[] {
  if (!cables.every((cable) => ranksByName.has(cable.name))) {
    const names = uniq(cables.map((cable) => cable.name)).sort(
      (first, second) => compareNames(first, second) || compareCodeUnits(first, second),
    );
    ranksByName = new Map(names.map((name, rank) => [name, rank]));
  }
  return sortByNumber(cables, (cable) => ranksByName.get(cable.name) ?? 0);
}

/** A stable sort by grouping, which compares each distinct number instead of each cable. */
function sortByNumber(cables: readonly Cable[], getNumber: (cable: Cable) => number): Cable[] {
  return [...groupItems(cables, getNumber)]
    .sort(([first], [second]) => first - second)
    .flatMap(([, group]) => group);
}

/** `cables` must be in catalogue order. Equal lengths and conditions are ordered by name. */
export function sortCables(cables: readonly Cable[], sort: CableSort): readonly Cable[] {
  switch (sort) {
    case "newest":
      return cables;
    case "recently-used":
      return cables
        .slice()
        .sort((first, second) => compareCodeUnits(second.lastViewedAt, first.lastViewedAt));
    case "name":
      return sortByName(cables);
    case "length":
      return sortByNumber(sortByName(cables), (cable) => cable.lengthCm ?? Number.MAX_VALUE);
    case "condition":
      return sortByNumber(sortByName(cables), (cable) => CONDITIONS.indexOf(cable.condition));
  }
}
