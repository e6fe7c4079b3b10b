import type { CableFilters } from "@/domain/cable/cableFilters";
import { roundForDisplay, type UnitSystem } from "./length";
import { formatNumberInput, INPUT_UNITS, parseUnboundedLength } from "./lengthInput";

export type LengthRange = Pick<CableFilters, "minLengthCm" | "maxLengthCm">;

/** The texts of the length filter, in the smaller unit of the system. A blank text is no bound. */
export type LengthRangeInput = Record<keyof LengthRange, string>;

type LengthRangeResult =
  { isValid: true; range: LengthRange } | { isValid: false; message: string };

export function createLengthRangeInput(range: LengthRange, system: UnitSystem): LengthRangeInput {
  const formatBound = (lengthCm: number | undefined): string =>
    lengthCm === undefined ? "" : formatNumberInput(roundForDisplay(lengthCm, system));
  return {
    minLengthCm: formatBound(range.minLengthCm),
    maxLengthCm: formatBound(range.maxLengthCm),
  };
}

/** A text that still displays its bound of `previousRange` keeps that bound, without rounding. */
export function parseLengthRange(
  input: LengthRangeInput,
  system: UnitSystem,
  previousRange: LengthRange = {},
): LengthRangeResult {
  const previousInput = createLengthRangeInput(previousRange, system);
  const range: LengthRange = { minLengthCm: undefined, maxLengthCm: undefined };
  for (const bound of ["minLengthCm", "maxLengthCm"] as const) {
    if (input[bound].trim() === "") continue;
    const result = parseUnboundedLength({ text: input[bound], unit: INPUT_UNITS[system][0] });
    if (!result.isValid) return result;
    range[bound] = input[bound] === previousInput[bound] ? previousRange[bound] : result.lengthCm;
  }
  if ((range.minLengthCm ?? 0) > (range.maxLengthCm ?? Number.POSITIVE_INFINITY)) {
    return { isValid: false, message: "Put the shorter length first" };
  }
  return { isValid: true, range };
}
