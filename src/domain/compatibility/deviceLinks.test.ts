import fc from "fast-check";
import { getConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { hasPort } from "@/domain/device/device";
import { createCableArbitrary, createDeviceArbitrary } from "../../../test/support/arbitraries";
import {
  BUILT_IN_REGISTRY,
  buildCable,
  buildConnector,
  buildDevice,
} from "../../../test/support/builders";
import { findLinkingCables, suggestLinks } from "./deviceLinks";

function findLinkPairs(endsList, firstPorts, secondPorts) {
  const cables = endsList.map(([endA, endB]) => buildCable({ endA, endB }));
  return findLinkingCables(
    cables,
    buildDevice(firstPorts),
    buildDevice(secondPorts),
    BUILT_IN_REGISTRY,
  ).map(({ pair }) => pair);
}

function suggestPairs(firstPorts, secondPorts, registry = BUILT_IN_REGISTRY) {
  return suggestLinks(buildDevice(firstPorts), buildDevice(secondPorts), registry).map(
    ({ pair }) => pair,
  );
}

describe("findLinkingCables", () => {
  it("writes a pair from the first device to the second", () => {
    expect(findLinkPairs([["usb-c", "hdmi"]], ["hdmi"], ["usb-c"])).toEqual([["hdmi", "usb-c"]]);
  });

  it("does not link with a cable whose ends both fit only the first device", () => {
    expect(findLinkPairs([["usb-c", "hdmi"]], ["usb-c", "hdmi"], ["rj45"])).toEqual([]);
  });

  it("does not link with an extension lead", () => {
    expect(findLinkPairs([["hdmi", "hdmi-socket"]], ["hdmi"], ["hdmi"])).toEqual([]);
  });

  it("lists a cable that fits both ways round once", () => {
    expect(findLinkPairs([["hdmi", "usb-c"]], ["usb-c", "hdmi"], ["usb-c", "hdmi"])).toEqual([
      ["usb-c", "hdmi"],
    ]);
  });

  it("orders pairs as video, USB, audio, network and power", () => {
    const ports = ["dc-barrel", "rj45", "rca", "usb-c", "hdmi"];

    const pairs = findLinkPairs(
      ports.map((key) => [key, key]),
      ports,
      ports,
    );

    expect(pairs.map(([key]) => key)).toEqual(["hdmi", "usb-c", "rca", "rj45", "dc-barrel"]);
  });
});

describe("for any cables and two devices", () => {
  const keys = ["usb-c", "usb-a", "hdmi", "rj45"];
  const inputs = [
    fc.array(createCableArbitrary(keys)),
    createDeviceArbitrary(keys),
    createDeviceArbitrary(keys),
  ];

  function findLinkedIds(cables, first, second) {
    return findLinkingCables(cables, first, second, BUILT_IN_REGISTRY).flatMap((link) =>
      link.cables.map(({ id }) => id),
    );
  }

  it("exactly the active cables with one end in each device link them, once each", () => {
    fc.assert(
      fc.property(...inputs, (cables, first, second) => {
        const fitsDevices = (firstEnd, secondEnd) =>
          hasPort(first.ports, firstEnd) && hasPort(second.ports, secondEnd);
        const expectedIds = cables
          .filter(
            ({ status, endA, endB }) =>
              status === "active" && (fitsDevices(endA, endB) || fitsDevices(endB, endA)),
          )
          .map(({ id }) => id);

        expect(findLinkedIds(cables, first, second).sort()).toEqual(expectedIds.sort());
      }),
    );
  });

  it("linking is symmetric", () => {
    fc.assert(
      fc.property(...inputs, (cables, first, second) => {
        expect(findLinkedIds(cables, first, second).sort()).toEqual(
          findLinkedIds(cables, second, first).sort(),
        );
      }),
    );
  });

  it("swapping the ends changes neither the cables nor their order", () => {
    fc.assert(
      fc.property(...inputs, (cables, first, second) => {
        const swappedCables = cables.map((cable) => ({
          ...cable,
          endA: cable.endB,
          endB: cable.endA,
        }));

        expect(findLinkedIds(swappedCables, first, second)).toEqual(
          findLinkedIds(cables, first, second),
        );
      }),
    );
  });
});

describe("suggestLinks", () => {
  it("suggests a common pair in either order", () => {
    expect(suggestPairs(["micro-usb"], ["usb-c"])).toEqual([["micro-usb", "usb-c"]]);
  });

  it.each(["usb-a", "iec-c13", "dc-barrel", "mains-uk"])(
    "never suggests %s at both ends",
    (key) => {
      expect(suggestPairs([key], [key])).toEqual([]);
    },
  );

  it.each([
    ["audio", 1],
    ["power", 0],
  ])("gives a shared custom %s connector %d suggestion", (family, expectedCount) => {
    const connector = buildConnector({ family });

    expect(
      suggestPairs([connector.key], [connector.key], getConnectorRegistry([connector])),
    ).toHaveLength(expectedCount);
  });
});
