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

const MAX_ENDS_PER_SIDE = 100;

function matchRule(
  rule: ConnectionRule,
  ruleIndex: number,
  [source, target]: DevicePair,
  [sourceEnd, targetEnd]: ConnectorPair,
): RuleMatch | undefined {
  const sourceIndex = rule.source.ends.indexOf(sourceEnd);
  const targetIndex = rule.target.ends.indexOf(targetEnd);
  if (sourceIndex < 0 || targetIndex < 0) return undefined;
  if (!rule.source.kinds.includes(source.kind) || !rule.target.kinds.includes(target.kind))
    return undefined;
  if (rule.unlessSourceHasPort && hasPort(source.ports, rule.unlessSourceHasPort)) return undefined;
  if (rule.onlyIfTargetHasPort && !hasPort(target.ports, rule.onlyIfTargetHasPort))
    return undefined;

  const rank = (ruleIndex * MAX_ENDS_PER_SIDE + sourceIndex) * MAX_ENDS_PER_SIDE + targetIndex;
  return { rule, sourceEnd, targetEnd, rank };
}

/** Returns the matches, best first, for `firstEnd` in `first` and `secondEnd` in `second`. */
export function findRuleMatches(
  [first, second]: DevicePair,
  [firstEnd, secondEnd]: ConnectorPair,
): RuleMatch[] {
  return CONNECTION_RULES.flatMap((rule, ruleIndex) => [
    matchRule(rule, ruleIndex, [first, second], [firstEnd, secondEnd]),
    matchRule(rule, ruleIndex, [second, first], [secondEnd, firstEnd]),
  ])
    .filter((match) => match !== undefined)
    .sort((firstMatch, secondMatch) => firstMatch.rank - secondMatch.rank);
}

/** Returns the rules that lead from `sourceEnd` to `targetEnd`, whatever the devices. */
export function findRulesForEnds(
  sourceEnd: ConnectorKey,
  targetEnd: ConnectorKey,
): ConnectionRule[] {
  return CONNECTION_RULES.filter(
    ({ source, target }) => source.ends.includes(sourceEnd) && target.ends.includes(targetEnd),
  );
}
