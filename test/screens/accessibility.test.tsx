import { screen } from "expo-router/testing-library";
import { AccessibilityInfo, Platform } from "react-native";
import { buildCable, buildDevice, buildHdmiCable } from "../support/builders";
import { getAccessibleName, getField, pressButton, searchCables } from "../support/interactions";
import { renderApp } from "../support/renderApp";

function expectAnnouncement(message) {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(message);
}

it("announces the number of search results", async () => {
  await renderApp("/cables", { cables: [buildCable(), buildHdmiCable()] });

  await searchCables("hdmi");

  expectAnnouncement("1 cable");
});

it("announces a changed port count", async () => {
  await renderApp("/devices/tv/edit", { devices: [buildDevice(["hdmi"], { id: "tv" })] });

  await pressButton("One more HDMI");

  expectAnnouncement("2 HDMI ports");
});

it("names each tab with its position", async () => {
  await renderApp();

  const expectedName = Platform.select({ ios: "Cables, tab, 2 of 5", android: "Cables, 2 of 5" });
  expect(screen.getByLabelText(expectedName)).toBeOnTheScreen();
});

it("keeps every radio group of the cable form in the native view tree", async () => {
  await renderApp("/cables/new");

  const groups = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === "View" && props.role === "radiogroup",
  );

  expect(groups.filter(({ props }) => props.collapsable === false).map(getAccessibleName)).toEqual([
    "Length unit",
    "Length presets",
    "Colour",
    "Condition",
    "Category",
  ]);
});

it("gives selected text a translucent background only where the platform does not", async () => {
  await renderApp("/cables/new");

  const expectedColour = Platform.select({ android: /^#\w{6}[0-6]\w$/, ios: /^#\w{6}$/ });
  expect(getField("Name").props.selectionColor).toMatch(expectedColour);
});
