import { type Comparator, insertSorted } from "@/domain/collections";
import { compareRecordsByName } from "@/domain/record";
import { compareCodeUnits } from "@/domain/text";
import { type Cable, CONDITIONS } from "./cable";

export const CABLE_SORTS = ["name", "length", "condition", "newest", "recently-used"] as const;
export type CableSort = (typeof CABLE_SORTS)[number];

/** Each comparator leaves its ties to the name order of the input. */
export const CABLE_COMPARATORS: Record<CableSort, Comparator<Cable>> = {
  name: () => 0,
  length: (first, second) => first.lengthCm - second.lengthCm,
  condition: (first, second) =>
    CONDITIONS.indexOf(first.condition) - CONDITIONS.indexOf(second.condition),
  newest: (first, second) => compareCodeUnits(second.createdAt, first.createdAt),
  "recently-used": (first, second) => compareCodeUnits(second.lastViewedAt, first.lastViewedAt),
};

const MAX_INCREMENTAL_CHANGE_COUNT = 8;

/** `cables` must be in name order, which the stable sort preserves for ties. */
export function sortCables(cables: readonly Cable[], sort: CableSort): Cable[] {
  return cables.slice().sort(CABLE_COMPARATORS[sort]);
}

/** Returns what is left of both arrays without their common prefix and suffix. */
function diffCables(
  previous: readonly Cable[],
  next: readonly Cable[],
): { removed: Cable[]; added: Cable[] } {
  let startIndex = 0;
  while (startIndex < previous.length && previous[startIndex] === next[startIndex]) startIndex++;

  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (
    Math.min(previousEnd, nextEnd) > startIndex &&
    previous[previousEnd - 1] === next[nextEnd - 1]
  ) {
    previousEnd--;
    nextEnd--;
  }
  return {
    removed: previous.slice(startIndex, previousEnd),
    added: next.slice(startIndex, nextEnd),
  };
}

/**
 * Returns an equivalent of `sortCables` that updates its previous result when few cables differ
 * from the previous call, so that a write to one cable does not sort the whole catalogue.
 */
export function createCableSorter(sort: CableSort): (cables: readonly Cable[]) => Cable[] {
  const compare: Comparator<Cable> = (first, second) =>
    CABLE_COMPARATORS[sort](first, second) || compareRecordsByName(first, second);
  let previousCables: readonly Cable[] = [];
  let sortedCables: Cable[] = [];

  return (cables) => {
    const { removed, added } = diffCables(previousCables, cables);
    previousCables = cables;
    if (removed.length + added.length > MAX_INCREMENTAL_CHANGE_COUNT) {
      sortedCables = sortCables(cables, sort);
      return sortedCables;
    }
    for (const cable of removed) sortedCables = sortedCables.filter((other) => other !== cable);
    for (const cable of added) sortedCables = insertSorted(sortedCables, cable, compare);
    return sortedCables;
  };
}
