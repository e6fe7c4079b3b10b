import { z } from "zod";
import { type ConnectorRegistry, formatConnectorPair } from "@/domain/connector/connectorRegistry";
import { LENGTH_UNITS, type UnitSystem } from "@/domain/length/length";
import {
  createLengthInput,
  INPUT_UNITS,
  type LengthInput,
  parseLength,
} from "@/domain/length/lengthInput";
import { normalizeName } from "@/domain/search/normalization";
import { createTextSchema } from "@/domain/text";
import { type Cable, type CableFields, cableFieldsSchema, MAX_CABLE_NAME_LENGTH } from "./cable";
import type { Category } from "./category";

/** An empty `name` and a null `category` are derived from the ends when the form is saved. */
export interface CableFormValues extends Omit<CableFields, "category" | "lengthCm"> {
  category: Category | null;
  length: LengthInput;
}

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
    length: { text: "", unit: INPUT_UNITS[system][0] },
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
    length: createLengthInput(cable.lengthCm, system),
    colour,
    purpose,
    condition,
    locationId,
    notes,
    favourite,
  };
}

/**
 * `sourceLengthCm` is the length that the form was prefilled with. The prefilled text is rounded,
 * so while it is unchanged the schema returns `sourceLengthCm` itself.
 */
export function createCableFormSchema(
  registry: ConnectorRegistry,
  system: UnitSystem,
  sourceLengthCm?: number,
): z.ZodType<CableFields, CableFormValues> {
  const lengthSchema = z
    .object({ text: z.string(), unit: z.enum(LENGTH_UNITS) })
    .transform((input, context) => {
      if (sourceLengthCm !== undefined) {
        const prefilled = createLengthInput(sourceLengthCm, system);
        if (input.text === prefilled.text && input.unit === prefilled.unit) return sourceLengthCm;
      }
      const result = parseLength(input);
      if (result.isValid) return result.lengthCm;
      context.addIssue(result.message);
      return z.NEVER;
    });

  return cableFieldsSchema
    .omit({ lengthCm: true })
    .extend({
      name: createTextSchema(MAX_CABLE_NAME_LENGTH),
      category: cableFieldsSchema.shape.category.nullable(),
      length: lengthSchema,
    })
    .transform(({ length, ...values }) => ({
      ...values,
      ...applyDefaultFields(values, registry),
      lengthCm: length,
    }));
}
