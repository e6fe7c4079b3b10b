import { z } from "zod";
import { type ConnectorRegistry, formatConnectorPair } from "@/domain/connector/connectorRegistry";
import type { UnitSystem } from "@/domain/length/length";
import {
  createBlankLength,
  type LengthFieldValue,
  lengthFieldSchema,
  setExactLength,
} from "@/domain/length/lengthField";
import { normalizeName } from "@/domain/search/normalization";
import { createTextSchema, normalizeDigits } from "@/domain/text";
import { type Cable, type CableFields, cableFieldsSchema, MAX_CABLE_NAME_LENGTH } from "./cable";
import type { Category } from "./category";

/** An empty `name` and a null `category` are derived from the ends when the form is saved. */
export interface CableFormValues extends Omit<CableFields, "category" | "lengthCm"> {
  category: Category | null;
  length: LengthFieldValue;
  /** The text of "How many". */
  count: string;
}

export interface CableFormOutput {
  fields: CableFields;
  count: number;
}

export const MAX_CABLES_PER_SAVE = 100;

type DerivedFields = Pick<CableFields, "name" | "category">;
type ChosenFields = Pick<CableFormValues, "name" | "category">;
type CableEnds = Pick<CableFields, "endA" | "endB">;

function getDefaultFields({ endA, endB }: CableEnds, registry: ConnectorRegistry): DerivedFields {
  return {
    name: formatConnectorPair([endA, endB], registry),
    category: registry.getConnector(endA).defaultCategory,
  };
}

/** Blanks the name and category of `cable` where they equal their defaults. */
export function getChosenFields(cable: Cable, registry: ConnectorRegistry): ChosenFields {
  const defaults = getDefaultFields(cable, registry);
  return {
    name: cable.name === defaults.name ? "" : cable.name,
    category: cable.category === defaults.category ? null : cable.category,
  };
}

/** Fills a blank name and category with their defaults. */
export function applyDefaultFields(
  values: ChosenFields & CableEnds,
  registry: ConnectorRegistry,
): DerivedFields {
  const defaults = getDefaultFields(values, registry);
  return {
    name: normalizeName(values.name) === "" ? defaults.name : values.name,
    category: values.category ?? defaults.category,
  };
}

export function createBlankCableForm(system: UnitSystem): CableFormValues {
  return {
    name: "",
    category: null,
    endA: "",
    endB: "",
    length: createBlankLength(system),
    count: "1",
    colour: "",
    purpose: "",
    condition: "good",
    locationId: null,
    notes: "",
    favourite: false,
  };
}

export function createPrefilledCableForm(
  cable: Cable,
  registry: ConnectorRegistry,
  system: UnitSystem,
): CableFormValues {
  const { endA, endB, colour, purpose, condition, locationId, notes, favourite } = cable;
  return {
    ...getChosenFields(cable, registry),
    endA,
    endB,
    length: setExactLength({}, cable.lengthCm, system),
    count: "1",
    colour,
    purpose,
    condition,
    locationId,
    notes,
    favourite,
  };
}

/** Returns the whole number in `text`, or NaN. */
export function parseCount(text: string): number {
  const digits = normalizeDigits(text.trim());
  return /^\d+$/.test(digits) ? Number(digits) : Number.NaN;
}

export function createCableFormSchema(
  registry: ConnectorRegistry,
): z.ZodType<CableFormOutput, CableFormValues> {
  return cableFieldsSchema
    .omit({ lengthCm: true })
    .extend({
      name: createTextSchema(MAX_CABLE_NAME_LENGTH),
      category: cableFieldsSchema.shape.category.nullable(),
      length: lengthFieldSchema,
      count: z
        .string()
        .transform(parseCount)
        .refine(
          (count) => count >= 1 && count <= MAX_CABLES_PER_SAVE,
          `Enter a whole number from 1 to ${MAX_CABLES_PER_SAVE}`,
        ),
    })
    .transform(({ length, count, ...values }) => ({
      fields: { ...values, ...applyDefaultFields(values, registry), lengthCm: length },
      count,
    }));
}
