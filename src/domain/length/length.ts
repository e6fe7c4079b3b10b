import { round } from "es-toolkit";
import { z } from "zod";

export const UNIT_SYSTEMS = ["metric", "imperial"] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const LENGTH_UNITS = ["cm", "m", "in", "ft"] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export const NOT_MEASURED_LABEL = "Not measured";
export const MIN_LENGTH_CM = 1;
export const MAX_LENGTH_CM = 10_000;

const CM_PER_UNIT: Record<LengthUnit, number> = { cm: 1, m: 100, in: 2.54, ft: 30.48 };
const MIN_INCHES_WITH_FEET = 36;

const compactFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });
const oneDecimalFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

/** Rounds to the stored precision. Three decimals keep every one-decimal inch value exact. */
export function roundLengthCm(lengthCm: number): number {
  return round(lengthCm, 3);
}

export function convertToCm(value: number, unit: LengthUnit): number {
  return roundLengthCm(value * CM_PER_UNIT[unit]);
}

export function convertFromCm(lengthCm: number, unit: LengthUnit): number {
  return lengthCm / CM_PER_UNIT[unit];
}

export const lengthCmSchema = z
  .number()
  .min(MIN_LENGTH_CM, "Use a length between 1 cm and 100 m")
  .max(MAX_LENGTH_CM, "Use a length between 1 cm and 100 m")
  .overwrite(roundLengthCm);

/** Returns the length at display precision, in centimetres (metric) or inches (imperial). */
export function roundForDisplay(lengthCm: number, system: UnitSystem): number {
  if (system === "imperial") return round(convertFromCm(lengthCm, "in"), 1);
  return round(lengthCm, lengthCm < CM_PER_UNIT.m ? 1 : 0);
}

export function formatQuantity(value: number, unit: LengthUnit): string {
  return `${compactFormat.format(value)} ${unit}`;
}

export function formatLength(lengthCm: number, system: UnitSystem): string {
  const value = roundForDisplay(lengthCm, system);
  if (system === "imperial") return `${oneDecimalFormat.format(value)} in`;
  return value < CM_PER_UNIT.m
    ? formatQuantity(value, "cm")
    : formatQuantity(convertFromCm(value, "m"), "m");
}

/** Like `formatLength`, and adds feet to an imperial length from 36 in. */
export function formatDetailedLength(lengthCm: number, system: UnitSystem): string {
  const text = formatLength(lengthCm, system);
  if (system === "metric" || roundForDisplay(lengthCm, system) < MIN_INCHES_WITH_FEET) return text;
  return `${text} (${formatQuantity(round(convertFromCm(lengthCm, "ft"), 1), "ft")})`;
}

export function formatTotalLength(
  lengthCm: number,
  system: UnitSystem,
): { amount: string; unit: LengthUnit } {
  if (system === "metric") {
    return { amount: compactFormat.format(convertFromCm(lengthCm, "m")), unit: "m" };
  }
  const feet = round(convertFromCm(lengthCm, "ft"), 1);
  return { amount: compactFormat.format(feet), unit: "ft" };
}
