import { sumBy } from "es-toolkit";
import { type Cable, hasConnector, isActiveCable } from "@/domain/cable/cable";
import type { ConnectorKey } from "@/domain/connector/connector";
import type { ConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { countPorts, type Device, type Port } from "@/domain/device/device";
import { getCableEndIndex } from "./cableEndIndex";

export interface PortMatch {
  port: Port;
  /** The fitting cables, grouped by the end that is not in the port. */
  groups: { otherEnd: ConnectorKey; cables: readonly Cable[] }[];
  cableCount: number;
  hasOnlyFaultyCables: boolean;
}

export interface DeviceMatch {
  device: Device;
  /** The connectors of the device's ports that the cable fits. */
  connectors: ConnectorKey[];
}

/** Returns the active cables that fit each port of `device`. */
export function findCompatibleCables(
  cables: readonly Cable[],
  device: Device,
  registry: ConnectorRegistry,
): PortMatch[] {
  const index = getCableEndIndex(cables);
  return device.ports.map((port) => {
    const groups = Array.from(index.get(port.connector) ?? [], ([otherEnd, groupCables]) => ({
      otherEnd,
      cables: groupCables,
    })).sort((first, second) => registry.compareKeys(first.otherEnd, second.otherEnd));
    const cableCount = sumBy(groups, (group) => group.cables.length);
    const hasOnlyFaultyCables =
      cableCount > 0 &&
      groups.every((group) => group.cables.every((cable) => cable.condition === "faulty"));
    return { port, groups, cableCount, hasOnlyFaultyCables };
  });
}

export function countPortsWithoutCable(cables: readonly Cable[], device: Device): number {
  const index = getCableEndIndex(cables);
  return countPorts(device.ports.filter((port) => !index.has(port.connector)));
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

/** Returns the ends of `cable` that could be in a port but occur in none of `matches`. */
export function findUnmatchedEnds(
  cable: Cable,
  matches: readonly DeviceMatch[],
  registry: ConnectorRegistry,
): ConnectorKey[] {
  return [...new Set([cable.endA, cable.endB])].filter(
    (end) =>
      registry.getConnector(end).isPortType &&
      !matches.some((match) => match.connectors.includes(end)),
  );
}

/** One key covers DC barrel plugs of every size and voltage, so a match needs a warning. */
export function needsPowerCheck(connectors: readonly ConnectorKey[]): boolean {
  return connectors.includes("dc-barrel");
}
