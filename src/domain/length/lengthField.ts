import { round } from "es-toolkit";
import { z } from "zod";
import { convertFromCm, type LengthUnit, type UnitSystem } from "./length";
import {
  createLengthInput,
  formatNumberInput,
  INPUT_UNITS,
  type LengthInput,
  parseLength,
} from "./lengthInput";

/** The state of the cable form's length field. */
export interface LengthFieldValue extends LengthInput {
  /**
   * The preset or stored length, which `text` may round. Null is "Not measured", and undefined
   * means that the user typed `text`.
   */
  exactLengthCm?: number | null;
  /** The last unit that the user chose with the switch. A preset's unit is not a choice. */
  chosenUnit?: LengthUnit;
}

export function createBlankLength(system: UnitSystem, chosenUnit?: LengthUnit): LengthFieldValue {
  return { text: "", unit: chosenUnit ?? INPUT_UNITS[system][0], chosenUnit };
}

export function setExactLength(
  { chosenUnit }: Pick<LengthFieldValue, "chosenUnit">,
  exactLengthCm: number | null,
  system: UnitSystem,
): LengthFieldValue {
  const input =
    exactLengthCm === null
      ? createBlankLength(system, chosenUnit)
      : createLengthInput(exactLengthCm, system);
  return { ...input, exactLengthCm, chosenUnit };
}

export function setTypedLength(value: LengthFieldValue, text: string): LengthFieldValue {
  return { ...value, text, exactLengthCm: undefined };
}

/** Converts a preset or stored length to `unit`, and keeps a number that was typed. */
export function setLengthUnit(value: LengthFieldValue, unit: LengthUnit): LengthFieldValue {
  const { exactLengthCm } = value;
  const text =
    typeof exactLengthCm === "number"
      ? formatNumberInput(round(convertFromCm(exactLengthCm, unit), unit === "in" ? 1 : 2))
      : value.text;
  return { ...value, text, unit, chosenUnit: unit };
}

/** Yields the length in centimetres, or null for "Not measured". */
export const lengthFieldSchema = z.custom<LengthFieldValue>().transform((value, context) => {
  if (value.exactLengthCm !== undefined) return value.exactLengthCm;
  const result = parseLength(value);
  if (result.isValid) return result.lengthCm;
  context.addIssue(
    value.text.trim() === "" ? "Enter a length, or choose Not measured" : result.message,
  );
  return z.NEVER;
});
