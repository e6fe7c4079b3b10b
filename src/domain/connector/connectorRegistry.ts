import type { Category } from "@/domain/cable/category";
import { memoizeByReference } from "@/domain/collections";
import { BUILT_IN_CONNECTORS } from "./builtInConnectors";
import {
  type ConnectorDefinition,
  type ConnectorFamily,
  type ConnectorKey,
  type ConnectorPair,
  CUSTOM_KEY_PREFIX,
  type CustomConnector,
} from "./connector";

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
  return { ...connector, defaultCategory, aliases: [], pickerKeywords: [], isPortType: true };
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

/** Returns "USB-C to HDMI", which is also the name of a cable that the user left unnamed. */
export function formatConnectorPair(pair: ConnectorPair, registry: ConnectorRegistry): string {
  return pair.map((key) => registry.getConnector(key).label).join(" to ");
}
