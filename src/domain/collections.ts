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

/** Splits `items` into consecutive arrays of at most `chunkSize` items. */
export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

/** Returns a copy of `sortedItems` with `item` at the index found by binary search. */
export function insertSorted<Item>(
  sortedItems: readonly Item[],
  item: Item,
  compare: Comparator<Item>,
): Item[] {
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
  const result = sortedItems.slice();
  result.splice(lowIndex, 0, item);
  return result;
}

/** Removes `item` from `items` if it is present, and appends it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function sumValues<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
