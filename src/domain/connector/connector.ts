import { z } from "zod";
import type { Category } from "@/domain/cable/category";
import { compareCodeUnits, compareNames, createNameSchema } from "@/domain/text";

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

export const connectorFieldsSchema = z.object({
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
  /** Other names for the connector itself. */
  aliases: readonly string[];
  /** Ratings, devices and uses that only suggest the connector. Cable search ignores them. */
  pickerKeywords: readonly string[];
  /** For a socket, the plug that it takes. */
  accepts?: ConnectorKey;
  /** False for an end that is not offered as a port, such as a socket or a mains plug. */
  isPortType: boolean;
}

export function compareConnectorsByLabel(first: CustomConnector, second: CustomConnector): number {
  return compareNames(first.label, second.label) || compareCodeUnits(first.key, second.key);
}

export function isSocket({ key, builtIn }: ConnectorDefinition): boolean {
  return builtIn && key.endsWith("-socket");
}
