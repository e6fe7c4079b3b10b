import fc from "fast-check";
import { CONDITIONS, RETIRE_REASONS } from "@/domain/cable/cable";
import { CABLE_SORTS } from "@/domain/cable/cableSort";
import { CATEGORIES } from "@/domain/cable/category";
import { BUILT_IN_CONNECTORS } from "@/domain/connector/builtInConnectors";
import { CONNECTOR_FAMILIES } from "@/domain/connector/connector";
import { DEVICE_KINDS } from "@/domain/device/device";
import { UNIT_SYSTEMS } from "@/domain/length/length";
import { LOCATION_KINDS } from "@/domain/location/location";
import { sanitizeText } from "@/domain/text";
import { buildCable, buildConnector, buildDevice, buildLocation } from "./builders";

const PORT_TYPE_KEYS = BUILT_IN_CONNECTORS.filter((connector) => connector.isPortType).map(
  ({ key }) => key,
);

const characterArbitrary = fc.oneof(
  fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
  fc.constantFrom("a", "é", " ", "\n", "\r", "'", '"', "\\", "%", "🔌", "я", "线"),
);

function createTextArbitrary(maxLength: number) {
  return fc.string({ unit: characterArbitrary, maxLength }).map(sanitizeText);
}

const timestampArbitrary = fc
  .date({ min: new Date("2000-01-01"), max: new Date("2100-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString());

const retirementArbitrary = fc.record({
  status: fc.constant("retired"),
  retiredReason: fc.constantFrom(...RETIRE_REASONS),
  retiredNote: fc.option(createTextArbitrary(200)),
  retiredAt: timestampArbitrary,
});

export function createCableArbitrary(connectorKeys: string[], locationIds: string[] = []) {
  const fieldsArbitrary = fc.record({
    name: createTextArbitrary(80).filter(Boolean),
    category: fc.constantFrom(...CATEGORIES),
    endA: fc.constantFrom(...connectorKeys),
    endB: fc.constantFrom(...connectorKeys),
    lengthCm: fc.option(
      fc.integer({ min: 1000, max: 10_000_000 }).map((thousandths) => thousandths / 1000),
    ),
    colour: createTextArbitrary(40),
    purpose: createTextArbitrary(120),
    condition: fc.constantFrom(...CONDITIONS),
    locationId: fc.constantFrom(null, ...locationIds),
    notes: createTextArbitrary(2000),
    favourite: fc.boolean(),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
    lastViewedAt: timestampArbitrary,
  });
  return fc
    .tuple(fieldsArbitrary, fc.option(retirementArbitrary, { freq: 2 }))
    .map(([fields, retirement]) => buildCable({ ...fields, ...retirement }));
}

export function createDeviceArbitrary(connectorKeys: string[]) {
  return fc
    .record({
      connectors: fc.shuffledSubarray(connectorKeys, {
        maxLength: Math.min(5, connectorKeys.length),
      }),
      count: fc.integer({ min: 1, max: 16 }),
      name: createTextArbitrary(40),
      kind: fc.constantFrom(...DEVICE_KINDS),
      notes: createTextArbitrary(2000),
    })
    .map(({ connectors, count, name, ...fields }) => {
      const device = buildDevice(connectors, fields);
      return {
        ...device,
        name: `${name}${device.id}`,
        ports: device.ports.map((port) => ({ ...port, count })),
      };
    });
}

const connectorsArbitrary = fc
  .array(
    fc.record({ label: createTextArbitrary(30), family: fc.constantFrom(...CONNECTOR_FAMILIES) }),
    { maxLength: 3 },
  )
  .map((entries) =>
    entries.map(({ label, family }, index) =>
      buildConnector({ label: `${index}#${label}`, family }),
    ),
  );

const locationsArbitrary = fc
  .array(
    fc.record({
      name: createTextArbitrary(60).filter(Boolean),
      kind: fc.constantFrom(...LOCATION_KINDS),
      hasParent: fc.boolean(),
    }),
    { maxLength: 8 },
  )
  .map((entries) => {
    const locations = entries.map(({ name, kind }) => buildLocation({ name, kind }));
    const roomId = locations.findLast(({ kind }) => kind === "room")?.id ?? null;
    return locations.map((location, index) =>
      entries[index].hasParent && location.kind !== "room"
        ? { ...location, parentId: roomId }
        : location,
    );
  });

/** Any valid catalogue, with text in any script and references between its records. */
export const snapshotArbitrary = fc
  .tuple(connectorsArbitrary, locationsArbitrary)
  .chain(([connectors, locations]) => {
    const connectorKeys = [...connectors.map(({ key }) => key), ...PORT_TYPE_KEYS];
    const locationIds = locations.map(({ id }) => id);
    return fc.record(
      {
        connectors: fc.constant(connectors),
        locations: fc.constant(locations),
        cables: fc.array(createCableArbitrary(connectorKeys, locationIds)),
        devices: fc.array(createDeviceArbitrary(connectorKeys), { maxLength: 4 }),
        settings: fc.record({
          unit: fc.constantFrom(...UNIT_SYSTEMS),
          listSort: fc.constantFrom(...CABLE_SORTS),
          listFilters: fc.record(
            {
              locationIds: fc.subarray([null, ...locationIds]),
              favouritesOnly: fc.boolean(),
              minLengthCm: fc.nat(10_000),
            },
            { requiredKeys: [] },
          ),
        }),
      },
      { noNullPrototype: true },
    );
  });
