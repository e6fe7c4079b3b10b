import { isEqual } from "es-toolkit";
import type { Cable } from "@/domain/cable/cable";
import { pruneFilters } from "@/domain/cable/cableFilters";
import { compareCablesByNewest } from "@/domain/cable/cableSort";
import { type CustomConnector, compareConnectorsByLabel } from "@/domain/connector/connector";
import { getConnectorRegistry } from "@/domain/connector/connectorRegistry";
import type { Device } from "@/domain/device/device";
import type { UnitSystem } from "@/domain/length/length";
import type { Location } from "@/domain/location/location";
import { compareRecordsByName } from "./record";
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

/** The immutable in-memory catalogue: cables newest first, and all other records in name order. */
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

/** Drops the saved filters that refer to a missing record. */
export function pruneSavedFilters(catalogue: Catalogue): Catalogue {
  const { settings, locations, connectors } = catalogue;
  const listFilters = pruneFilters(
    settings.listFilters,
    locations,
    getConnectorRegistry(connectors),
  );
  if (isEqual(listFilters, settings.listFilters)) return catalogue;
  return { ...catalogue, settings: { ...settings, listFilters } };
}

export function createCatalogue(
  snapshot: CatalogueSnapshot,
  defaultUnitSystem: UnitSystem,
): Catalogue {
  return pruneSavedFilters({
    cables: snapshot.cables.slice().sort(compareCablesByNewest),
    connectors: snapshot.connectors.slice().sort(compareConnectorsByLabel),
    devices: snapshot.devices.slice().sort(compareRecordsByName),
    locations: snapshot.locations.slice().sort(compareRecordsByName),
    settings: resolveSettings(snapshot.settings, defaultUnitSystem),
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
