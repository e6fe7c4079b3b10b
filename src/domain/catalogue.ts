import type { Cable } from "@/domain/cable/cable";
import { pruneFilters } from "@/domain/cable/cableFilters";
import {
  type ConnectorKey,
  type CustomConnector,
  compareConnectorsByLabel,
} from "@/domain/connector/connector";
import { getConnectorRegistry } from "@/domain/connector/connectorRegistry";
import type { Device } from "@/domain/device/device";
import type { UnitSystem } from "@/domain/length/length";
import type { Location } from "@/domain/location/location";
import { insertSorted } from "./collections";
import { compareRecordsByName, type NamedRecord } from "./record";
import { resolveSettings, type Settings, type StoredSettings } from "./settings";

export interface CatalogueRecords {
  cables: readonly Cable[];
  connectors: readonly CustomConnector[];
  devices: readonly Device[];
  locations: readonly Location[];
}

/** Everything in storage, in no particular order. */
export interface CatalogueSnapshot extends CatalogueRecords {
  settings: StoredSettings;
}

/**
 * The immutable in-memory catalogue. Every array is in name order: collation is slow, so it runs
 * once on load, and all later sorting and grouping inherits that order for its ties.
 */
export interface Catalogue extends CatalogueRecords {
  settings: Settings;
}

export const EMPTY_SNAPSHOT: CatalogueSnapshot = {
  cables: [],
  connectors: [],
  devices: [],
  locations: [],
  settings: {},
};

function pruneSavedFilters(catalogue: Catalogue): Catalogue {
  const { settings, locations, connectors } = catalogue;
  const listFilters = pruneFilters(
    settings.listFilters,
    locations,
    getConnectorRegistry(connectors),
  );
  return { ...catalogue, settings: { ...settings, listFilters } };
}

export function createCatalogue(snapshot: CatalogueSnapshot, defaultUnit: UnitSystem): Catalogue {
  return pruneSavedFilters({
    cables: snapshot.cables.slice().sort(compareRecordsByName),
    connectors: snapshot.connectors.slice().sort(compareConnectorsByLabel),
    devices: snapshot.devices.slice().sort(compareRecordsByName),
    locations: snapshot.locations.slice().sort(compareRecordsByName),
    settings: resolveSettings(snapshot.settings, defaultUnit),
  });
}

export function isCatalogueEmpty({
  cables,
  connectors,
  devices,
  locations,
}: CatalogueRecords): boolean {
  return [cables, connectors, devices, locations].every((records) => records.length === 0);
}

export function removeRecord<Item extends NamedRecord>(
  records: readonly Item[],
  id: string,
): Item[] {
  return records.filter((record) => record.id !== id);
}

/** Adds `record` or replaces the one with its id, preserving name order. */
export function upsertRecord<Item extends NamedRecord>(
  records: readonly Item[],
  record: Item,
): Item[] {
  return insertSorted(removeRecord(records, record.id), record, compareRecordsByName);
}

/** Removes a location. Its cables become unassigned and its containers lose their parent. */
export function removeLocation(catalogue: Catalogue, id: string): Catalogue {
  return pruneSavedFilters({
    ...catalogue,
    cables: catalogue.cables.map((cable) =>
      cable.locationId === id ? { ...cable, locationId: null } : cable,
    ),
    locations: removeRecord(catalogue.locations, id).map((location) =>
      location.parentId === id ? { ...location, parentId: null } : location,
    ),
  });
}

export function removeConnector(catalogue: Catalogue, key: ConnectorKey): Catalogue {
  const connectors = catalogue.connectors.filter((connector) => connector.key !== key);
  return pruneSavedFilters({ ...catalogue, connectors });
}
