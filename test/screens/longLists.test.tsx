import { range } from "es-toolkit";
import { screen } from "expo-router/testing-library";
import * as text from "@/domain/text";
import { generateCatalogue } from "../../dev/samples/generatedCatalogue";
import { buildCable, buildHdmiCable } from "../support/builders";
import { searchCables } from "../support/interactions";
import { renderApp } from "../support/renderApp";

it("ignores the late layout event of a row that a search has removed", async () => {
  await renderApp("/cables", { cables: [buildHdmiCable(), ...range(8).map(() => buildCable())] });
  const lastCell = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === "View" && props.index === 8,
  ).at(-1);
  const deliverLayout = lastCell.props.onLayout;
  await searchCables("hdmi");

  expect(() =>
    deliverLayout({ nativeEvent: { layout: { width: 390, height: 72 } } }),
  ).not.toThrow();
});

it("collates no cable name before Home appears", async () => {
  const compareSpy = jest.spyOn(text, "compareNames");

  await renderApp("/", {
    cables: generateCatalogue(500).cables.map((cable) => ({ ...cable, locationId: null })),
  });

  expect(compareSpy).not.toHaveBeenCalled();
});
