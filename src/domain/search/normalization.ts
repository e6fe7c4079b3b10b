const NON_ASCII = /[^\0-\x7f]/;
const SINGLE_QUOTES = /[`´‘’‚‛′‹›ʻʼ׳]/g;
const DOUBLE_QUOTES = /[“”„‟″«»״「」『』]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
// Formatting characters, variation selectors, blank letters and the Arabic stretching stroke.
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}|[\u0640\u2800]/gu;
// The accents of Latin, Greek and Cyrillic, and the optional points of Hebrew and Arabic. Marks
// that spell a different word, such as Indic and Thai vowel signs, stay significant.
const ACCENTS = /[\u0300-\u036f\u1dc0-\u1dff\u0591-\u05bd\u05bf-\u05c2\u064b-\u065f\u0670]/g;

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

/** Removes differences of case, quote style, dash style and invisible characters. */
function normalizeUnicode(text: string): string {
  return text
    .replace(DOUBLE_QUOTES, '"')
    .replace(SINGLE_QUOTES, "'")
    .normalize("NFKD")
    .toLowerCase()
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(DASHES, "-");
}

/** Returns the form in which text is searched, which also has no accents. */
export function normalizeSearchText(text: string): string {
  // `normalize` crosses into Java on Android, and ASCII text does not need it.
  if (!NON_ASCII.test(text)) return text.toLowerCase().replaceAll("`", "'");
  return (
    normalizeUnicode(text)
      .replace(ACCENTS, "")
      .replace(FOLDABLE_LETTERS, (letter) => LETTER_FOLDS[letter] ?? letter)
      // Decomposed, a Hangul syllable or a voiced kana would contain a different one.
      .normalize("NFC")
  );
}

/** Returns the form in which names are compared, which has no spacing but keeps its accents. */
export function normalizeName(name: string): string {
  return normalizeUnicode(name).replace(/[\s\p{Control}]/gu, "");
}
