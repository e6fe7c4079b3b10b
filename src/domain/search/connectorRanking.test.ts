import { BUILT_IN_CONNECTORS } from "@/domain/connector/builtInConnectors";
import { BUILT_IN_REGISTRY } from "../../../test/support/builders";
import { rankConnectors } from "./connectorRanking";

function rankLabels(query) {
  return rankConnectors(BUILT_IN_REGISTRY, query).map(({ label }) => label);
}

// The expected results are model-labelled.
const QUERIES_BY_LABEL = {
  HDMI: [
    "hdmi 2.1",
    "HDMI cable",
    "HDMI male",
    "hdmi2.1",
    "HDMI type A",
    "High Speed HDMI",
    "hdmi.",
    "hd",
  ],
  "HDMI socket": ["hdmi female", "hdmi extension", "hdmi adaptor"],
  "USB-C": [
    "usbc",
    "USB 3.1 Type-C",
    "usb c 100w",
    "Thunderbolt",
    "type c",
    "USB4",
    "usb 3.0 type c",
    "usb 3.2 gen 2 type-c",
    "usb/c",
  ],
  "USB-C socket": ["usb c female"],
  "USB-A": ["USB 3.0", "USB Type-A male", "usb 2.0"],
  "USB-B": ["USB 2.0 type B", "printer cable", "usb 2.0 b"],
  "Micro-USB": ["micro usb b", "USB 2.0 Micro-B", "microusb"],
  "Mini-USB": ["mini-b", "USB 2.0 mini", "mini usb female"],
  Lightning: ["iphone charger", "Apple Lightning"],
  "Mini HDMI": ["mini-hdmi", "hdmi type c"],
  "Micro HDMI": ["hdmi type d"],
  XLR: ["xlr female", "female xlr"],
  Optical: ["s/pdif", "optical adapter"],
  "Mini DisplayPort": ["Mini-DisplayPort", "thunderbolt 2"],
  DisplayPort: ["display port", "DisplayPort 1.4", "DP1.4"],
  DVI: ["DVI-D", "dvi dual link"],
  Ethernet: ["cat7", "Cat5e", "CAT-6 patch cable", "RJ-45", "network cable"],
  "3.5 mm jack": ["headphones", "aux", "3.5mm", "3.5mm stereo", "stereo jack", "3,5 mm", '1/8"'],
  "6.35 mm jack": ["guitar lead", "1/4 inch TRS", "6.3mm"],
  "Aerial (push-on)": ["tv aerial"],
  "Kettle (C13)": ["kettle lead", "IEC C13", "c14"],
  "Figure-8 (C7)": ["figure 8", "IEC C7"],
  "Mains socket": ["power strip"],
  "Serial (DB-9)": ["db9", "RS-232"],
};

it.each(
  Object.entries(QUERIES_BY_LABEL).flatMap(([label, queries]) =>
    queries.map((query) => [label, query]),
  ),
)("ranks %s first for %j", (expectedLabel, query) => {
  expect(rankLabels(query)[0]).toBe(expectedLabel);
});

it.each(["power", "audio", "video"])("lists exactly the %s family for its name", (family) => {
  expect(rankLabels(family).sort()).toEqual(
    BUILT_IN_CONNECTORS.filter((connector) => connector.family === family)
      .map(({ label }) => label)
      .sort(),
  );
});

it("ranks a socket after the plugs", () => {
  expect(rankLabels("hdmi")).toEqual(["HDMI", "Mini HDMI", "Micro HDMI", "HDMI socket"]);
});

it("finds nothing for an unknown connector", () => {
  expect(rankLabels("Garmin clip")).toEqual([]);
});

it("ranks every built-in connector first for its own label", () => {
  const labels = BUILT_IN_CONNECTORS.map(({ label }) => label);

  expect(labels.map((label) => rankLabels(label)[0])).toEqual(labels);
});
