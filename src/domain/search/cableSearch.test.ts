import fc from "fast-check";
import { applyDefaultFields } from "@/domain/cable/cableForm";
import { BUILT_IN_CONNECTORS } from "@/domain/connector/builtInConnectors";
import { getConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { formatDetailedLength, formatLength, UNIT_SYSTEMS } from "@/domain/length/length";
import { formatLocationPath } from "@/domain/location/location";
import { createCableArbitrary } from "../../../test/support/arbitraries";
import {
  BUILT_IN_REGISTRY,
  buildCable,
  buildConnector,
  buildHdmiCable,
  buildLocation,
} from "../../../test/support/builders";
import { parseCableQuery } from "./cableQuery";
import { createCableSearch } from "./cableSearch";
import { listNames } from "./connectorNames";

const room = buildLocation({ name: "Study", kind: "room" });
const bag = buildLocation({ name: "Travel bag", kind: "bag", parentId: room.id });

function searchCables(cables, query) {
  return createCableSearch(BUILT_IN_REGISTRY, [room, bag]).searchCables(cables, query);
}

/** Builds a cable with the name and category that the form would give it. */
function buildUnnamedCable(endA, endB = endA, overrides = {}) {
  return buildCable({
    endA,
    endB,
    ...applyDefaultFields({ endA, endB, name: "", category: null }, BUILT_IN_REGISTRY),
    ...overrides,
  });
}

it.each([
  ["Câble télé", "cable tele"],
  ["Câble télé", "TÉLÉ"],
  ["Cable tele", "télé"],
  ["Te\u0301le\u0301", "télé"],
  ["Зарядка", "зарядка"],
  ["Ёлка", "елка"],
  ["ΦΟΡΤΙΣΤΗΣ", "φορτιστής"],
  ["Straße", "STRASSE"],
  ["Ładowarka", "ladowarka"],
  ["Høyttaler", "hoyttaler"],
  ["IŞIK", "ışık"],
  ["İstanbul", "istanbul"],
  ["Sạc điện", "sac dien"],
  ["شَاحِن", "شاحن"],
  ["כֶּבֶל", "כבל"],
  ["手机数据线", "数据"],
  ["ｹｰﾌﾞﾙ", "ケーブル"],
  ["Dad's charger", "dad’s"],
  ["Dad’s charger", "dad's"],
  ['12" patch', "12”"],
  ["Wi‑Fi aerial", "wifi"],
  ["iPhone lead", "phone"],
  ["Spare 🔌", "🔌"],
])("finds %j with %j", (name, query) => {
  expect(searchCables([buildCable({ name })], query)).toHaveLength(1);
});

it("treats an Indic vowel sign as part of the spelling", () => {
  expect(searchCables([buildCable({ name: "केबल" })], "काबल")).toEqual([]);
});

it.each(["%", "_", "*", ".", "?", "\\", "[", "(", "'", "-"])(
  "treats %j as literal text",
  (character) => {
    const literalCable = buildCable({ name: `Lead ${character} spare` });

    expect(searchCables([literalCable, buildCable()], character)).toEqual([literalCable]);
  },
);

it("does not find 100W with 100%", () => {
  const copperCable = buildCable({ name: "100% copper" });

  expect(searchCables([copperCable, buildCable({ name: "100W" })], "100%")).toEqual([copperCable]);
});

it("requires every word, each in any field", () => {
  const whiteCable = buildHdmiCable({ colour: "White" });

  expect(searchCables([whiteCable, buildHdmiCable({ colour: "Black" })], "hdmi white")).toEqual([
    whiteCable,
  ]);
});

it.each(["usb c", "usbc", "USB-C", "usb  c hdmi"])(
  "finds only the USB-C cable with %j",
  (query) => {
    const usbCCable = buildCable({ name: "USB-C to HDMI", endB: "hdmi" });
    const microUsbCable = buildCable({
      name: "Micro-USB cable",
      category: "micro-usb",
      endA: "micro-usb",
      endB: "usb-a",
    });

    expect(searchCables([usbCCable, microUsbCable], query)).toEqual([usbCCable]);
  },
);

it.each(["3.5mm", "3.5 mm"])("finds a 3.5 mm jack with %j", (query) => {
  expect(searchCables([buildCable({ endA: "audio-3-5mm" })], query)).toHaveLength(1);
});

it.each(["name", "purpose", "notes", "colour"])("searches the %s", (field) => {
  expect(searchCables([buildCable({ [field]: "Teal" })], "teal")).toHaveLength(1);
});

it("searches the label of a custom connector", () => {
  const connector = buildConnector();
  const search = createCableSearch(getConnectorRegistry([connector]), []);

  expect(search.searchCables([buildCable({ endB: connector.key })], "puck")).toHaveLength(1);
});

it("does not match across the boundary of two fields", () => {
  expect(searchCables([buildCable({ purpose: "left", notes: "over" })], "leftover")).toEqual([]);
});

it("returns every cable for a blank query", () => {
  const cables = [buildCable(), buildHdmiCable()];

  expect(searchCables(cables, "  ")).toEqual(cables);
});

const dock = buildCable({ name: "Dock", endB: "hdmi" });
const dongle = buildUnnamedCable("usb-c", "hdmi-socket");

// The expected results of both tables are model-labelled.
it.each(
  [
    [
      buildUnnamedCable("mini-hdmi", "hdmi"),
      ["mini-hdmi", "mini hdmi", "minihdmi", "Mini-HDMI", "hdmi"],
    ],
    [
      buildUnnamedCable("mini-displayport", "hdmi"),
      ["Mini-DisplayPort", "mini display port", "mdp to hdmi"],
    ],
    [buildCable({ notes: "Cat 6" }), ["cat6", "cat-6", "cat 6"]],
    [buildCable({ notes: "Cat 5e" }), ["cat5", "cat5e"]],
    [buildCable({ notes: "Cat6a" }), ["cat 6a", "cat-6"]],
    [buildCable({ purpose: "living room" }), ["living-room", "livingroom"]],
    [buildCable({ name: "Wi-Fi aerial" }), ["wif", "wi fi"]],
    [
      buildUnnamedCable("audio-3-5mm"),
      ["aux", "aux cable", "3.5mm to 3.5mm", "jack to jack", "3,5mm", '1/8"'],
    ],
    [buildCable({ notes: "USB 3.0" }), ["usb 3"]],
    [buildCable({ notes: "SN12345" }), ["234"]],
    [buildUnnamedCable("rj45"), ["rj45", "RJ-45", "rj 45", "lan cables"]],
    [
      buildUnnamedCable("iec-c13", "mains-uk"),
      ["kettle lead", "kettle leads", "kettlelead", "c13 to uk plug", "Kettle (C13)", "power"],
    ],
    [buildUnnamedCable("usb-a", "usb-b"), ["usb type b", "USB Type-B", "a to b"]],
    [
      buildUnnamedCable("usb-a", "usb-c"),
      ["usb a to c", "usb to usb-c", "USB-A male to USB-C male"],
    ],
    [
      dock,
      [
        "USB-C to HDMI",
        "hdmi to usb c",
        "usb-c-to-hdmi",
        "usb-c/hdmi",
        "usb-c → hdmi",
        "usb c & hdmi",
        "hdmi?",
        "usb c to",
        "usb c to hd",
        "1m usb c to hdmi dock",
      ],
    ],
    [
      dongle,
      [
        "usb c to hdmi",
        "hdmi",
        "adapter",
        "adaptors",
        "dongle",
        "usb female",
        "usb c to hdmi female",
      ],
    ],
    [buildCable({ name: "Travel adapter" }), ["adapter", "adaptor", "adapters"]],
    [
      buildHdmiCable({ lengthCm: 200 }),
      ["hdmi 2m", "hdmi 200 cm", "2 metres", "2,0 m", "hdmi, 2m", "hdmi2m", "2000mm", "78.7 in"],
    ],
    [buildCable({ lengthCm: 182.88 }), ["6ft", "6 feet", "6’", "72 in", "1.83m"]],
    [buildCable({ name: "5m spare", lengthCm: 480 }), ["5 m"]],
    [buildCable({ locationId: bag.id }), ["travel bag", "study", "Study › Travel bag"]],
    [buildUnnamedCable("hdmi"), ["hdmi cable", "hdmi leads", "hdmi cord", "“hdmi”"]],
    [buildCable({ name: "Phone charger" }), ["chargers"]],
    [buildCable({ purpose: "Battery box for the TV" }), ["batteries", "boxes", "tvs"]],
    [buildCable({ purpose: "Phone to speaker" }), ["phone to speaker"]],
    [buildCable({ name: "Phone cable → speaker" }), ["Phone cable → speaker"]],
    [buildCable({ colour: "Grey" }), ["gray"]],
    [buildCable({ colour: "Space gray" }), ["grey"]],
    [buildCable({ notes: "HDMI线" }), ["hdmi"]],
  ].flatMap(([cable, queries]) => queries.map((query) => [query, cable.name, cable])),
)("%j finds %j", (query, _name, cable) => {
  expect(searchCables([cable], query)).toEqual([cable]);
});

it.each([
  ["cat6", buildCable({ notes: "Cat 5e" })],
  ["cat-6", buildCable({ notes: "Cat 5e" })],
  ["cat-6", buildCable({ notes: "Cat 5e", purpose: "Desk 6" })],
  ["cat 6", buildCable({ notes: "Cat 5e, bought 2016" })],
  ["mains", buildCable({ purpose: "Main bedroom" })],
  ["usb a to b", buildUnnamedCable("usb-a", "micro-usb")],
  ["tv", buildCable({ purpose: "short video" })],
  ["tom", buildCable({ purpose: "Dock to monitor" })],
  ["usb-c", buildUnnamedCable("usb-a", "micro-usb", { purpose: "USB-charger" })],
  ["thunderbolt 4", buildUnnamedCable("usb-c")],
  ["usb c to usb c", buildUnnamedCable("usb-a", "usb-c")],
  ["hdmi to hdmi", buildUnnamedCable("mini-hdmi", "hdmi")],
  ["hdmi socket", buildUnnamedCable("hdmi")],
  ["adapter", dock],
  ["hdmi 2m", buildHdmiCable({ lengthCm: 300 })],
  ["hdmi 200 cm", buildHdmiCable({ lengthCm: 300 })],
  ["3 m", buildUnnamedCable("audio-3-5mm")],
  ["5m", buildUnnamedCable("audio-3-5mm")],
  ["5m", buildCable({ notes: "1.5 m" })],
  ["바", buildCable({ name: "방" })],
  ["ハ", buildCable({ name: "バ" })],
])("%j does not find the cable of row %#", (query, cable) => {
  expect(searchCables([cable], query)).toEqual([]);
});

it("parses a repeated word once", () => {
  expect(parseCableQuery("spare hdmi ".repeat(500), BUILT_IN_REGISTRY)).toHaveLength(2);
});

describe("any cable is found by", () => {
  const getNamesOf = (key) => listNames(BUILT_IN_REGISTRY.getConnector(key));
  const joinEnds = (firstKey, secondKey) =>
    getNamesOf(firstKey).flatMap((first) =>
      getNamesOf(secondKey).map((second) => `${first} to ${second}`),
    );
  const cableArbitrary = createCableArbitrary(
    BUILT_IN_CONNECTORS.map(({ key }) => key),
    [room.id, bag.id],
  );

  it.each([
    ["its name", ({ name }) => [name, `${name} `]],
    [
      "the label and the aliases of either connector",
      ({ endA, endB }) => [endA, endB].flatMap(getNamesOf),
    ],
    [
      "its ends in both orders",
      ({ endA, endB }) => [...joinEnds(endA, endB), ...joinEnds(endB, endA)],
    ],
    [
      "its displayed length",
      ({ lengthCm }) =>
        lengthCm === null
          ? []
          : UNIT_SYSTEMS.flatMap((system) => [
              formatLength(lengthCm, system),
              formatDetailedLength(lengthCm, system),
            ]),
    ],
    ["its location", ({ locationId }) => [formatLocationPath([room, bag], locationId)]],
  ])("%s", (_subject, listQueries) => {
    fc.assert(
      fc.property(cableArbitrary, (cable) => {
        expect(
          listQueries(cable).filter((query) => searchCables([cable], query).length === 0),
        ).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });
});

it("accepts a query of any length", () => {
  expect(searchCables([buildCable()], "a".repeat(100_000))).toEqual([]);
});
