import { sum, sumBy } from "es-toolkit";
import type { CatalogueRecords } from "@/domain/catalogue";
import { formatInteger } from "@/domain/format";
import { UserError } from "@/domain/userError";

export const MAX_RECORD_COUNT = 20_000;
const MAX_FILE_MEGABYTES = 256;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

// Upper bounds in an export file: a record without its free text, and one escaped code unit.
const MAX_BYTES_PER_RECORD = 1000;
const MAX_BYTES_PER_CODE_UNIT = 6;

function countRecords({
  cables,
  connectors,
  devices,
  locations,
}: CatalogueRecords): Record<string, number> {
  return {
    cables: cables.length,
    "custom connectors": connectors.length,
    devices: devices.length,
    ports: sumBy(devices, (device) => device.ports.length),
    locations: locations.length,
  };
}

/** Returns an upper bound of the size of the export file of `records`. */
export function estimateExportBytes(records: CatalogueRecords): number {
  const textLength =
    sumBy(
      records.cables,
      ({ name, colour, purpose, notes, retiredNote }) =>
        name.length + colour.length + purpose.length + notes.length + (retiredNote?.length ?? 0),
    ) + sumBy(records.devices, ({ name, notes }) => name.length + notes.length);
  // The envelope and the settings count as one more record.
  const recordCount = sum(Object.values(countRecords(records))) + 1;
  return recordCount * MAX_BYTES_PER_RECORD + textLength * MAX_BYTES_PER_CODE_UNIT;
}

/** Refuses a write from `previous` to `next` that could make the export impossible to import. */
export function assertWithinLimits(previous: CatalogueRecords, next: CatalogueRecords): void {
  for (const [pluralNoun, count] of Object.entries(countRecords(next))) {
    if (count > MAX_RECORD_COUNT) {
      throw new UserError(`Coilbox holds up to ${formatInteger(MAX_RECORD_COUNT)} ${pluralNoun}.`);
    }
  }
  const byteCount = estimateExportBytes(next);
  if (byteCount > MAX_FILE_BYTES && byteCount > estimateExportBytes(previous)) {
    throw new UserError("Your catalogue is full. Shorten some notes or delete some cables.");
  }
}

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new UserError(`This file is over ${MAX_FILE_MEGABYTES} MB, the most Coilbox can import.`);
  }
}
