import { type Cable, isActiveCable } from "@/domain/cable/cable";
import { memoizeByReference } from "@/domain/collections";
import type { ConnectorKey } from "@/domain/connector/connector";

/**
 * Active cables by one end and then by the other. Both orders of a pair lead to the same array,
 * which holds favourites first and faulty cables last, each in the order of the input.
 */
export type CableEndIndex = ReadonlyMap<ConnectorKey, ReadonlyMap<ConnectorKey, readonly Cable[]>>;

function orderByPreference(cables: readonly Cable[]): Cable[] {
  const nonFaultyCables = cables.filter((cable) => cable.condition !== "faulty");
  const faultyCables = cables.filter((cable) => cable.condition === "faulty");
  const moveFavouritesFirst = (group: Cable[]): Cable[] =>
    group.filter((cable) => cable.favourite).concat(group.filter((cable) => !cable.favourite));
  return moveFavouritesFirst(nonFaultyCables).concat(moveFavouritesFirst(faultyCables));
}

export const getCableEndIndex = memoizeByReference((cables: readonly Cable[]): CableEndIndex => {
  const index = new Map<ConnectorKey, Map<ConnectorKey, Cable[]>>();
  const setGroup = (end: ConnectorKey, otherEnd: ConnectorKey, group: Cable[]): void => {
    index.set(end, (index.get(end) ?? new Map<ConnectorKey, Cable[]>()).set(otherEnd, group));
  };

  for (const cable of orderByPreference(cables.filter(isActiveCable))) {
    const group = index.get(cable.endA)?.get(cable.endB);
    if (group) {
      group.push(cable);
    } else {
      const newGroup = [cable];
      setGroup(cable.endA, cable.endB, newGroup);
      setGroup(cable.endB, cable.endA, newGroup);
    }
  }
  return index;
});
