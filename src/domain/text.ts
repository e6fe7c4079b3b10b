import { z } from "zod";
import { formatInteger } from "./format";

// SQLite on iOS truncates text at U+0000, and UTF-8 cannot encode an unpaired surrogate.
// The group captures a valid surrogate pair, which the replacement keeps.
const UNSTORABLE_CHARACTERS = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

// One instance for the app: `localeCompare` on Hermes builds a collator on every call.
const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: "base" });

export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "$1").trim();
}

/** Counts code points, so that a character outside the BMP counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(sanitizeText)
    .refine(
      (text) => text.length <= maxLength || countCharacters(text) <= maxLength,
      `Use at most ${formatInteger(maxLength)} characters`,
    );
}

export function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, "Enter a name");
}

/** Orders names naturally: "Box 1", "box 2", "Box 10". */
export function compareNames(first: string, second: string): number {
  return first === second ? 0 : collator.compare(first, second);
}

/** Orders ids and UTC timestamps, which need no collation. */
export function compareCodeUnits(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

// Arabic-Indic, Persian and full-width digits. The low four bits of each are its value.
const LOCALIZED_DIGITS = /[٠-٩۰-۹０-９]/g;

export function normalizeDigits(text: string): string {
  return text.replace(LOCALIZED_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}
