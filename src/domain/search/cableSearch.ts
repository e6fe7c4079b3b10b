import type { Cable } from "@/domain/cable/cable";
import { CATEGORY_LABELS } from "@/domain/cable/category";
import { memoizeByReference } from "@/domain/collections";
import { type ConnectorRegistry, formatConnectorPair } from "@/domain/connector/connectorRegistry";
import { getLocation, type Location, UNASSIGNED_LABEL } from "@/domain/location/location";
import { parseCableQuery, type QueryPart } from "./cableQuery";
import { normalizeSearchText } from "./normalization";
import { isSameLength } from "./queryLength";
import { createSearchText, type SearchText } from "./searchText";
import { createPhraseMatcher, createWordMatcher } from "./textMatchers";

export interface CableSearch {
  /** Builds the search text of `cables` ahead of a search. `searchCables` does not depend on it. */
  indexCables: (cables: readonly Cable[]) => void;
  /** Returns the `cables` that match every part of `query`, in their given order. */
  searchCables: (cables: readonly Cable[], query: string) => readonly Cable[];
}

type CableMatcher = (cable: Cable, text: SearchText) => boolean;

/** A connector, pair or length also matches where the cable's own text spells it. */
function createPartMatcher(part: QueryPart): CableMatcher {
  if (part.type === "word") {
    const matchesWord = createWordMatcher(part.text);
    return (_cable, text) => matchesWord(text);
  }

  const matchesPhrase = createPhraseMatcher(part.text);
  switch (part.type) {
    case "connector":
      return ({ endA, endB }, text) =>
        part.keys.has(endA) || part.keys.has(endB) || matchesPhrase(text);
    case "pair":
      return ({ endA, endB }, text) =>
        (part.firstKeys.has(endA) && part.secondKeys.has(endB)) ||
        (part.firstKeys.has(endB) && part.secondKeys.has(endA)) ||
        matchesPhrase(text);
    case "length":
      return ({ lengthCm }, text) =>
        (lengthCm !== null && isSameLength(lengthCm, part.length)) || matchesPhrase(text);
  }
}

function createQueryMatchers(query: string, registry: ConnectorRegistry): CableMatcher[] {
  const parts = parseCableQuery(query, registry);
  if (parts.length > 0) return parts.map(createPartMatcher);
  // A query of separators alone is literal text. A hyphen within a word is not such text.
  const literalText = normalizeSearchText(query).trim();
  return [(_cable, text) => text.normalized.replace(/(?<=\S)-/g, "").includes(literalText)];
}

export function createCableSearch(
  registry: ConnectorRegistry,
  locations: readonly Location[],
): CableSearch {
  const getSearchText = memoizeByReference((cable: Cable) => {
    const { name, purpose, notes, colour, endA, endB } = cable;
    const location = getLocation(locations, cable.locationId);
    // The ends stand for a generated name, in which "Mini HDMI to HDMI" would spell "HDMI to HDMI".
    const isNameGenerated = name === formatConnectorPair([endA, endB], registry);
    return createSearchText([
      isNameGenerated ? "" : name,
      registry.getConnector(endA).label,
      registry.getConnector(endB).label,
      colour,
      purpose,
      notes,
      CATEGORY_LABELS[cable.category],
      location?.name ?? UNASSIGNED_LABEL,
      getLocation(locations, location?.parentId ?? null)?.name ?? "",
    ]);
  });

  return {
    indexCables(cables) {
      for (const cable of cables) getSearchText(cable);
    },
    searchCables(cables, query) {
      if (query.trim() === "") return cables;
      const matchers = createQueryMatchers(query, registry);
      return cables.filter((cable) => {
        if (cable.name === query) return true;
        const text = getSearchText(cable);
        for (const matches of matchers) {
          if (!matches(cable, text)) return false;
        }
        return true;
      });
    },
  };
}
