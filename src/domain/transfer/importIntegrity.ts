import { type Cable, isActiveCable } from "@/domain/cable/cable";
import { getConnectorRegistry } from "@/domain/connector/connectorRegistry";
import type { Port } from "@/domain/device/device";
import { getLocation, getParentError } from "@/domain/location/location";
import type { ExportRecords, ExportTable } from "./exportFile";
import { createRecordError } from "./importErrors";

/** Returns the message for a field that breaks the rule, and a falsy value otherwise. */
type FieldRule<Item> = (record: Item) => string | false | undefined;

const DUPLICATE_ID_MESSAGE = "An earlier record has the same one";
const UNKNOWN_CONNECTOR_MESSAGE = "This connector is neither built in nor in the file";

function createUniqueRule<Item>(
  getKey: (record: Item) => string,
  message: string,
): FieldRule<Item> {
  const usedKeys = new Set<string>();
  return (record) => {
    const key = getKey(record);
    if (usedKeys.has(key)) return message;
    usedKeys.add(key);
    return undefined;
  };
}

function createUniqueIdRule(): FieldRule<{ id: string }> {
  return createUniqueRule((record) => record.id, DUPLICATE_ID_MESSAGE);
}

function createRetirementRule(
  field: "retiredReason" | "retiredAt" | "retiredNote",
): FieldRule<Cable> {
  return (cable) => {
    if (isActiveCable(cable)) return cable[field] !== null && "An active cable can’t have this";
    return field !== "retiredNote" && cable[field] === null && "A retired cable needs this";
  };
}

function assertRules<Item>(
  table: ExportTable,
  records: readonly Item[],
  rulesByField: Record<string, FieldRule<Item>>,
): void {
  for (const [field, rule] of Object.entries(rulesByField)) {
    records.forEach((record, index) => {
      const problem = rule(record);
      if (problem) throw createRecordError({ table, index, record }, field, problem);
    });
  }
}

/**
 * Throws a `UserError` for the first repeated key, dangling reference or inconsistent record.
 * Unique names are a rule of the forms only, because stored catalogues can repeat a name.
 */
export function assertIntegrity({
  cables,
  connectors,
  devices,
  ports,
  locations,
}: ExportRecords): void {
  const registry = getConnectorRegistry(connectors);
  const deviceIds = new Set(devices.map((device) => device.id));

  assertRules("connectors", connectors, {
    key: createUniqueRule(({ key }) => key, DUPLICATE_ID_MESSAGE),
  });
  assertRules("locations", locations, {
    id: createUniqueIdRule(),
    parentId: (location) => getParentError(location, getLocation(locations, location.parentId)),
  });
  assertRules("devices", devices, { id: createUniqueIdRule() });

  const checkUniquePort = createUniqueRule<Port>(
    ({ deviceId, connector }) => `${deviceId} ${connector}`,
    "Its device already has a port row for this connector",
  );
  assertRules("ports", ports, {
    id: createUniqueIdRule(),
    deviceId: ({ deviceId }) => !deviceIds.has(deviceId) && "This device isn’t in the file",
    connector: (port) => {
      if (!registry.hasConnector(port.connector)) return UNKNOWN_CONNECTOR_MESSAGE;
      // Not `isPortType`: stored devices can have mains plugs as ports.
      if (registry.getConnector(port.connector).accepts) return "This connector can’t be a port";
      return checkUniquePort(port);
    },
  });
  assertRules("cables", cables, {
    id: createUniqueIdRule(),
    endA: ({ endA }) => !registry.hasConnector(endA) && UNKNOWN_CONNECTOR_MESSAGE,
    endB: ({ endB }) => !registry.hasConnector(endB) && UNKNOWN_CONNECTOR_MESSAGE,
    locationId: ({ locationId }) =>
      locationId !== null &&
      !getLocation(locations, locationId) &&
      "This location isn’t in the file",
    retiredReason: createRetirementRule("retiredReason"),
    retiredAt: createRetirementRule("retiredAt"),
    retiredNote: createRetirementRule("retiredNote"),
  });
}
