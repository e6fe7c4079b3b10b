import type { Cable } from "@/domain/cable/cable";
import type { CatalogueRecords } from "@/domain/catalogue";
import type { ConnectorKey } from "./connector";

export interface ConnectorUsage {
  /** Includes retired cables. */
  cableCount: number;
  deviceCount: number;
}

/** Counts the records that refer to each connector. An unused connector has no entry. */
export function countConnectorUsage({
  cables,
  devices,
}: Pick<CatalogueRecords, "cables" | "devices">): Map<ConnectorKey, ConnectorUsage> {
  const usageByKey = new Map<ConnectorKey, ConnectorUsage>();
  const incrementCount = (key: ConnectorKey, counter: keyof ConnectorUsage): void => {
    const usage = usageByKey.get(key) ?? { cableCount: 0, deviceCount: 0 };
    usage[counter]++;
    usageByKey.set(key, usage);
  };
  for (const { endA, endB } of cables) {
    incrementCount(endA, "cableCount");
    if (endB !== endA) incrementCount(endB, "cableCount");
  }
  for (const port of devices.flatMap((device) => device.ports)) {
    incrementCount(port.connector, "deviceCount");
  }
  return usageByKey;
}

/** Returns the connectors of `cables`, which must be in catalogue order, the newest first. */
export function findRecentConnectors(cables: readonly Cable[]): ConnectorKey[] {
  const keys = new Set<ConnectorKey>();
  for (const cable of cables) keys.add(cable.endA).add(cable.endB);
  return [...keys];
}
