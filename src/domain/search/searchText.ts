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
// A comma or a slash between digits is part of a number, and a length may follow a word directly.
const WORD_SEPARATORS = /[\s();-]+|(?<!\d)[,/]|[,/](?!\d)|(?<=[a-z])(?=\d[\d.,]*(?:c?m|ft)\b)/;
// "cat-6" is one word, so that its number cannot match elsewhere.
const HYPHEN_BEFORE_NUMBER = /(?<=[a-z])-(?=\d+(\s|$))/g;
const ARROWS = /[→↔>]/g;
// After a digit, a quote is a unit of length.
const SURROUNDING_PUNCTUATION = /^['"]+|(?<![\d'"])['"]+$|(?<=\w)[.?!:]+$/g;
const OPTIONAL_WORDS = /^((cable|lead|cord)s?|male|[&+])$/;

export function createSearchText(fields: readonly string[]): SearchText {
  const normalized = normalizeSearchText(uniq(fields).join("\n"));
  return { normalized, compact: normalized.replace(GAPS, "") };
}

/** Returns the normalized words of `text`. Each is literal text, never a pattern. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(ARROWS, " to ")
    .replace(HYPHEN_BEFORE_NUMBER, "")
    .split(WORD_SEPARATORS)
    .map((word) => word.slice(0, MAX_WORD_LENGTH).replace(SURROUNDING_PUNCTUATION, ""))
    .filter(Boolean);
}

/** Like `splitWords`, without the words such as "cable" that are optional beside another word. */
export function splitSignificantWords(text: string): string[] {
  const words = splitWords(text);
  const significantWords = words.filter((word) => !OPTIONAL_WORDS.test(word));
  return significantWords.length > 0 ? significantWords : words;
}
