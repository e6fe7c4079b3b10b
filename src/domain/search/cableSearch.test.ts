import { getConnectorRegistry } from "@/domain/connector/connectorRegistry";
import {
  BUILT_IN_REGISTRY,
  buildCable,
  buildConnector,
  buildHdmiCable,
} from "../../../test/support/builders";
import { createCableSearch } from "./cableSearch";

function searchCables(cables, query) {
  return createCableSearch(BUILT_IN_REGISTRY).searchCables(cables, query);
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
    const microUsbCable = buildCable({ name: "Micro-USB cable", endA: "micro-usb", endB: "usb-a" });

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
  const search = createCableSearch(getConnectorRegistry([connector]));

  expect(search.searchCables([buildCable({ endB: connector.key })], "puck")).toHaveLength(1);
});

it("does not match across the boundary of two fields", () => {
  expect(searchCables([buildCable({ purpose: "left", notes: "over" })], "leftover")).toEqual([]);
});

it("returns every cable for a blank query", () => {
  const cables = [buildCable(), buildHdmiCable()];

  expect(searchCables(cables, "  ")).toEqual(cables);
});
