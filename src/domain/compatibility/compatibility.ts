import { uniq } from "es-toolkit";
import { type Cable, hasConnector, isActiveCable } from "@/domain/cable/cable";
import type { CatalogueRecords } from "@/domain/catalogue";
import type { ConnectorKey } from "@/domain/connector/connector";
import type { ConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { countPorts, type Device, type Port } from "@/domain/device/device";
import { getCableEndIndex } from "./cableEndIndex";
import { countWorkingCables, type FitGroup } from "./fitRows";

/** A working cable, only faulty cables, or no cable. */
export type PortStatus = "working" | "faulty" | "none";

export interface PortMatch {
  port: Port;
  status: PortStatus;
  /** The pair of each group is the port's connector, then the other end. */
  groups: FitGroup[];
}

export interface DeviceMatch {
  device: Device;
  /** The connectors of the device's ports that the cable fits. */
  connectors: ConnectorKey[];
}

export function getPortStatus(cables: readonly Cable[], connector: ConnectorKey): PortStatus {
  const groups = getCableEndIndex(cables).get(connector);
  if (!groups) return "none";
  return countWorkingCables([...groups.values()]) > 0 ? "working" : "faulty";
}

/** Returns the active cables that fit each port of `device`. */
export function findCompatibleCables(
  cables: readonly Cable[],
  device: Device,
  registry: ConnectorRegistry,
): PortMatch[] {
  const index = getCableEndIndex(cables);

  return device.ports.map((port) => {
    const groups = [...(index.get(port.connector) ?? [])]
      .sort(([firstEnd], [secondEnd]) => registry.compareKeys(firstEnd, secondEnd))
      .map(
        ([otherEnd, pairCables]): FitGroup => ({ pair: [port.connector, otherEnd], ...pairCables }),
      );
    return { port, status: getPortStatus(cables, port.connector), groups };
  });
}

export function countPortsWithStatus(
  cables: readonly Cable[],
  device: Device,
  status: PortStatus,
): number {
  return countPorts(
    device.ports.filter((port) => getPortStatus(cables, port.connector) === status),
  );
}

/** Returns the devices with a port that `cable` fits. A retired cable fits none. */
export function findCompatibleDevices(cable: Cable, devices: readonly Device[]): DeviceMatch[] {
  if (!isActiveCable(cable)) return [];
  return devices
    .map((device) => ({
      device,
      connectors: device.ports
        .map((port) => port.connector)
        .filter((connector) => hasConnector(cable, connector)),
    }))
    .filter((match) => match.connectors.length > 0);
}

/** Returns the port-type `ends` that fit neither a device nor the socket of an active adapter. */
export function findUnmatchedEnds(
  ends: readonly ConnectorKey[],
  { cables, devices }: Pick<CatalogueRecords, "cables" | "devices">,
  registry: ConnectorRegistry,
): ConnectorKey[] {
  const matchedEnds = new Set([
    ...devices.flatMap((device) => device.ports.map((port) => port.connector)),
    ...[...getCableEndIndex(cables).keys()].map((end) => registry.getConnector(end).accepts),
  ]);
  return uniq(ends).filter((end) => registry.getConnector(end).isPortType && !matchedEnds.has(end));
}
