import { partition } from "es-toolkit";
import type { Cable, CableStatus } from "@/domain/cable/cable";
import { type CableFilters, type FilterContext, filterCables } from "@/domain/cable/cableFilters";
import { formatCount } from "@/domain/format";
import type { CableListState } from "@/entities/cable/cableListState";

export interface HiddenMatches {
  text: string;
  /** The change that shows them. It keeps the query and the saved filters. */
  listState: Partial<CableListState>;
}

function describeMatches(count: number, noun: string): string {
  return `${formatCount(count, noun)} ${count === 1 ? "matches" : "match"}`;
}

/** For a list that shows none of the search's `matches`, returns where they are. */
export function findHiddenMatches(
  matches: readonly Cable[],
  status: CableStatus,
  filters: CableFilters,
  context: FilterContext,
): HiddenMatches[] {
  const otherStatus = status === "active" ? "retired" : "active";
  const [ownMatches, otherMatches] = partition(matches, (cable) => cable.status === status);
  const hiddenMatches: HiddenMatches[] = [];

  if (ownMatches.length > 0) {
    hiddenMatches.push({
      text: `${describeMatches(ownMatches.length, "cable")} without your filters`,
      listState: { temporaryFilters: {} },
    });
  }
  if (otherMatches.length > 0) {
    const passesFilters =
      filterCables(otherMatches, otherStatus, filters, context).length === otherMatches.length;
    hiddenMatches.push({
      text: describeMatches(otherMatches.length, `${otherStatus} cable`),
      listState: passesFilters
        ? { status: otherStatus }
        : { status: otherStatus, temporaryFilters: {} },
    });
  }
  return hiddenMatches;
}
