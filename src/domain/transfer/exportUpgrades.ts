/** An export file as parsed from JSON, before any validation. */
export type ExportDocument = Record<string, unknown>;
export type ExportUpgrade = (document: ExportDocument) => ExportDocument;

/** The entry at index n upgrades format n + 1 to n + 2. A released entry never changes. */
const EXPORT_UPGRADES: readonly ExportUpgrade[] = [
  // Format 2 only allows more values: two device kinds, ten connectors and a null `lengthCm`.
  (document) => document,
];

export const EXPORT_FORMAT_VERSION = EXPORT_UPGRADES.length + 1;

/** Converts `document` from `formatVersion` to the format that the last of `upgrades` produces. */
export function upgradeExportDocument(
  document: ExportDocument,
  formatVersion: number,
  upgrades = EXPORT_UPGRADES,
): ExportDocument {
  return upgrades.slice(formatVersion - 1).reduce((current, upgrade) => upgrade(current), document);
}
