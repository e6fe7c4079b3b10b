import { sumBy } from "es-toolkit";
import type { Cable } from "@/domain/cable/cable";
import type { ConnectorFamily, ConnectorPair } from "@/domain/connector/connector";
import type { ConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { type Device, hasPort } from "@/domain/device/device";
import { getCableEndIndex } from "./cableEndIndex";
import { COMMON_CONNECTOR_PAIRS } from "./commonConnectorPairs";

export interface DeviceLink {
  /** The end in the first device, then the end in the second. */
  pair: ConnectorPair;
  family: ConnectorFamily;
}

export interface CableLink extends DeviceLink {
  cables: readonly Cable[];
}

const FAMILY_ORDER: readonly ConnectorFamily[] = [
  "video",
  "usb",
  "audio",
  "network",
  "power",
  "other",
];

// USB carries anything, so a mixed pair takes the family of its more specific end.
const FAMILY_PRECEDENCE: readonly ConnectorFamily[] = ["video", "audio", "network", "power", "usb"];

function createLink(pair: ConnectorPair, registry: ConnectorRegistry): DeviceLink {
  const families = pair.map((key) => registry.getConnector(key).family);
  return { pair, family: FAMILY_PRECEDENCE.find((family) => families.includes(family)) ?? "other" };
}

/** Lists every pair of one port on each device. A pair that fits both ways round occurs once. */
function listPortPairs(
  first: Device,
  second: Device,
  registry: ConnectorRegistry,
): ConnectorPair[] {
  const isRepeatedInReverse = ([firstEnd, secondEnd]: ConnectorPair): boolean =>
    registry.compareKeys(firstEnd, secondEnd) > 0 &&
    hasPort(first.ports, secondEnd) &&
    hasPort(second.ports, firstEnd);
  return first.ports
    .flatMap((firstPort) =>
      second.ports.map((secondPort): ConnectorPair => [firstPort.connector, secondPort.connector]),
    )
    .filter((pair) => !isRepeatedInReverse(pair));
}

/** Orders by family, with a pair of equal ends ahead of the adapter cables of that family. */
function sortLinks<Link extends DeviceLink>(links: Link[], registry: ConnectorRegistry): Link[] {
  const hasUnequalEnds = ({ pair }: Link): boolean => pair[0] !== pair[1];
  return links.sort(
    (first, second) =>
      FAMILY_ORDER.indexOf(first.family) - FAMILY_ORDER.indexOf(second.family) ||
      Number(hasUnequalEnds(first)) - Number(hasUnequalEnds(second)) ||
      registry.compareKeys(first.pair[0], second.pair[0]) ||
      registry.compareKeys(first.pair[1], second.pair[1]),
  );
}

/** Returns the active cables with one end in `first` and the other in `second`, by pair. */
export function findLinkingCables(
  cables: readonly Cable[],
  first: Device,
  second: Device,
  registry: ConnectorRegistry,
): CableLink[] {
  const index = getCableEndIndex(cables);
  const links = listPortPairs(first, second, registry).flatMap((pair) => {
    const pairCables = index.get(pair[0])?.get(pair[1]);
    return pairCables ? [{ ...createLink(pair, registry), cables: pairCables }] : [];
  });
  return sortLinks(links, registry);
}

export function countLinkingCables(links: readonly CableLink[]): number {
  return sumBy(links, (link) => link.cables.length);
}

function isSafeToSuggest(
  [firstEnd, secondEnd]: ConnectorPair,
  registry: ConnectorRegistry,
): boolean {
  const connector = registry.getConnector(firstEnd);
  // Joining two power inlets can damage equipment, whether the connector is custom or built in.
  if (!connector.builtIn) return firstEnd === secondEnd && connector.family !== "power";
  return COMMON_CONNECTOR_PAIRS.some(
    ([endA, endB]) =>
      (endA === firstEnd && endB === secondEnd) || (endA === secondEnd && endB === firstEnd),
  );
}

/** Returns the kinds of cable that would link the two devices and are safe to suggest. */
export function suggestLinks(
  first: Device,
  second: Device,
  registry: ConnectorRegistry,
): DeviceLink[] {
  const links = listPortPairs(first, second, registry)
    .filter((pair) => isSafeToSuggest(pair, registry))
    .map((pair) => createLink(pair, registry));
  return sortLinks(links, registry);
}
