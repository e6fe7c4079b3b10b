import { orderBy, sum, uniq } from "es-toolkit";
import { memoizeByReference } from "@/domain/collections";
import {
  CONNECTOR_FAMILY_LABELS,
  type ConnectorDefinition,
  isSocket,
} from "@/domain/connector/connector";
import type { ConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { type ConnectorNames, getConnectorNames } from "./connectorNames";
import { createSearchText, splitSignificantWords } from "./searchText";
import { createPhraseMatcher, createPrefixMatcher } from "./textMatchers";

const SOCKET_WORD = /^(socket|female|adapt[eo]r|dongle|extension)s?$/;
// "hdmi2.1" is the word "hdmi" followed by a version.
const ATTACHED_VERSION = /(?<=[a-z]{2})\d+\.\d+$|(?<=\d)['"]+$/;

const getKeywordText = memoizeByReference(({ pickerKeywords, family }: ConnectorDefinition) =>
  createSearchText([...pickerKeywords, CONNECTOR_FAMILY_LABELS[family]]),
);

/** Scores 3 for a whole word of a name, 2 for a whole keyword, and 1 for the start of either. */
function createWordScorer(
  word: string,
  names: ConnectorNames,
): (connector: ConnectorDefinition) => number {
  const matchesWhole = createPhraseMatcher(word);
  const matchesStart = createPrefixMatcher(word);

  return (connector) => {
    const texts = [names.getNameText(connector), getKeywordText(connector)] as const;
    if (matchesWhole(texts[0])) return 3;
    if (matchesWhole(texts[1])) return 2;
    return texts.some(matchesStart) ? 1 : 0;
  };
}

/** Returns the connectors of `registry` that match at least one word of `query`, the best first. */
export function rankConnectors(registry: ConnectorRegistry, query: string): ConnectorDefinition[] {
  const names = getConnectorNames(registry);
  const words = splitSignificantWords(query);
  const exactMatches = names.findByName(words);
  const prefersSockets = words.some((word) => SOCKET_WORD.test(word));
  const scorers = uniq(words).map((word) =>
    createWordScorer(word.replace(ATTACHED_VERSION, ""), names),
  );

  const candidates = registry.definitions.map((connector) => {
    const scores = scorers.map((scoreWord) => scoreWord(connector));
    return {
      connector,
      isExact: exactMatches.includes(connector),
      isKeyword: connector.pickerKeywords.includes(words.join(" ")),
      wordCount: scores.filter((score) => score > 0).length,
      isPreferredType: isSocket(connector) === prefersSockets,
      // In "iphone charger" or "hdmi type a", the first word is the one that names the connector.
      matchesFirstWord: scores[0] !== 0,
      totalScore: sum(scores),
    };
  });

  return orderBy(
    candidates.filter(({ isExact, wordCount }) => isExact || wordCount > 0),
    ["isExact", "isKeyword", "wordCount", "isPreferredType", "matchesFirstWord", "totalScore"],
    ["desc"],
  ).map(({ connector }) => connector);
}
