import { orderBy, partition, sum, uniq } from "es-toolkit";
import { type ConnectorDefinition, isSocket } from "@/domain/connector/connector";
import type { ConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { getConnectorNames, getConnectorTexts, SOCKET_WORD } from "./connectorNames";
import { splitSignificantWords } from "./searchText";
import { createPhraseMatcher, createPrefixMatcher } from "./textMatchers";

// "hdmi2.1" is the word "hdmi" followed by a version.
const ATTACHED_VERSION = /(?<=[a-z]{2})\d+\.\d+$/;

function asksForSocket(word: string): boolean {
  return SOCKET_WORD.test(word) || word.startsWith("extension");
}

/** Scores 4 for a whole word of the label, 3 of an alias, 2 of a keyword, and 1 for a prefix. */
function createWordScorer(
  word: string,
  wordCount: number,
): (connector: ConnectorDefinition) => number {
  const matchesWhole = createPhraseMatcher(word);
  const matchesStart = createPrefixMatcher(word);
  // Beside another word, a single letter is a type, as in "usb 2.0 b".
  const canBePrefix = word.length > 1 || wordCount === 1;

  return (connector) => {
    const { label, aliases, keywords } = getConnectorTexts(connector);
    if (matchesWhole(label)) return 4;
    if (matchesWhole(aliases)) return 3;
    if (matchesWhole(keywords)) return 2;
    return canBePrefix && [label, aliases, keywords].some(matchesStart) ? 1 : 0;
  };
}

/** Returns the connectors of `registry` that match at least one word of `query`, the best first. */
export function rankConnectors(registry: ConnectorRegistry, query: string): ConnectorDefinition[] {
  const words = splitSignificantWords(query);
  const spelling = words.join("");
  const exactMatches = getConnectorNames(registry).findByName(words);
  // In "xlr female", the socket word must not outweigh the word that names the connector.
  const [socketWords, otherWords] = partition(uniq(words), asksForSocket);
  const prefersSockets = socketWords.length > 0;
  const scoredWords = otherWords.length > 0 ? otherWords : socketWords;
  const scorers = scoredWords.map((word) =>
    createWordScorer(word.replace(ATTACHED_VERSION, ""), words.length),
  );

  const candidates = registry.definitions.map((connector) => {
    const scores = scorers.map((scoreWord) => scoreWord(connector));
    return {
      connector,
      isExact: exactMatches.includes(connector),
      isKeyword: connector.pickerKeywords.some(
        (keyword) => keyword.replaceAll(" ", "") === spelling,
      ),
      wordCount: scores.filter((score) => score > 0).length,
      isPreferredType: isSocket(connector) === prefersSockets,
      // In "iphone charger", the first word is the one that names the connector.
      matchesFirstWord: scores[0] !== 0,
      totalScore: sum(scores),
    };
  });

  return orderBy(
    candidates.filter(({ isExact, isKeyword, wordCount }) => isExact || isKeyword || wordCount > 0),
    ["isExact", "isKeyword", "wordCount", "isPreferredType", "matchesFirstWord", "totalScore"],
    ["desc"],
  ).map(({ connector }) => connector);
}
