import { uniq } from "es-toolkit";
import { normalizeSearchText } from "./normalization";

/** Text that is ready to be searched. A line break separates its fields. */
export interface SearchText {
  normalized: string;
  /** `normalized` without its gaps. A match in one implies a plain substring of the other. */
  compact: string;
}

const MAX_WORD_LENGTH = 100;
// What may be added or left out between two words.
export const GAP = "[ \\t()-]";
const GAPS = new RegExp(`${GAP}+`, "g");
// A comma between digits is part of a number.
const WORD_SEPARATORS = /[\s();-]+|(?<!\d),|,(?!\d)/;
// After a digit, a quote is a unit of length.
const SURROUNDING_QUOTES = /^['"]+|(?<![\d'"])['"]+$/g;
const OPTIONAL_WORDS = /^((cable|lead|cord)s?|male)$/;

export function createSearchText(fields: readonly string[]): SearchText {
  const normalized = normalizeSearchText(uniq(fields).join("\n"));
  return { normalized, compact: normalized.replace(GAPS, "") };
}

/** Returns the normalized words of `text`. Each is literal text, never a pattern. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .split(WORD_SEPARATORS)
    .map((word) => word.slice(0, MAX_WORD_LENGTH).replace(SURROUNDING_QUOTES, ""))
    .filter(Boolean);
}

/** Like `splitWords`, without the words such as "cable" that are optional beside another word. */
export function splitSignificantWords(text: string): string[] {
  const words = splitWords(text);
  const significantWords = words.filter((word) => !OPTIONAL_WORDS.test(word));
  return significantWords.length > 0 ? significantWords : words;
}
