import { chunk } from "es-toolkit";
import { groupItems } from "@/domain/collections";
import {
  CONNECTOR_FAMILIES,
  CONNECTOR_FAMILY_LABELS,
  type ConnectorDefinition,
  type ConnectorKey,
} from "@/domain/connector/connector";
import { searchItems } from "@/domain/search/searchText";

export const PICKER_COLUMN_COUNT = 3;
const MAX_RECENT_COUNT = 2 * PICKER_COLUMN_COUNT;

/** One line of tiles. The first line of a group carries the group's `heading`. */
export interface PickerRow {
  key: string;
  heading?: string;
  connectors: ConnectorDefinition[];
}

function createGroupRows(heading: string, connectors: readonly ConnectorDefinition[]): PickerRow[] {
  return chunk(connectors, PICKER_COLUMN_COUNT).map((rowConnectors, index) => ({
    key: `${heading}/${index}`,
    heading: index === 0 ? heading : undefined,
    connectors: rowConnectors,
  }));
}

/** Lays out the `connectors` that match `query` by family, after the recent ones if it is blank. */
export function buildPickerRows(
  connectors: readonly ConnectorDefinition[],
  recentKeys: readonly ConnectorKey[],
  query: string,
): PickerRow[] {
  const matches = searchItems(connectors, query, ({ label, aliases }) =>
    [label, ...aliases].join("\n"),
  );
  const matchesByFamily = groupItems(matches, (connector) => connector.family);
  const familyRows = CONNECTOR_FAMILIES.flatMap((family) =>
    createGroupRows(CONNECTOR_FAMILY_LABELS[family], matchesByFamily.get(family) ?? []),
  );
  if (query.trim() !== "") return familyRows;

  const connectorsByKey = new Map(connectors.map((connector) => [connector.key, connector]));
  const recentConnectors = recentKeys.flatMap((key) => connectorsByKey.get(key) ?? []);
  return [...createGroupRows("Recent", recentConnectors.slice(0, MAX_RECENT_COUNT)), ...familyRows];
}
