import { sumBy } from "es-toolkit";
import type { Cable } from "@/domain/cable/cable";
import { groupItems } from "@/domain/collections";
import type { ConnectorPair } from "@/domain/connector/connector";
import type { PairCables } from "./cableEndIndex";

/** The cables of one result that have the ends `pair`. */
export interface FitGroup extends PairCables {
  pair: ConnectorPair;
}

/** Cables that differ only in id and times. `cable` is the first of them. */
export interface FitRow {
  cable: Cable;
  count: number;
  pair: ConnectorPair;
  /** True when the row before has another `pair`, or there is none. */
  isFirstOfPair: boolean;
}

export function countWorkingCables(groups: readonly PairCables[]): number {
  return sumBy(groups, (group) => group.working.length);
}

function getContentKey({
  name,
  category,
  endA,
  endB,
  lengthCm,
  colour,
  purpose,
  condition,
  locationId,
  notes,
}: Cable): string {
  // Stored text never holds U+0000.
  return [name, category, endA, endB, lengthCm, colour, purpose, condition, locationId, notes].join(
    "\0",
  );
}

const PREFERENCE_TIERS = [
  { list: "working", favourite: true },
  { list: "working", favourite: false },
  { list: "faulty", favourite: true },
  { list: "faulty", favourite: false },
] as const;

/** Lists favourites first and faulty cables last across all `groups`, and otherwise in their order. */
export function listFitRows(groups: readonly FitGroup[]): FitRow[] {
  const rows: FitRow[] = [];
  for (const { list, favourite } of PREFERENCE_TIERS) {
    for (const group of groups) {
      const tierCables = group[list].filter((cable) => cable.favourite === favourite);
      for (const identicalCables of groupItems(tierCables, getContentKey).values()) {
        rows.push({
          cable: identicalCables[0] as Cable,
          count: identicalCables.length,
          pair: group.pair,
          isFirstOfPair: rows.at(-1)?.pair !== group.pair,
        });
      }
    }
  }
  return rows;
}
