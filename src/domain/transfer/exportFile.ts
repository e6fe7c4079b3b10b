import type { Cable } from "@/domain/cable/cable";
import { sortCables } from "@/domain/cable/cableSort";
import type { Catalogue, CatalogueRecords } from "@/domain/catalogue";
import type { CustomConnector } from "@/domain/connector/connector";
import type { DeviceRecord, Port } from "@/domain/device/device";
import type { Location } from "@/domain/location/location";
import { EXPORT_FORMAT_VERSION } from "./exportUpgrades";

export const EXPORT_FORMAT = "coilbox-catalogue";
export interface ExportRecords {
  cables: readonly Cable[];
  connectors: readonly CustomConnector[];
  devices: readonly DeviceRecord[];
  ports: readonly Port[];
  locations: readonly Location[];
}
export type ExportTable = keyof ExportRecords;

export interface ExportFile {
  name: string;
  content: string;
}

function getExportRecords(catalogue: CatalogueRecords): ExportRecords {
  return {
    cables: sortCables(catalogue.cables, "name"),
    connectors: catalogue.connectors,
    devices: catalogue.devices.map(({ ports: _ports, ...record }) => record),
    ports: catalogue.devices.flatMap((device) => device.ports),
    locations: catalogue.locations,
  };
}

function formatLocalDate(time: Date): string {
  return [time.getFullYear(), time.getMonth() + 1, time.getDate()]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
}

export function createExportFile(catalogue: Catalogue, time: Date): ExportFile {
  const document = {
    format: EXPORT_FORMAT,
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: time.toISOString(),
    ...getExportRecords(catalogue),
    settings: catalogue.settings,
  };
  return {
    name: `coilbox-${formatLocalDate(time)}.json`,
    content: `${JSON.stringify(document, null, 2)}\n`,
  };
}
