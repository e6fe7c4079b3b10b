import { chunk } from "es-toolkit";
import {
  CONNECTOR_FAMILIES,
  CONNECTOR_FAMILY_LABELS,
  type ConnectorDefinition,
  type ConnectorFamily,
  type ConnectorKey,
  isSocket,
} from "@/domain/connector/connector";

const MAX_RECENT_COUNT = 6;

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

export interface PickerGroup {
  heading: string;
  connectors: readonly ConnectorDefinition[];
}

export function buildPickerRows(groups: readonly PickerGroup[], columnCount: number): PickerRow[] {
  return groups.flatMap(({ heading, connectors }) =>
    chunk(connectors, columnCount).map((rowConnectors, index) => ({
      key: `${heading}/${index}`,
      heading: index === 0 ? heading : undefined,
      connectors: rowConnectors,
    })),
  );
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
 * Groups `connectors` by section, from `firstSection` round to the one before it, or else after
 * the recent ones. Unlike scrolling, this works while the sheet is still opening.
 */
export function listPickerGroups(
  connectors: readonly ConnectorDefinition[],
  recentKeys: readonly ConnectorKey[],
  firstSection: PickerSection | null,
): PickerGroup[] {
  const startIndex = firstSection ? PICKER_SECTIONS.indexOf(firstSection) : 0;
  const sections = [...PICKER_SECTIONS.slice(startIndex), ...PICKER_SECTIONS.slice(0, startIndex)];
  const groups = sections.map((section) => ({
    heading: SECTION_HEADINGS[section],
    connectors: connectors.filter((connector) => getPickerSection(connector) === section),
  }));
  if (firstSection) return groups;

  const recentConnectors = recentKeys.flatMap(
    (key) => connectors.find((connector) => connector.key === key) ?? [],
  );
  return [
    { heading: "Recent", connectors: recentConnectors.slice(0, MAX_RECENT_COUNT) },
    ...groups,
  ];
}
