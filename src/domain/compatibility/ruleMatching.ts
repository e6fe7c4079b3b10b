import { groupItems } from "@/domain/collections";
import type { ConnectorKey, ConnectorPair } from "@/domain/connector/connector";
import { type Device, hasPort } from "@/domain/device/device";
import { CONNECTION_RULES, type ConnectionRule } from "./connectionRules";

export type DevicePair = readonly [Device, Device];

export interface RuleMatch {
  rule: ConnectionRule;
  sourceEnd: ConnectorKey;
  targetEnd: ConnectorKey;
  /** Orders matches by rule, and then by the order of the rule's ends. */
  rank: number;
}

const MATCHES_BY_ENDS = groupItems(
  CONNECTION_RULES.flatMap((rule) =>
    rule.source.ends.flatMap((sourceEnd) =>
      rule.target.ends.map((targetEnd) => ({ rule, sourceEnd, targetEnd })),
    ),
  ).map((match, rank): RuleMatch => ({ ...match, rank })),
  ({ sourceEnd, targetEnd }) => `${sourceEnd} ${targetEnd}`,
);

/** Returns the matches that lead from `sourceEnd` to `targetEnd`, whatever the devices. */
export function findMatchesForEnds(
  sourceEnd: ConnectorKey,
  targetEnd: ConnectorKey,
): readonly RuleMatch[] {
  return MATCHES_BY_ENDS.get(`${sourceEnd} ${targetEnd}`) ?? [];
}

function appliesToDevices(rule: ConnectionRule, source: Device, target: Device): boolean {
  const { unlessSourceHasPort, onlyIfTargetHasPort } = rule;
  return (
    rule.source.kinds.includes(source.kind) &&
    rule.target.kinds.includes(target.kind) &&
    !(unlessSourceHasPort && hasPort(source.ports, unlessSourceHasPort)) &&
    (!onlyIfTargetHasPort || hasPort(target.ports, onlyIfTargetHasPort))
  );
}

/** Returns the matches, best first, for `firstEnd` in `first` and `secondEnd` in `second`. */
export function findRuleMatches(
  [first, second]: DevicePair,
  [firstEnd, secondEnd]: ConnectorPair,
): RuleMatch[] {
  return [
    ...findMatchesForEnds(firstEnd, secondEnd).filter(({ rule }) =>
      appliesToDevices(rule, first, second),
    ),
    ...findMatchesForEnds(secondEnd, firstEnd).filter(({ rule }) =>
      appliesToDevices(rule, second, first),
    ),
  ].sort((firstMatch, secondMatch) => firstMatch.rank - secondMatch.rank);
}
