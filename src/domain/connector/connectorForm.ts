import type { z } from "zod";
import { normalizeName } from "@/domain/text";
import { type ConnectorFields, type ConnectorKey, connectorFieldsSchema } from "./connector";
import type { ConnectorRegistry } from "./connectorRegistry";

export const DUPLICATE_LABEL_MESSAGE = "There is already a connector with this name";

/** `editedKey` is the connector being edited, whose own label is no duplicate. */
export function createConnectorFormSchema(
  registry: ConnectorRegistry,
  editedKey?: ConnectorKey,
): z.ZodType<ConnectorFields, ConnectorFields> {
  const isUnique = (label: string): boolean =>
    registry.definitions.every(
      (other) => other.key === editedKey || normalizeName(other.label) !== normalizeName(label),
    );
  return connectorFieldsSchema.extend({
    label: connectorFieldsSchema.shape.label.refine(isUnique, DUPLICATE_LABEL_MESSAGE),
  });
}
