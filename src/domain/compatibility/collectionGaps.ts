import { difference, sumBy } from "es-toolkit";
import type { CatalogueRecords } from "@/domain/catalogue";
import { groupItems } from "@/domain/collections";
import type { ConnectorKey } from "@/domain/connector/connector";
import type { ConnectorRegistry } from "@/domain/connector/connectorRegistry";
import type { Device } from "@/domain/device/device";
import { getCableEndIndex } from "./cableEndIndex";
import { findUnmatchedEnds, getPortStatus } from "./compatibility";

const MIN_DEVICE_COUNT = 3;
// These also go into chargers and power supplies, which people seldom record as devices.
const SUPPLY_ENDS = ["usb-a", "usb-c", "iec-c13", "iec-c7", "iec-c5"];

type Collection = Pick<CatalogueRecords, "cables" | "devices">;

export interface UnusedEnd {
  connector: ConnectorKey;
  cableCount: number;
}

export interface UncoveredPort {
  connector: ConnectorKey;
  devices: Device[];
}

/** Returns the ends of active cables that fit nothing, the most numerous first. */
export function findUnusedEnds(collection: Collection, registry: ConnectorRegistry): UnusedEnd[] {
  // With fewer devices, most ends would fit nothing only because the list is incomplete.
  if (collection.devices.filter((device) => device.ports.length > 0).length < MIN_DEVICE_COUNT)
    return [];
  const index = getCableEndIndex(collection.cables);

  return findUnmatchedEnds(difference([...index.keys()], SUPPLY_ENDS), collection, registry)
    .map((connector) => {
      const groups = [...(index.get(connector)?.values() ?? [])];
      return {
        connector,
        cableCount: sumBy(groups, ({ working, faulty }) => working.length + faulty.length),
      };
    })
    .sort(
      (first, second) =>
        second.cableCount - first.cableCount ||
        registry.compareKeys(first.connector, second.connector),
    );
}

/** Returns the ports that no working cable fits, those on the most devices first. */
export function findUncoveredPorts(
  { cables, devices }: Collection,
  registry: ConnectorRegistry,
): UncoveredPort[] {
  const entries = devices.flatMap((device) =>
    device.ports.map(({ connector }) => ({ connector, device })),
  );

  return [...groupItems(entries, (entry) => entry.connector)]
    .filter(([connector]) => getPortStatus(cables, connector) !== "working")
    .map(([connector, group]) => ({ connector, devices: group.map((entry) => entry.device) }))
    .sort(
      (first, second) =>
        second.devices.length - first.devices.length ||
        registry.compareKeys(first.connector, second.connector),
    );
}
