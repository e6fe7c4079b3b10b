import type { ConnectorKey, ConnectorPair } from "@/domain/connector/connector";
import type { ConnectorRegistry } from "@/domain/connector/connectorRegistry";

/** "damage": the cable joins two supplies. "power": its voltage or polarity can be wrong. */
export type PairWarning = "damage" | "power";

/** One key covers DC barrel plugs of every size and voltage, so a match needs a warning. */
export function needsPowerCheck(connectors: readonly ConnectorKey[]): boolean {
  return connectors.includes("dc-barrel");
}

/** Returns the warning for a cable with the ends `pair` between two devices, if it needs one. */
export function getPairWarning(
  pair: ConnectorPair,
  registry: ConnectorRegistry,
): PairWarning | undefined {
  if (needsPowerCheck(pair)) return "power";
  const [firstEnd, secondEnd] = pair;
  const isSupply = firstEnd === "usb-a" || registry.getConnector(firstEnd).family === "power";
  return firstEnd === secondEnd && isSupply ? "damage" : undefined;
}
