import { round } from "es-toolkit";
import {
  convertFromCm,
  convertToCm,
  type LengthUnit,
  roundForDisplay,
} from "@/domain/length/length";
import { normalizeDigits } from "@/domain/text";

export interface QueryLength {
  lengthCm: number;
  /** Decides the precision at which lengths are compared. */
  unit: LengthUnit;
}

const UNIT_SPELLINGS: readonly { pattern: RegExp; unit: LengthUnit; scale?: number }[] = [
  { pattern: /^(mm|millimet(re|er)s?)$/, unit: "cm", scale: 0.1 },
  { pattern: /^(cm|centimet(re|er)s?)$/, unit: "cm" },
  { pattern: /^(m|met(re|er)s?)$/, unit: "m" },
  { pattern: /^(in\.?|inch(es)?|"|'')$/, unit: "in" },
  { pattern: /^(ft\.?|foot|feet|')$/, unit: "ft" },
];
const MAX_ROUNDING_CM = 4;
const QUANTITY = /^([\d.,]*\d) ?([^\d ]+)$/;
// No length is displayed with three decimals, so such a separator groups thousands.
const THOUSANDS_SEPARATOR = /(?<=^[1-9]\d?)[.,](?=\d{3}(\D|$))/;

/** Parses `words` as a number and its unit, such as "2m" or "6", "feet". */
export function parseQueryLength(words: readonly string[]): QueryLength | undefined {
  const [, numberText = "", unitText = ""] = QUANTITY.exec(normalizeDigits(words.join(" "))) ?? [];
  const spelling = UNIT_SPELLINGS.find(({ pattern }) => pattern.test(unitText));
  const value = Number(numberText.replace(THOUSANDS_SEPARATOR, "").replace(",", "."));
  if (!spelling || Number.isNaN(value)) return undefined;
  return {
    lengthCm: convertToCm(value * (spelling.scale ?? 1), spelling.unit),
    unit: spelling.unit,
  };
}

function roundInUnit(lengthCm: number, unit: LengthUnit): number {
  if (unit === "ft") return round(convertFromCm(lengthCm, "ft"), 1);
  return roundForDisplay(lengthCm, unit === "in" ? "imperial" : "metric");
}

/** Reports whether `lengthCm` displays as `queryLength` does, in the unit of the query. */
export function isSameLength(lengthCm: number, queryLength: QueryLength): boolean {
  const { unit } = queryLength;
  // No display rounds by this much, and the comparison is far cheaper than rounding.
  if (Math.abs(lengthCm - queryLength.lengthCm) > MAX_ROUNDING_CM) return false;
  return roundInUnit(lengthCm, unit) === roundInUnit(queryLength.lengthCm, unit);
}
