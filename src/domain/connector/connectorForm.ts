import type { z } from "zod";
import { refineName } from "@/domain/formNames";
import { listNames } from "@/domain/search/connectorNames";
import { normalizeName } from "@/domain/search/normalization";
import {
  type ConnectorDefinition,
  type ConnectorFields,
  type ConnectorKey,
  connectorFieldsSchema,
} from "./connector";
import type { ConnectorRegistry } from "./connectorRegistry";

/** Returns the connectors, other than `editedKey`, that already have `label` as a name. */
export function findConnectorsNamed(
  label: string,
  registry: ConnectorRegistry,
  editedKey?: ConnectorKey,
): ConnectorDefinition[] {
  const normalizeLabel = (text: string): string => normalizeName(text).replaceAll("-", "");
  const normalizedLabel = normalizeLabel(label);
  return registry.definitions.filter(
    (other) =>
      other.key !== editedKey &&
      listNames(other).some((name) => normalizeLabel(name) === normalizedLabel),
  );
}

/** `editedKey` is the connector being edited, whose own label is no duplicate. */
export function createConnectorFormSchema(
  registry: ConnectorRegistry,
  editedKey?: ConnectorKey,
): z.ZodType<ConnectorFields, ConnectorFields> {
  const storedLabel = editedKey && registry.getConnector(editedKey).label;
  const getConflictMessage = (label: string): string | false =>
    findConnectorsNamed(label, registry, editedKey).length > 0 &&
    "There is already a connector with this name";

  return connectorFieldsSchema.extend({
    label: refineName(connectorFieldsSchema.shape.label, storedLabel, getConflictMessage),
  });
}
