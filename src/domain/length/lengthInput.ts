import { round } from "es-toolkit";
import { normalizeDigits } from "@/domain/text";
import {
  convertFromCm,
  convertToCm,
  formatQuantity,
  type LengthUnit,
  MAX_LENGTH_CM,
  MIN_LENGTH_CM,
  roundForDisplay,
  type UnitSystem,
} from "./length";

export interface LengthInput {
  text: string;
  unit: LengthUnit;
}

export type LengthParseResult =
  { isValid: true; lengthCm: number } | { isValid: false; message: string };

/** The units offered for input. The first is the default, and the unit of the length filter. */
export const INPUT_UNITS: Record<UnitSystem, readonly [LengthUnit, LengthUnit]> = {
  metric: ["cm", "m"],
  imperial: ["in", "ft"],
};

export const PRESET_LENGTHS_CM: Record<UnitSystem, readonly number[]> = {
  metric: [30, 50, 100, 150, 200, 300, 500, 1000],
  imperial: [0.5, 1, 3, 6, 10, 15, 25, 50].map((feet) => convertToCm(feet, "ft")),
};

const DECIMAL_NUMBER = /^(\d+\.?\d{0,2}|\.\d{1,2})$/;
const DIGITS_AND_SEPARATORS = /^[\d.\s']*\d[\d.\s']*$/;
const LOCALIZED_SEPARATORS = /[,٫，．]/g;

const decimalSeparator = new Intl.NumberFormat().format(1.5).includes(",") ? "," : ".";

/** Formats `value` for a text field: the locale's decimal separator and no grouping. */
export function formatNumberInput(value: number): string {
  return String(value).replace(".", decimalSeparator);
}

/** Parses a non-negative length without checking the range that a cable may have. */
export function parseUnboundedLength({ text, unit }: LengthInput): LengthParseResult {
  const numberText = normalizeDigits(text.trim()).replace(LOCALIZED_SEPARATORS, ".");
  if (numberText === "") return { isValid: false, message: "Enter a length" };

  const lengthCm = convertToCm(Number(numberText), unit);
  if (DECIMAL_NUMBER.test(numberText) && Number.isFinite(lengthCm)) {
    return { isValid: true, lengthCm };
  }
  return {
    isValid: false,
    message: DIGITS_AND_SEPARATORS.test(numberText)
      ? "Use at most two decimals and no thousands separator"
      : `Enter just a positive number, such as ${formatNumberInput(1.5)}`,
  };
}

export function parseLength(input: LengthInput): LengthParseResult {
  const result = parseUnboundedLength(input);
  if (!result.isValid) return result;
  if (result.lengthCm >= MIN_LENGTH_CM && result.lengthCm <= MAX_LENGTH_CM) return result;

  const range = INPUT_UNITS.metric.includes(input.unit)
    ? "1 cm and 100 m"
    : `${formatQuantity(0.4, "in")} and 328 ft`;
  return { isValid: false, message: `Enter a length between ${range}` };
}

/** Returns `lengthCm` in the larger unit of `system` when that is exact, else in the smaller. */
function getInputQuantity(lengthCm: number, system: UnitSystem): [number, LengthUnit] {
  if (system === "metric") {
    const isWholeCm = Number.isInteger(lengthCm);
    return isWholeCm && lengthCm >= 100
      ? [convertFromCm(lengthCm, "m"), "m"]
      : [round(lengthCm, 2), "cm"];
  }
  const wholeFeet = Math.round(convertFromCm(lengthCm, "ft"));
  return convertToCm(wholeFeet, "ft") === lengthCm
    ? [wholeFeet, "ft"]
    : [roundForDisplay(lengthCm, system), "in"];
}

export function createLengthInput(lengthCm: number, system: UnitSystem): LengthInput {
  const [value, unit] = getInputQuantity(lengthCm, system);
  return { text: formatNumberInput(value), unit };
}
