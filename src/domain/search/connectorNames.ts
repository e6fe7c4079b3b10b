import { groupItems, memoizeByReference } from "@/domain/collections";
import type { ConnectorDefinition } from "@/domain/connector/connector";
import type { ConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { createSearchText, type SearchText, splitSignificantWords } from "./searchText";
import { listSingulars } from "./textMatchers";

export interface ConnectorNames {
  /** Returns the connectors whose label or alias is `words`, in the singular or the plural. */
  findByName: (words: readonly string[]) => ConnectorDefinition[];
  /** Returns the label and the aliases of `connector`. */
  getNameText: (connector: ConnectorDefinition) => SearchText;
}

export function listNames({ label, aliases }: ConnectorDefinition): string[] {
  return [label, ...aliases];
}

/** The one table of connector names, which cable search and the connector picker both read. */
export const getConnectorNames = memoizeByReference(
  (registry: ConnectorRegistry): ConnectorNames => {
    const entries = registry.definitions.flatMap((connector) =>
      listNames(connector).map((name) => ({
        connector,
        spelling: splitSignificantWords(name).join(""),
      })),
    );
    const entriesBySpelling = groupItems(entries, (entry) => entry.spelling);

    return {
      findByName(words) {
        const spelling = words.join("");
        return [spelling, ...listSingulars(spelling)]
          .flatMap((form) => entriesBySpelling.get(form) ?? [])
          .map((entry) => entry.connector);
      },
      getNameText: memoizeByReference((connector) => createSearchText(listNames(connector))),
    };
  },
);
