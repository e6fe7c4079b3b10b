import type { Cable } from "@/domain/cable/cable";
import { compareCablesByNewest } from "@/domain/cable/cableSort";
import { type CustomConnector, compareConnectorsByLabel } from "@/domain/connector/connector";
import type { Device } from "@/domain/device/device";
import type { Location } from "@/domain/location/location";
import { type Catalogue, pruneSavedFilters } from "./catalogue";
import { type Comparator, findInsertionIndex } from "./collections";
import { compareRecordsByName } from "./record";
import type { Settings } from "./settings";

/** A key occurs at most once in the two lists. */
export interface TableChanges<Item> {
  /** Each is inserted, or replaces the record with its key. */
  saved?: readonly Item[];
  deletedKeys?: readonly string[];
}

/**
 * One atomic write. A device includes its ports. Deleting a location clears `locationId` of its
 * cables and `parentId` of its containers.
 */
export interface CatalogueChanges {
  cables?: TableChanges<Cable>;
  connectors?: TableChanges<CustomConnector>;
  devices?: TableChanges<Device>;
  locations?: TableChanges<Location>;
  settings?: Partial<Settings>;
}

function getRecordKey(record: { id: string } | { key: string }): string {
  return "id" in record ? record.id : record.key;
}

/** Preserves the order of `compare`, and the identity of `records` when nothing changes. */
function applyTableChanges<Item extends { id: string } | { key: string }>(
  records: readonly Item[],
  compare: Comparator<Item>,
  { saved = [], deletedKeys = [] }: TableChanges<Item> = {},
): readonly Item[] {
  const changedKeys = new Set([...saved.map(getRecordKey), ...deletedKeys]);
  if (changedKeys.size === 0) return records;
  const result = records.filter((record) => !changedKeys.has(getRecordKey(record)));
  for (const record of saved) result.splice(findInsertionIndex(result, record, compare), 0, record);
  return result;
}

function clearLocationReferences(catalogue: Catalogue, locationId: string): Catalogue {
  return {
    ...catalogue,
    cables: catalogue.cables.map((cable) =>
      cable.locationId === locationId ? { ...cable, locationId: null } : cable,
    ),
    locations: catalogue.locations.map((location) =>
      location.parentId === locationId ? { ...location, parentId: null } : location,
    ),
  };
}

/** Returns the catalogue that storage holds once it has committed `changes`. */
export function applyCatalogueChanges(catalogue: Catalogue, changes: CatalogueChanges): Catalogue {
  const changedCatalogue: Catalogue = {
    cables: applyTableChanges(catalogue.cables, compareCablesByNewest, changes.cables),
    connectors: applyTableChanges(
      catalogue.connectors,
      compareConnectorsByLabel,
      changes.connectors,
    ),
    devices: applyTableChanges(catalogue.devices, compareRecordsByName, changes.devices),
    locations: applyTableChanges(catalogue.locations, compareRecordsByName, changes.locations),
    settings: { ...catalogue.settings, ...changes.settings },
  };
  const deletedLocationIds = changes.locations?.deletedKeys ?? [];
  return pruneSavedFilters(deletedLocationIds.reduce(clearLocationReferences, changedCatalogue));
}
