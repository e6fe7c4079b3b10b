import type { Cable } from "@/domain/cable/cable";
import { memoizeByReference } from "@/domain/collections";
import type { ConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { normalizeSearchText, parseSearchTerms } from "./searchText";

export interface CableSearch {
  /** Normalizes the text of `cables` ahead of a search. `searchCables` does not depend on it. */
  indexCables: (cables: readonly Cable[]) => void;
  /** Returns the `cables` in whose fields every word of `query` occurs, in their given order. */
  searchCables: (cables: readonly Cable[], query: string) => readonly Cable[];
}

export function createCableSearch(registry: ConnectorRegistry): CableSearch {
  const getSearchText = memoizeByReference((cable: Cable) => {
    const { name, purpose, notes, colour, endA, endB } = cable;
    const labels = [registry.getConnector(endA).label, registry.getConnector(endB).label];
    return normalizeSearchText([name, ...labels, colour, purpose, notes].join("\n"));
  });
  const getEntries = memoizeByReference((cables: readonly Cable[]) =>
    cables.map((cable) => ({ cable, text: getSearchText(cable) })),
  );

  return {
    indexCables(cables) {
      for (const cable of cables) getSearchText(cable);
    },
    searchCables(cables, query) {
      const terms = parseSearchTerms(query);
      if (terms.length === 0) return cables;
      let entries = getEntries(cables);
      for (const term of terms) entries = entries.filter((entry) => entry.text.includes(term));
      return entries.map((entry) => entry.cable);
    },
  };
}

/** The shared search for `registry`. Renaming a connector yields a new registry and new text. */
export const getCableSearch = memoizeByReference(createCableSearch);
