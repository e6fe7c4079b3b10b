import { escapeRegExp, uniq } from "es-toolkit";
import { GAP, type SearchText } from "./searchText";

export type TextMatcher = (text: SearchText) => boolean;

// The letters of the scripts that put spaces between words.
const LETTER = "[a-z\\u00c0-\\u1fff]";

const SPELLING_VARIANTS = [
  ["grey", "gray"],
  ["adapter", "adaptor"],
  [",", "."],
] as const;

function listSpellings(word: string): string[] {
  return uniq([
    word,
    ...SPELLING_VARIANTS.flatMap(([first, second]) => [
      word.replace(first, second),
      word.replace(second, first),
    ]),
  ]);
}

/** Returns what `word` would be in the singular, if it can be an English plural. */
export function listSingulars(word: string): string[] {
  if (!/^.+[^s]s$/.test(word)) return [];
  return uniq([
    word.slice(0, -1),
    word.replace(/(s|x|ch|sh)es$/, "$1").replace(/(..)ies$/, "$1y"),
  ]).filter((singular) => singular !== word);
}

function joinCharacters(word: string, separatorPattern: string): string {
  return word.split("").map(escapeRegExp).join(separatorPattern);
}

/** A word also starts where a number meets a letter, but never inside a decimal number. */
function getStartPattern(word: string): string {
  if (/^\d/.test(word)) return "(?<!\\d[.,]?)";
  return new RegExp(`^${LETTER}`).test(word) ? `(?<!${LETTER})` : "";
}

function getEndPattern(word: string): string {
  if (/\d$/.test(word)) return "(?!\\d)";
  return new RegExp(`${LETTER}$`).test(word) ? `s?(?!${LETTER})` : "";
}

function getPrefixPattern(word: string): string {
  return getStartPattern(word) + joinCharacters(word, `${GAP}*`);
}

function getWholeWordsPattern(word: string): string {
  return getPrefixPattern(word) + getEndPattern(word);
}

/** Returns the text that `compact` contains whenever it matches `word` in any form. */
export function getStem(word: string): string {
  const forms = listForms(word);
  let stem = word;
  while (!forms.every((form) => form.startsWith(stem))) stem = stem.slice(0, -1);
  return stem;
}

/** One substring test rejects most texts, at a fraction of the cost of the patterns. */
function createMatcher(word: string, patterns: readonly string[]): TextMatcher {
  const stem = getStem(word);
  const expression = new RegExp(patterns.join("|"));
  return (text) => text.compact.includes(stem) && expression.test(text.normalized);
}

function listForms(word: string): string[] {
  return listSpellings(word).flatMap((spelling) => [spelling, ...listSingulars(spelling)]);
}

/** Matches whole words that spell `phrase`, however they are spaced or hyphenated. */
export function createPhraseMatcher(phrase: string): TextMatcher {
  return createMatcher(phrase, listSpellings(phrase).map(getWholeWordsPattern));
}

/** Matches text in which `word` starts at the start of a word. */
export function createPrefixMatcher(word: string): TextMatcher {
  const spellings = listSpellings(word);
  const singulars = spellings.flatMap(listSingulars);
  return createMatcher(word, [
    ...spellings.map(getPrefixPattern),
    ...singulars.map(getWholeWordsPattern),
  ]);
}

/** Matches `word` inside one word, which may be hyphenated, or as a phrase. */
export function createWordMatcher(word: string): TextMatcher {
  const insidePatterns = listSpellings(word).map((spelling) => joinCharacters(spelling, "-*"));
  const matchesVariant = createMatcher(word, [
    ...insidePatterns,
    ...listForms(word).map(getWholeWordsPattern),
  ]);
  return (text) => text.normalized.includes(word) || matchesVariant(text);
}
