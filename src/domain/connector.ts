import { z } from "zod";
import { BUILT_IN_CONNECTORS } from "./builtInConnectors";
import type { Category } from "./category";
import { memoizeByReference } from "./collections";
import { compareCodeUnits, compareNames, createNameSchema, normalizeName } from "./text";

export const CONNECTOR_FAMILIES = ["usb", "video", "power", "audio", "network", "other"] as const;
export type ConnectorFamily = (typeof CONNECTOR_FAMILIES)[number];

export const CONNECTOR_FAMILY_LABELS: Record<ConnectorFamily, string> = {
  usb: "USB",
  video: "Video",
  power: "Power",
  audio: "Audio",
  network: "Network",
  other: "Other",
};

/** Two labels and " to " fit the 80 characters of a generated cable name. */
export const MAX_CONNECTOR_LABEL_LENGTH = 38;
export const CUSTOM_KEY_PREFIX = "custom-";

export type ConnectorKey = string;
export type ConnectorPair = readonly [ConnectorKey, ConnectorKey];

const connectorFieldsSchema = z.object({
  label: createNameSchema(MAX_CONNECTOR_LABEL_LENGTH),
  family: z.enum(CONNECTOR_FAMILIES),
});
export type ConnectorFields = z.infer<typeof connectorFieldsSchema>;

export const customConnectorSchema = z.object({
  key: z.string().regex(/^custom-[\w-]{1,64}$/, `Use "${CUSTOM_KEY_PREFIX}" followed by an id`),
  ...connectorFieldsSchema.shape,
  builtIn: z.literal(false),
});
export type CustomConnector = z.infer<typeof customConnectorSchema>;

/** A built-in or custom connector, with the properties that the rules need. */
export interface ConnectorDefinition extends ConnectorFields {
  key: ConnectorKey;
  builtIn: boolean;
  defaultCategory: Category;
  aliases: readonly string[];
  /** False for an end that no device has as a port, such as the socket of an extension lead. */
  isPortType: boolean;
}

export interface ConnectorRegistry {
  /** The built-in connectors followed by the custom ones. */
  definitions: readonly ConnectorDefinition[];
  hasConnector: (key: ConnectorKey) => boolean;
  getConnector: (key: ConnectorKey) => ConnectorDefinition;
  /** Orders keys as `definitions` does. */
  compareKeys: (first: ConnectorKey, second: ConnectorKey) => number;
}

const CUSTOM_DEFAULT_CATEGORIES: Record<ConnectorFamily, Category> = {
  usb: "other",
  video: "other",
  power: "power",
  audio: "audio",
  network: "network",
  other: "other",
};

function createCustomDefinition(connector: CustomConnector): ConnectorDefinition {
  const defaultCategory = CUSTOM_DEFAULT_CATEGORIES[connector.family];
  return { ...connector, defaultCategory, aliases: [], isPortType: true };
}

// A screen in the background can render a record after its custom connector was erased.
const DELETED_CONNECTOR = createCustomDefinition({
  key: CUSTOM_KEY_PREFIX,
  label: "Deleted connector",
  family: "other",
  builtIn: false,
});

export const getConnectorRegistry = memoizeByReference(
  (customConnectors: readonly CustomConnector[]): ConnectorRegistry => {
    const definitions = [...BUILT_IN_CONNECTORS, ...customConnectors.map(createCustomDefinition)];
    const indexByKey = new Map(definitions.map(({ key }, index) => [key, index]));
    const getIndex = (key: ConnectorKey): number => indexByKey.get(key) ?? definitions.length;
    return {
      definitions,
      hasConnector: (key) => indexByKey.has(key),
      getConnector: (key) => definitions[getIndex(key)] ?? DELETED_CONNECTOR,
      compareKeys: (first, second) => getIndex(first) - getIndex(second),
    };
  },
);

export function compareConnectorsByLabel(first: CustomConnector, second: CustomConnector): number {
  return compareNames(first.label, second.label) || compareCodeUnits(first.key, second.key);
}

/** Returns "USB-C to HDMI", which is also the name of a cable that the user left unnamed. */
export function formatConnectorPair(pair: ConnectorPair, registry: ConnectorRegistry): string {
  return pair.map((key) => registry.getConnector(key).label).join(" to ");
}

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
