export type Comparator<Item> = (first: Item, second: Item) => number;

/** Caches `compute` per argument identity. The argument must be immutable. */
export function memoizeByReference<Argument extends object, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>();
  return (argument) => {
    let result = cache.get(argument);
    if (result === undefined) {
      result = compute(argument);
      cache.set(argument, result);
    }
    return result;
  };
}

/** Groups `items` by `getKey`, preserving their order. Hermes has no built-in equivalent. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns the index at which `item` belongs in `sortedItems`, by binary search. */
export function findInsertionIndex<Item>(
  sortedItems: readonly Item[],
  item: Item,
  compare: Comparator<Item>,
): number {
  let lowIndex = 0;
  let highIndex = sortedItems.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compare(sortedItems[middleIndex] as Item, item) <= 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}
