import { buildCable, buildHdmiCable, buildLocation, buildRetiredCable } from "../support/builders";
import {
  expectButton,
  expectNoText,
  fillCableForm,
  getListedCableNames,
  performRowAction,
  pressButton,
} from "../support/interactions";
import { renderApp } from "../support/renderApp";

const drawer = buildLocation();
const records = {
  cables: [
    buildCable({ lengthCm: 91.44, locationId: drawer.id }),
    buildHdmiCable({ condition: "worn" }),
    buildRetiredCable(),
  ],
  locations: [drawer],
};

it.each([
  ["metric", "Total length, 1.91 m"],
  ["imperial", "Total length, 6.3 ft"],
])("shows the total active length in %s", async (unit, expectedName) => {
  await renderApp("/insights", { ...records, settings: { unit } });

  expectButton(expectedName);
});

it.each([
  ["Active, 2 cables", ["Desk charger", "HDMI TV"]],
  ["Retired, 1 cable", ["Frayed lead"]],
  ["No location, 1 cable", ["HDMI TV"]],
  ["USB-C, 1 cable", ["Desk charger"]],
  ["Worn, 1 cable", ["HDMI TV"]],
])("opens the cables behind “%s”", async (figureName, expectedNames) => {
  await renderApp("/insights", { ...records, settings: { listFilters: { favouritesOnly: true } } });

  await pressButton(figureName);

  expect(getListedCableNames()).toEqual(expectedNames);
});

it("shows zeros, the retired count and no donut when every cable is retired", async () => {
  await renderApp("/insights", { cables: [buildRetiredCable()] });

  expectButton("Total length, 0 m");
  expectButton("Retired, 1 cable");
  expectNoText("Condition");
});

it("does not reopen Retired for a cable added after the last retired one was deleted", async () => {
  await renderApp("/insights", { cables: [buildRetiredCable()] });
  await pressButton("Retired, 1 cable");
  await performRowAction(/^Frayed lead/, "Delete");
  await pressButton("Delete");

  await pressButton("Add cable");
  await fillCableForm();
  await pressButton("Save");

  expect(getListedCableNames()).toEqual(["USB-C to USB-C"]);
});
