const NON_ASCII = /[^\0-\x7f]/;
const SINGLE_QUOTES = /[`´‘’‚‛′‹›ʻʼ׳]/g;
const DOUBLE_QUOTES = /[“”„‟″«»״「」『』]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

// The accents of Latin, Greek and Cyrillic, and the optional points of Hebrew and Arabic. Marks
// that spell a different word, such as Indic and Thai vowel signs, stay significant.
const ACCENTS = /[\u0300-\u036f\u1dc0-\u1dff\u0591-\u05bd\u05bf-\u05c2\u064b-\u065f\u0670]/g;
const FORMATTING_CHARACTERS = /[\u00ad\u0640\u200b-\u200f\u2060]|\ufe0e|\ufe0f/g;

// Letters that neither lower-casing nor Unicode decomposition reduces to a base letter.
const LETTER_FOLDS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ς: "σ",
};
const FOLDABLE_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join("")}]`, "g");

const WORD_HYPHENS = /(\S)-+/g;
// Without this, the "c" of "usb c" would be a term of its own and match "Micro-USB".
const SPACED_PLUG_TYPE = /(usb|type) +([abc])\b/g;
const SPACED_MILLIMETRES = /(\d) mm\b/g;

function foldUnicode(text: string): string {
  return text
    .replace(DOUBLE_QUOTES, '"')
    .replace(SINGLE_QUOTES, "'")
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(FORMATTING_CHARACTERS, "")
    .replace(DASHES, "-")
    .replace(FOLDABLE_LETTERS, (letter) => LETTER_FOLDS[letter] ?? letter);
}

/** Removes differences of case, accents, quote style and hyphenation. */
export function normalizeSearchText(text: string): string {
  // `normalize` crosses into Java on Android, and ASCII text does not need it.
  const foldedText = NON_ASCII.test(text)
    ? foldUnicode(text)
    : text.toLowerCase().replaceAll("`", "'");
  return foldedText
    .replace(WORD_HYPHENS, "$1")
    .replace(SPACED_PLUG_TYPE, "$1$2")
    .replace(SPACED_MILLIMETRES, "$1mm");
}

/** Returns the normalized words of `query`. Each is literal text, never a pattern. */
export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Returns the `items` whose `getText` contains every word of `query`. For short lists. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeSearchText(getText(item));
    return terms.every((term) => text.includes(term));
  });
}
