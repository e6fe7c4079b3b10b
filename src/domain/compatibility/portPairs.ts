import { sortBy, uniqBy } from "es-toolkit";
import type { ConnectorPair } from "@/domain/connector/connector";
import type { ConnectorRegistry } from "@/domain/connector/connectorRegistry";
import type { Purpose } from "./connectionRules";
import { type DevicePair, findMatchesForEnds, findRuleMatches } from "./ruleMatching";

/** A kind of cable that would have one end in each of two devices. */
export interface PortPair {
  /** The end in the first device, then the end in the second. */
  pair: ConnectorPair;
  /** Undefined when such a cable fits but is unlikely to do anything. */
  purpose: Purpose | undefined;
  isSuggested: boolean;
}

function classifyUnmatchedPair(pair: ConnectorPair, registry: ConnectorRegistry): PortPair {
  const [firstEnd, secondEnd] = pair;
  const isKnownPair =
    findMatchesForEnds(firstEnd, secondEnd).length > 0 ||
    findMatchesForEnds(secondEnd, firstEnd).length > 0 ||
    pair.every((end) => end === "usb-a") ||
    pair.every((end) => registry.getConnector(end).family === "power");
  if (isKnownPair) return { pair, purpose: undefined, isSuggested: false };

  const isSharedCustomConnector =
    firstEnd === secondEnd && !registry.getConnector(firstEnd).builtIn;
  return { pair, purpose: "other", isSuggested: isSharedCustomConnector };
}

/** Lists every pair of ports in rule order. A pair that fits both ways round occurs once. */
export function listPortPairs(devices: DevicePair, registry: ConnectorRegistry): PortPair[] {
  const [first, second] = devices;
  const candidates = first.ports.flatMap((firstPort) =>
    second.ports.map((secondPort) => {
      const pair: ConnectorPair = [firstPort.connector, secondPort.connector];
      return { pair, match: findRuleMatches(devices, pair)[0] };
    }),
  );
  const rankedCandidates = sortBy(candidates, [({ match }) => match?.rank ?? Number.MAX_VALUE]);

  return uniqBy(rankedCandidates, ({ pair }) => [...pair].sort().join(" ")).map(
    ({ pair, match }) =>
      match
        ? { pair, purpose: match.rule.purpose, isSuggested: match.rule.isSuggested }
        : classifyUnmatchedPair(pair, registry),
  );
}
