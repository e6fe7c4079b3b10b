import { uniq } from "es-toolkit";
import { groupItems, memoizeByReference } from "@/domain/collections";
import { CONNECTOR_FAMILY_LABELS, type ConnectorDefinition } from "@/domain/connector/connector";
import type { ConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { createSearchText, splitSignificantWords, splitWords } from "./searchText";
import { listSingulars } from "./textMatchers";

export interface ConnectorNames {
  /** Returns the connectors whose label or alias is `words`, in the singular or the plural. */
  findByName: (words: readonly string[]) => ConnectorDefinition[];
}

/** A word that asks for a socket end. */
export const SOCKET_WORD = /^(adapt[eo]r|dongle|socket|female)s?$/;

export const getConnectorTexts = memoizeByReference(
  ({ label, aliases, pickerKeywords, family }: ConnectorDefinition) => ({
    label: createSearchText([label]),
    aliases: createSearchText(aliases),
    keywords: createSearchText([...pickerKeywords, CONNECTOR_FAMILY_LABELS[family]]),
  }),
);

export function listNames({ label, aliases }: ConnectorDefinition): string[] {
  return [label, ...aliases];
}

/** The one table of connector names, which cable search and the connector picker both read. */
export const getConnectorNames = memoizeByReference(
  (registry: ConnectorRegistry): ConnectorNames => {
    const entries = registry.definitions.flatMap((connector) =>
      listNames(connector).flatMap((name) =>
        uniq([splitWords(name).join(""), splitSignificantWords(name).join("")]).map((spelling) => ({
          connector,
          spelling,
        })),
      ),
    );
    const entriesBySpelling = groupItems(entries, (entry) => entry.spelling);

    return {
      findByName(words) {
        const spelling = words.join("");
        return [spelling, ...listSingulars(spelling)]
          .flatMap((form) => entriesBySpelling.get(form) ?? [])
          .map((entry) => entry.connector);
      },
    };
  },
);
