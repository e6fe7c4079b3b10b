import { getConnectorRegistry } from "@/domain/connector/connectorRegistry";
import {
  buildCable,
  buildConnector,
  buildDevice,
  buildHdmiCable,
} from "../../../test/support/builders";
import { checkConnection } from "./connectionCheck";
import { getPairWarning } from "./pairWarnings";

const puck = buildConnector({ key: "custom-puck" });
const led = buildConnector({ key: "custom-led", label: "LED", family: "power" });
const registry = getConnectorRegistry([puck, led]);

/** Builds a device from its kind and its ports, such as "laptop usb-c hdmi". */
function parseDevice(text) {
  const [kind, ...connectors] = text.split(" ");
  return buildDevice(connectors, { kind });
}

/** Builds a cable from its ends and an optional condition, such as "hdmi/hdmi faulty". */
function parseCable(text) {
  const [endA, endB, condition = "good"] = text.split(/[/ ]/);
  return buildCable({ name: `${endA}/${endB}`, endA, endB, condition });
}

/** Returns one line for each purpose that the check shows, and one for Also fits. */
function summarizeCheck(firstText, secondText, cableTexts) {
  const { purposes, alsoFits } = checkConnection(
    cableTexts.map(parseCable),
    [parseDevice(firstText), parseDevice(secondText)],
    registry,
  );
  const listPairs = (groups) => groups.map(({ pair }) => pair.join("/"));
  const lines = purposes.map(({ purpose, status, groups, routes, suggestions }) => {
    const items = [
      ...routes.map(({ adapter, cable }) => `${adapter.name} + ${cable.name}`),
      ...suggestions.map((pair) => `get ${pair.join("/")}`),
      ...listPairs(groups),
    ];
    return `${purpose} ${status}: ${items.join(", ")}`;
  });
  return alsoFits.length > 0 ? [...lines, `also fits: ${listPairs(alsoFits).join(", ")}`] : lines;
}

const DONGLE_DRAWER = ["usb-c/usb-a", "usb-c/hdmi-socket", "hdmi/hdmi"];
const DONGLE_ANSWER = ["picture route: usb-c/hdmi-socket + hdmi/hdmi", "also fits: usb-c/usb-a"];

// The expected results are model-labelled.
it.each([
  [
    "laptop usb-c",
    "display hdmi usb-a",
    ["usb-c/usb-a"],
    ["picture none: get usb-c/hdmi", "also fits: usb-c/usb-a"],
  ],
  ["laptop usb-c", "display hdmi usb-a", DONGLE_DRAWER, DONGLE_ANSWER],
  ["laptop usb-c", "other hdmi usb-a", DONGLE_DRAWER, DONGLE_ANSWER],
  [
    "laptop usb-c hdmi",
    "phone usb-c",
    ["usb-c/hdmi", "usb-c/usb-c"],
    ["data direct: usb-c/usb-c", "also fits: hdmi/usb-c"],
  ],
  ["laptop usb-c hdmi", "phone usb-c", [], ["data none: get usb-c/usb-c"]],
  [
    "laptop hdmi",
    "display hdmi",
    ["hdmi/hdmi faulty"],
    ["picture faulty: get hdmi/hdmi, hdmi/hdmi"],
  ],
  ["laptop magsafe-3", "charger usb-c", [], ["charging none: get magsafe-3/usb-c"]],
  [
    "laptop usb-a usb-c",
    "charger usb-c",
    ["usb-a/usb-c"],
    ["charging none: get usb-c/usb-c", "also fits: usb-a/usb-c"],
  ],
  ["laptop magsafe-3", "phone usb-c", ["magsafe-3/usb-c"], ["also fits: magsafe-3/usb-c"]],
  [
    "phone lightning",
    "audio audio-3-5mm",
    ["lightning/audio-3-5mm-socket", "audio-3-5mm/audio-3-5mm"],
    ["sound route: lightning/audio-3-5mm-socket + audio-3-5mm/audio-3-5mm"],
  ],
  ["desktop displayport", "display dvi", [], ["picture none: get displayport/dvi"]],
  ["console hdmi", "display displayport", ["displayport/hdmi"], ["also fits: hdmi/displayport"]],
  [
    "console hdmi usb-c",
    "display hdmi",
    ["usb-c/hdmi"],
    ["picture none: get hdmi/hdmi", "also fits: usb-c/hdmi"],
  ],
  ["camera micro-hdmi micro-usb", "laptop hdmi usb-c", [], ["data none: get micro-usb/usb-c"]],
  [
    "display hdmi toslink",
    "audio hdmi toslink",
    ["toslink/toslink"],
    ["sound direct: toslink/toslink"],
  ],
  ["desktop usb-a", "display usb-a", ["usb-a/usb-a"], ["also fits: usb-a/usb-a"]],
  ["laptop hdmi", "display hdmi", ["hdmi/hdmi", "hdmi/hdmi-socket"], ["picture direct: hdmi/hdmi"]],
  [
    "laptop usb-c",
    "phone usb-c",
    ["usb-c/hdmi-socket", "hdmi/usb-c"],
    ["data none: get usb-c/usb-c"],
  ],
  [
    "other custom-puck",
    "charger usb-a",
    ["custom-puck/usb-a"],
    ["other direct: custom-puck/usb-a"],
  ],

  ["laptop usb-c", "charger usb-c usb-a", [], ["charging none: get usb-c/usb-c"]],
  ["laptop usb-c", "charger usb-a", ["usb-a/usb-c"], ["charging direct: usb-c/usb-a"]],
  [
    "desktop usb-c micro-hdmi",
    "display hdmi",
    [],
    ["picture none: get micro-hdmi/hdmi, get usb-c/hdmi"],
  ],
  [
    "laptop usb-c audio-3-5mm",
    "audio usb-c xlr audio-6-35mm",
    ["usb-c/usb-c"],
    ["sound direct: usb-c/usb-c"],
  ],
  [
    "phone usb-c",
    "audio usb-c audio-3-5mm",
    ["usb-c/usb-c"],
    ["sound none: get usb-c/audio-3-5mm", "data direct: usb-c/usb-c"],
  ],
  [
    "phone usb-c",
    "laptop usb-a",
    ["usb-c/usb-a-socket", "usb-a/usb-a"],
    ["data none: get usb-c/usb-a"],
  ],
  [
    "laptop usb-c",
    "display usb-c",
    ["usb-c/hdmi-socket", "hdmi/usb-c"],
    ["picture none: get usb-c/usb-c"],
  ],
  [
    "laptop usb-c",
    "display dvi",
    ["usb-c/hdmi-socket", "hdmi/dvi"],
    ["picture route: usb-c/hdmi-socket + hdmi/dvi"],
  ],
  ["other custom-puck", "other custom-puck", [], ["other none: get custom-puck/custom-puck"]],
  ["other custom-led", "other custom-led", [], []],
  ["desktop iec-c13", "display iec-c13", ["iec-c13/iec-c13"], ["also fits: iec-c13/iec-c13"]],
])("answers %j and %j with %j", (first, second, cables, expectedLines) => {
  expect(summarizeCheck(first, second, cables)).toEqual(expectedLines);
});

describe("for a computer and a screen with many ports", () => {
  const checkCables = (cables) =>
    summarizeCheck("desktop rj45 usb-c displayport hdmi", "display displayport hdmi rj45", cables);

  it("suggests at most three cables for each purpose while nothing is owned", () => {
    expect(checkCables([])).toEqual([
      "picture none: get hdmi/hdmi, get displayport/displayport, get displayport/hdmi",
      "network none: get rj45/rj45",
    ]);
  });

  it("omits the suggestions of other purposes once a cable is owned", () => {
    expect(checkCables(["hdmi/hdmi"])).toEqual(["picture direct: hdmi/hdmi"]);
  });

  it("orders purposes for the screen and their pairs by rule", () => {
    expect(
      checkCables(["rj45/rj45", "usb-c/hdmi", "displayport/displayport", "hdmi/hdmi"]),
    ).toEqual([
      "picture direct: hdmi/hdmi, displayport/displayport, usb-c/hdmi",
      "network direct: rj45/rj45",
    ]);
  });
});

it("offers at most three routes", () => {
  const sockets = ["hdmi", "displayport", "dvi", "vga"];
  const cables = sockets.flatMap((key) => [`usb-c/${key}-socket`, `${key}/${key}`]).map(parseCable);
  const devices = [parseDevice("laptop usb-c"), parseDevice(`display ${sockets.join(" ")}`)];

  expect(checkConnection(cables, devices, registry).purposes[0].routes).toHaveLength(3);
});

it("routes through the favourite of several cables", () => {
  const favouriteCable = buildHdmiCable({ favourite: true });
  const cables = [parseCable("usb-c/hdmi-socket"), buildHdmiCable(), favouriteCable];
  const devices = [parseDevice("laptop usb-c"), parseDevice("display hdmi")];

  expect(
    checkConnection(cables, devices, registry).purposes[0].routes.map(({ cable }) => cable),
  ).toEqual([favouriteCable]);
});

it.each([
  ["usb-a", "usb-a", "damage"],
  ["iec-c13", "iec-c13", "damage"],
  ["custom-led", "custom-led", "damage"],
  ["dc-barrel", "dc-barrel", "power"],
  ["usb-a", "dc-barrel", "power"],
  ["usb-c", "usb-c", undefined],
])("gives %s to %s the warning %j", (firstEnd, secondEnd, expectedWarning) => {
  expect(getPairWarning([firstEnd, secondEnd], registry)).toBe(expectedWarning);
});
