import { sortBy, uniqBy } from "es-toolkit";
import type { Cable } from "@/domain/cable/cable";
import type { ConnectorKey } from "@/domain/connector/connector";
import type { ConnectorRegistry } from "@/domain/connector/connectorRegistry";
import type { Device } from "@/domain/device/device";
import type { CableEndIndex, PairCables } from "./cableEndIndex";
import { CONNECTION_RULES, type Purpose } from "./connectionRules";
import { getPairWarning } from "./pairWarnings";
import {
  type DevicePair,
  findMatchesForEnds,
  findRuleMatches,
  type RuleMatch,
} from "./ruleMatching";

/** `adapter` plugs into `adapterDevice`, and `cable` runs from its socket to `cableDevice`. */
export interface AdapterRoute {
  purpose: Purpose;
  adapter: Cable;
  cable: Cable;
  adapterDevice: Device;
  cableDevice: Device;
}

interface RankedRoute extends AdapterRoute {
  rank: number;
}

function getPreferredCable(cables: PairCables | undefined): Cable | undefined {
  return cables?.working.find((cable) => cable.favourite) ?? cables?.working[0];
}

function carriesPicture(fromEnd: ConnectorKey, toEnd: ConnectorKey): boolean {
  return (
    fromEnd === toEnd ||
    findMatchesForEnds(fromEnd, toEnd).some(({ rule }) => rule.purpose === "picture")
  );
}

/** Reports whether the purpose of `match` survives passing through the connector `middleEnd`. */
function canPassThrough(
  { rule, sourceEnd, targetEnd }: RuleMatch,
  middleEnd: ConnectorKey,
): boolean {
  // Picture converters work in one direction only.
  if (rule.purpose === "picture")
    return carriesPicture(sourceEnd, middleEnd) && carriesPicture(middleEnd, targetEnd);
  return CONNECTION_RULES.some(
    ({ purpose, source, target }) =>
      purpose === rule.purpose &&
      (source.ends.includes(middleEnd) || target.ends.includes(middleEnd)),
  );
}

/** Returns the routes whose adapter is in the first of `devices`. */
function findRoutesFrom(
  index: CableEndIndex,
  devices: DevicePair,
  registry: ConnectorRegistry,
): RankedRoute[] {
  const [adapterDevice, cableDevice] = devices;
  const routes: RankedRoute[] = [];

  for (const { connector: adapterPlug } of adapterDevice.ports) {
    for (const [socket, adapters] of index.get(adapterPlug) ?? []) {
      const middleEnd = registry.getConnector(socket).accepts;
      const adapter = middleEnd && getPreferredCable(adapters);
      if (!middleEnd || !adapter) continue;

      for (const { connector: cablePlug } of cableDevice.ports) {
        const cable = getPreferredCable(index.get(middleEnd)?.get(cablePlug));
        if (!cable || getPairWarning([middleEnd, cablePlug], registry) === "damage") continue;
        const match = findRuleMatches(devices, [adapterPlug, cablePlug]).find((candidate) =>
          canPassThrough(candidate, middleEnd),
        );
        if (match)
          routes.push({
            purpose: match.rule.purpose,
            rank: match.rank,
            adapter,
            cable,
            adapterDevice,
            cableDevice,
          });
      }
    }
  }
  return routes;
}

/** Returns one route of working cables for each combination of connectors, the best first. */
export function findAdapterRoutes(
  index: CableEndIndex,
  [first, second]: DevicePair,
  registry: ConnectorRegistry,
): AdapterRoute[] {
  const routes = [
    ...findRoutesFrom(index, [first, second], registry),
    ...findRoutesFrom(index, [second, first], registry),
  ];
  return uniqBy(sortBy(routes, ["rank"]), ({ adapter, cable }) => `${adapter.id} ${cable.id}`);
}
