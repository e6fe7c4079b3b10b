import { BUILT_IN_CONNECTORS } from "@/domain/connector/builtInConnectors";
import glyphs from "./glyphs.json";
import { buildPickerRows, listPickerGroups } from "./pickerRows";

function getKeys(rows) {
  return rows.flatMap((row) => row.connectors.map(({ key }) => key));
}

it("starts with the recent connectors", () => {
  const [firstRow] = buildPickerRows(
    listPickerGroups(BUILT_IN_CONNECTORS, ["rj45", "hdmi"], null),
    3,
  );

  expect([firstRow.heading, ...getKeys([firstRow])]).toEqual(["Recent", "rj45", "hdmi"]);
});

it("has a glyph for every built-in connector", () => {
  expect(Object.keys(glyphs.builtIn)).toEqual(BUILT_IN_CONNECTORS.map(({ key }) => key));
});

it("lists every connector once from any first section", () => {
  const keys = getKeys(listPickerGroups(BUILT_IN_CONNECTORS, ["hdmi"], "network"));

  expect(keys.sort()).toEqual(BUILT_IN_CONNECTORS.map(({ key }) => key).sort());
});
