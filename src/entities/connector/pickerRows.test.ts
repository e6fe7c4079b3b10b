import { BUILT_IN_CONNECTORS } from "@/domain/connector/builtInConnectors";
import glyphs from "./glyphs.json";
import { buildPickerRows } from "./pickerRows";

function getKeys(rows) {
  return rows.flatMap((row) => row.connectors.map(({ key }) => key));
}

it.each([
  ["aux", ["audio-3-5mm", "audio-3-5mm-socket"]],
  ["kettle lead", ["iec-c13"]],
  ["Thunderbolt", ["usb-c", "mini-displayport"]],
  ["usb c", ["usb-c", "usb-c-socket"]],
  ["type c", ["usb-c"]],
])("finds connectors by label or alias with %j", (query, expectedKeys) => {
  expect(getKeys(buildPickerRows(BUILT_IN_CONNECTORS, ["hdmi"], query))).toEqual(expectedKeys);
});

it("starts with the recent connectors", () => {
  const [firstRow] = buildPickerRows(BUILT_IN_CONNECTORS, ["rj45", "hdmi"], "");

  expect([firstRow.heading, ...getKeys([firstRow])]).toEqual(["Recent", "rj45", "hdmi"]);
});

it("has a glyph for every built-in connector", () => {
  expect(Object.keys(glyphs.builtIn)).toEqual(BUILT_IN_CONNECTORS.map(({ key }) => key));
});
