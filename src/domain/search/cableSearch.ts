import { intersection } from "es-toolkit";
import type { Cable } from "@/domain/cable/cable";
import { CATEGORY_LABELS } from "@/domain/cable/category";
import { memoizeByReference } from "@/domain/collections";
import { type ConnectorRegistry, formatConnectorPair } from "@/domain/connector/connectorRegistry";
import { getLocation, type Location, UNASSIGNED_LABEL } from "@/domain/location/location";
import { parseCableQuery, type QueryPart } from "./cableQuery";
import { normalizeSearchText } from "./normalization";
import { isSameLength } from "./queryLength";
import { createSearchText, type SearchText } from "./searchText";
import { createSubstringScanner } from "./substringScanner";
import { createPhraseMatcher, createWordMatcher, getStem } from "./textMatchers";

export interface CableSearch {
  /** Builds the search text of `cables` ahead of a search. `searchCables` does not depend on it. */
  indexCables: (cables: readonly Cable[]) => void;
  /** Joins the search text of exactly `cables` ahead of a search of that array. */
  indexList: (cables: readonly Cable[]) => void;
  /** Returns the `cables` that match every part of `query`, in their given order. */
  searchCables: (cables: readonly Cable[], query: string) => readonly Cable[];
}

type CableMatcher = (cable: Cable) => boolean;
type GetSearchText = (cable: Cable) => SearchText;

/** A connector, pair or length also matches where the cable's own text spells it. */
function createPartMatcher(part: QueryPart, getText: GetSearchText): CableMatcher {
  if (part.type === "word") {
    const matchesWord = createWordMatcher(part.text);
    return (cable) => matchesWord(getText(cable));
  }

  const matchesPhrase = createPhraseMatcher(part.text);
  switch (part.type) {
    case "number":
      return (cable) => matchesPhrase(getText(cable));
    case "connector":
      return (cable) =>
        part.keys.has(cable.endA) || part.keys.has(cable.endB) || matchesPhrase(getText(cable));
    case "pair":
      return (cable) =>
        (part.firstKeys.has(cable.endA) && part.secondKeys.has(cable.endB)) ||
        (part.firstKeys.has(cable.endB) && part.secondKeys.has(cable.endA)) ||
        matchesPhrase(getText(cable));
    case "length":
      return (cable) =>
        (cable.lengthCm !== null && isSameLength(cable.lengthCm, part.length)) ||
        matchesPhrase(getText(cable));
  }
}

function createCableText(
  cable: Cable,
  registry: ConnectorRegistry,
  locations: readonly Location[],
): SearchText {
  const { name, purpose, notes, colour, endA, endB } = cable;
  const location = getLocation(locations, cable.locationId);
  const ends = [registry.getConnector(endA), registry.getConnector(endB)];
  // The ends stand for a generated name, in which "Mini HDMI to HDMI" would spell "HDMI to HDMI".
  const isNameGenerated =
    ends.every((end) => end.builtIn) && name === formatConnectorPair([endA, endB], registry);

  return createSearchText([
    isNameGenerated ? "" : name,
    ...ends.map((end) => end.label),
    colour,
    purpose,
    notes,
    CATEGORY_LABELS[cable.category],
    location?.name ?? UNASSIGNED_LABEL,
    getLocation(locations, location?.parentId ?? null)?.name ?? "",
  ]);
}

export function createCableSearch(
  registry: ConnectorRegistry,
  locations: readonly Location[],
): CableSearch {
  const getText = memoizeByReference((cable: Cable) => createCableText(cable, registry, locations));
  const getScanner = memoizeByReference((cables: readonly Cable[]) =>
    createSubstringScanner(cables.map((cable) => getText(cable).compact)),
  );

  /** Narrows `cables` to those that hold the stem of every word, ahead of the costlier matchers. */
  function findCandidates(cables: readonly Cable[], parts: readonly QueryPart[]): readonly Cable[] {
    const indexLists = parts
      .filter(({ type }) => type === "word")
      .map(({ text }) => getScanner(cables)(getStem(text)));
    if (indexLists.length === 0) return cables;
    return indexLists
      .reduce((first, second) => intersection(first, second))
      .map((index) => cables[index] as Cable);
  }

  /** For a query of separators alone. A hyphen within a word does not count. */
  function findLiteralText(cables: readonly Cable[], literalText: string): Cable[] {
    return cables.filter((cable) =>
      getText(cable)
        .normalized.replace(/(?<=\S)-/g, "")
        .includes(literalText),
    );
  }

  return {
    indexCables(cables) {
      for (const cable of cables) getText(cable);
    },
    indexList: getScanner,
    searchCables(cables, query) {
      if (query.trim() === "") return cables;
      const parts = parseCableQuery(query, registry);
      if (parts.length === 0) return findLiteralText(cables, normalizeSearchText(query).trim());

      let result = findCandidates(cables, parts);
      const name = query.trim();
      for (const part of parts) {
        const matchesPart = createPartMatcher(part, getText);
        // A name can read as a pair that neither the cable's ends nor its text spell.
        result = result.filter((cable) => matchesPart(cable) || cable.name === name);
      }
      return result;
    },
  };
}
