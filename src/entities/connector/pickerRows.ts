import { chunk } from "es-toolkit";
import { groupItems } from "@/domain/collections";
import {
  CONNECTOR_FAMILIES,
  CONNECTOR_FAMILY_LABELS,
  type ConnectorDefinition,
  type ConnectorFamily,
  type ConnectorKey,
  isSocket,
} from "@/domain/connector/connector";

export const PICKER_COLUMN_COUNT = 3;
const MAX_RECENT_COUNT = 2 * PICKER_COLUMN_COUNT;

export type PickerSection = ConnectorFamily | "sockets";
const PICKER_SECTIONS: readonly PickerSection[] = [...CONNECTOR_FAMILIES, "sockets"];

export const SECTION_LABELS: Record<PickerSection, string> = {
  ...CONNECTOR_FAMILY_LABELS,
  sockets: "Sockets",
};
const SECTION_HEADINGS = { ...SECTION_LABELS, sockets: "Sockets, for adapters and extensions" };

/** One line of tiles. The first line of a group carries the group's `heading`. */
export interface PickerRow {
  key: string;
  heading?: string;
  connectors: ConnectorDefinition[];
}

export function createGroupRows(
  heading: string,
  connectors: readonly ConnectorDefinition[],
): PickerRow[] {
  return chunk(connectors, PICKER_COLUMN_COUNT).map((rowConnectors, index) => ({
    key: `${heading}/${index}`,
    heading: index === 0 ? heading : undefined,
    connectors: rowConnectors,
  }));
}

export function getPickerSection(connector: ConnectorDefinition): PickerSection {
  return isSocket(connector) ? "sockets" : connector.family;
}

export function listPickerSections(connectors: readonly ConnectorDefinition[]): PickerSection[] {
  return PICKER_SECTIONS.filter((section) =>
    connectors.some((connector) => getPickerSection(connector) === section),
  );
}

/**
 * Lays out `connectors` by section, from `firstSection` round to the one before it, or else after
 * the recent ones. Unlike scrolling, this works while the sheet is still opening.
 */
export function buildPickerRows(
  connectors: readonly ConnectorDefinition[],
  recentKeys: readonly ConnectorKey[],
  firstSection: PickerSection | null,
): PickerRow[] {
  const connectorsBySection = groupItems(connectors, getPickerSection);
  const startIndex = firstSection ? PICKER_SECTIONS.indexOf(firstSection) : 0;
  const sectionRows = [
    ...PICKER_SECTIONS.slice(startIndex),
    ...PICKER_SECTIONS.slice(0, startIndex),
  ].flatMap((section) =>
    createGroupRows(SECTION_HEADINGS[section], connectorsBySection.get(section) ?? []),
  );
  if (firstSection) return sectionRows;

  const recentConnectors = recentKeys.flatMap(
    (key) => connectors.find((connector) => connector.key === key) ?? [],
  );
  return [
    ...createGroupRows("Recent", recentConnectors.slice(0, MAX_RECENT_COUNT)),
    ...sectionRows,
  ];
}
