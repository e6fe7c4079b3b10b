import { uniqBy } from "es-toolkit";
import {
  type ConnectorDefinition,
  type ConnectorKey,
  isSocket,
} from "@/domain/connector/connector";
import type { ConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { getConnectorNames, getConnectorTexts, SOCKET_WORD } from "./connectorNames";
import { parseQueryLength, type QueryLength } from "./queryLength";
import { splitSignificantWords } from "./searchText";
import { createPhraseMatcher } from "./textMatchers";

type ConnectorKeys = ReadonlySet<ConnectorKey>;

type PartValue =
  | { type: "connector"; keys: ConnectorKeys }
  | { type: "pair"; firstKeys: ConnectorKeys; secondKeys: ConnectorKeys }
  | { type: "length"; length: QueryLength }
  | { type: "number" }
  | { type: "word" };

/** `text` is the part as it was typed, normalized and without its gaps. */
export type QueryPart = PartValue & { text: string };

/** The part that the first `wordCount` of the remaining words form. */
type ParsedPart = PartValue & { wordCount: number };

const MAX_NAME_WORD_COUNT = 6;
const PAIR_WORD = "to";
/** Returns the keys of `connectors` and of the sockets that take them. */
function includeSockets(
  connectors: readonly ConnectorDefinition[],
  registry: ConnectorRegistry,
): ConnectorKeys {
  const keys = connectors.map(({ key }) => key);
  const sockets = registry.definitions.filter(({ accepts }) => accepts && keys.includes(accepts));
  return new Set([...keys, ...sockets.map(({ key }) => key)]);
}

/** Beside "to", a part of a name is enough: "usb", "c" or "3.5mm". */
function findEndConnectors(
  words: readonly string[],
  registry: ConnectorRegistry,
): ConnectorDefinition[] {
  const namedConnectors = getConnectorNames(registry).findByName(words);
  if (namedConnectors.length > 0) return namedConnectors;
  const matchesPhrase = createPhraseMatcher(words.join(""));
  const findByText = (field: "label" | "aliases"): ConnectorDefinition[] =>
    registry.definitions.filter((connector) => matchesPhrase(getConnectorTexts(connector)[field]));
  const labelMatches = findByText("label");
  return labelMatches.length > 0 ? labelMatches : findByText("aliases");
}

/** Finds the longest run at the start of `words` for which `findConnectors` has a result. */
function findLongestName(
  words: readonly string[],
  findConnectors: (nameWords: readonly string[]) => ConnectorDefinition[],
): { connectors: ConnectorDefinition[]; wordCount: number } | undefined {
  for (let wordCount = Math.min(words.length, MAX_NAME_WORD_COUNT); wordCount > 0; wordCount--) {
    const connectors = findConnectors(words.slice(0, wordCount));
    if (connectors.length > 0) return { connectors, wordCount };
  }
  return undefined;
}

function parsePair(words: readonly string[], registry: ConnectorRegistry): ParsedPart | undefined {
  const pairWordIndex = words.indexOf(PAIR_WORD);
  if (pairWordIndex < 1 || pairWordIndex > MAX_NAME_WORD_COUNT) return undefined;
  const firstConnectors = findEndConnectors(words.slice(0, pairWordIndex), registry);
  if (firstConnectors.length === 0) return undefined;

  const second = findLongestName(words.slice(pairWordIndex + 1), (nameWords) =>
    findEndConnectors(nameWords, registry),
  );
  return (
    second && {
      type: "pair",
      firstKeys: includeSockets(firstConnectors, registry),
      secondKeys: includeSockets(second.connectors, registry),
      wordCount: pairWordIndex + 1 + second.wordCount,
    }
  );
}

function parseConnector(
  words: readonly string[],
  registry: ConnectorRegistry,
): ParsedPart | undefined {
  const name = SOCKET_WORD.test(words[0] ?? "")
    ? { connectors: registry.definitions.filter(isSocket), wordCount: 1 }
    : findLongestName(words, getConnectorNames(registry).findByName);
  return (
    name && {
      type: "connector",
      keys: includeSockets(name.connectors, registry),
      wordCount: name.wordCount,
    }
  );
}

function parseLengthPart(words: readonly string[]): ParsedPart | undefined {
  for (const wordCount of [1, 2]) {
    const length = parseQueryLength(words.slice(0, wordCount));
    if (length) return { type: "length", length, wordCount };
  }
  return undefined;
}

/** Beside another word, as in "drawer 1", a number does not match inside a longer one. */
function parseWord([word = ""]: readonly string[], queryWordCount: number): ParsedPart {
  return { type: queryWordCount > 1 && /^\d+$/.test(word) ? "number" : "word", wordCount: 1 };
}

/** Returns the distinct parts of `query`, all of which a cable must match. */
export function parseCableQuery(query: string, registry: ConnectorRegistry): QueryPart[] {
  const words = splitSignificantWords(query);
  const parts: QueryPart[] = [];

  for (let index = 0; index < words.length;) {
    const nextWords = words.slice(index, index + 2 * MAX_NAME_WORD_COUNT + 1);
    const { wordCount, ...value }: ParsedPart =
      parsePair(nextWords, registry) ??
      parseConnector(nextWords, registry) ??
      parseLengthPart(nextWords) ??
      parseWord(nextWords, words.length);
    const text = nextWords.slice(0, wordCount).join("");
    parts.push({ ...value, text: SOCKET_WORD.test(text) ? text.replace(/s$/, "") : text });
    index += wordCount;
  }

  // A "to" that joins no pair is optional beside another part.
  const requiredParts = parts.filter(({ text }) => text !== PAIR_WORD);
  return uniqBy(
    requiredParts.length > 0 ? requiredParts : parts,
    ({ type, text }) => `${type} ${text}`,
  );
}
