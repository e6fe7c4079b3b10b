import fc from "fast-check";
import { CONDITIONS } from "@/domain/cable/cable";
import { getConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { hasPort } from "@/domain/device/device";
import { createDeviceArbitrary } from "../../../test/support/arbitraries";
import { buildCable, buildConnector, buildRetiredCable } from "../../../test/support/builders";
import { checkConnection } from "./connectionCheck";

const registry = getConnectorRegistry([buildConnector({ key: "custom-puck" })]);
const PORT_KEYS = [
  "usb-c",
  "usb-a",
  "hdmi",
  "displayport",
  "audio-3-5mm",
  "rj45",
  "dc-barrel",
  "magsafe-3",
  "custom-puck",
];
const END_KEYS = [...PORT_KEYS, "hdmi-socket", "usb-a-socket", "audio-3-5mm-socket"];
const ALL_PORT_KEYS = registry.definitions
  .filter(({ isPortType }) => isPortType)
  .map(({ key }) => key);

/** Runs `predicate` over seeded drawers, and pairs of devices with ports among `portKeys`. */
function assertProperty(predicate, portKeys = PORT_KEYS) {
  const cableArbitrary = fc
    .tuple(
      fc.constantFrom(...END_KEYS),
      fc.constantFrom(...END_KEYS),
      fc.constantFrom(...CONDITIONS),
      fc.nat(4),
    )
    .map(([endA, endB, condition, number]) =>
      (number === 0 ? buildRetiredCable : buildCable)({ endA, endB, condition }),
    );
  const devicesArbitrary = fc.tuple(
    createDeviceArbitrary(portKeys),
    createDeviceArbitrary(portKeys),
  );
  fc.assert(
    fc.property(
      fc.array(cableArbitrary, { maxLength: 80, size: "max" }),
      devicesArbitrary,
      predicate,
    ),
    { numRuns: 400 },
  );
}

function getStatuses(cables, devices) {
  return checkConnection(cables, devices, registry).purposes.map(({ purpose, status }) => [
    purpose,
    status,
  ]);
}

it("lists every active cable with one end in each device exactly once", () => {
  assertProperty((cables, devices) => {
    const fitsDevices = (firstEnd, secondEnd) =>
      hasPort(devices[0].ports, firstEnd) && hasPort(devices[1].ports, secondEnd);
    const expectedCables = cables.filter(
      ({ status, endA, endB }) =>
        status === "active" && (fitsDevices(endA, endB) || fitsDevices(endB, endA)),
    );

    const { purposes, alsoFits } = checkConnection(cables, devices, registry);

    const listedCables = [...purposes.flatMap(({ groups }) => groups), ...alsoFits].flatMap(
      ({ working, faulty }) => [...working, ...faulty],
    );
    expect(listedCables.map(({ id }) => id).sort()).toEqual(
      expectedCables.map(({ id }) => id).sort(),
    );
  });
});

it("changes no status when the devices are swapped", () => {
  assertProperty((cables, [first, second]) => {
    expect(getStatuses(cables, [second, first])).toEqual(getStatuses(cables, [first, second]));
  });
});

it("changes no status when the ends of the cables are swapped", () => {
  assertProperty((cables, devices) => {
    const swappedCables = cables.map((cable) => ({ ...cable, endA: cable.endB, endB: cable.endA }));

    expect(getStatuses(swappedCables, devices)).toEqual(getStatuses(cables, devices));
  });
});

it("never routes through a retired or faulty cable", () => {
  const routedCables = [];

  assertProperty((cables, devices) => {
    const routes = checkConnection(cables, devices, registry).purposes.flatMap(
      (result) => result.routes,
    );
    routedCables.push(...routes.flatMap(({ adapter, cable }) => [adapter, cable]));
  });

  expect(routedCables.length).toBeGreaterThan(0);
  expect(
    routedCables.filter(({ status, condition }) => status === "retired" || condition === "faulty"),
  ).toEqual([]);
});

describe.each([
  ["common", PORT_KEYS],
  ["any", ALL_PORT_KEYS],
])("with %s ports", (_description, portKeys) => {
  it("makes a purpose direct when one of its suggestions is added", () => {
    assertProperty((cables, devices) => {
      for (const { purpose, suggestions } of checkConnection(cables, devices, registry).purposes) {
        for (const [endA, endB] of suggestions) {
          expect(getStatuses([...cables, buildCable({ endA, endB })], devices)).toContainEqual([
            purpose,
            "direct",
          ]);
        }
      }
    }, portKeys);
  });

  it("never suggests USB-A to USB-A or two Power ends", () => {
    const isDangerous = (pair) =>
      pair.every((end) => end === "usb-a") ||
      pair.every((end) => registry.getConnector(end).family === "power");

    assertProperty((_cables, devices) => {
      const { purposes } = checkConnection([], devices, registry);

      expect(purposes.flatMap(({ suggestions }) => suggestions).filter(isDangerous)).toEqual([]);
    }, portKeys);
  });
});
