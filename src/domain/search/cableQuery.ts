import { uniqBy } from "es-toolkit";
import {
  type ConnectorDefinition,
  type ConnectorKey,
  isSocket,
} from "@/domain/connector/connector";
import type { ConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { getConnectorNames } from "./connectorNames";
import { parseQueryLength, type QueryLength } from "./queryLength";
import { splitSignificantWords } from "./searchText";
import { createPhraseMatcher } from "./textMatchers";

type ConnectorKeys = ReadonlySet<ConnectorKey>;

type PartMeaning =
  | { type: "connector"; keys: ConnectorKeys }
  | { type: "pair"; firstKeys: ConnectorKeys; secondKeys: ConnectorKeys }
  | { type: "length"; length: QueryLength }
  | { type: "word" };

/** `text` is the part as it was typed, normalized and without its gaps. */
export type QueryPart = PartMeaning & { text: string };

/** A meaning of the first `wordCount` words of the rest of a query. */
type Reading = PartMeaning & { wordCount: number };

const MAX_NAME_WORD_COUNT = 6;
const PAIR_WORD = "to";
const ADAPTER_WORD = /^(adapt[eo]r|dongle)s?$/;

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
  const { findByName, getNameText } = getConnectorNames(registry);
  const namedConnectors = findByName(words);
  if (namedConnectors.length > 0) return namedConnectors;
  const matchesPhrase = createPhraseMatcher(words.join(""));
  return registry.definitions.filter((connector) => matchesPhrase(getNameText(connector)));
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

function readPair(words: readonly string[], registry: ConnectorRegistry): Reading | undefined {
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

function readConnector(words: readonly string[], registry: ConnectorRegistry): Reading | undefined {
  const name = ADAPTER_WORD.test(words[0] ?? "")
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

function readLength(words: readonly string[]): Reading | undefined {
  for (const wordCount of [1, 2]) {
    const length = parseQueryLength(words.slice(0, wordCount));
    if (length) return { type: "length", length, wordCount };
  }
  return undefined;
}

/** Returns the distinct parts of `query`, all of which a cable must match. */
export function parseCableQuery(query: string, registry: ConnectorRegistry): QueryPart[] {
  const words = splitSignificantWords(query);
  const parts: QueryPart[] = [];

  for (let index = 0; index < words.length;) {
    const nextWords = words.slice(index, index + 2 * MAX_NAME_WORD_COUNT + 1);
    const { wordCount, ...meaning }: Reading = readPair(nextWords, registry) ??
      readConnector(nextWords, registry) ??
      readLength(nextWords) ?? { type: "word", wordCount: 1 };
    parts.push({ ...meaning, text: nextWords.slice(0, wordCount).join("") });
    index += wordCount;
  }

  // A "to" that joins no pair is optional beside another part.
  const requiredParts = parts.filter(({ text }) => text !== PAIR_WORD);
  return uniqBy(
    requiredParts.length > 0 ? requiredParts : parts,
    ({ type, text }) => `${type} ${text}`,
  );
}
