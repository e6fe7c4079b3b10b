import { uniq } from "es-toolkit";
import { createSearchText, splitWords } from "./searchText";
import { createWordMatcher } from "./textMatchers";

/** Returns the `items` whose fields contain every word of `query`. For short lists. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getFields: (item: Item) => readonly string[],
): readonly Item[] {
  const matchers = uniq(splitWords(query)).map(createWordMatcher);
  if (matchers.length === 0) return items;
  return items.filter((item) => {
    const text = createSearchText(getFields(item));
    return matchers.every((matches) => matches(text));
  });
}
