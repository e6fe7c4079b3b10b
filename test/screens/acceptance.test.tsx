import { onlineManager } from "@tanstack/react-query";
import { screen } from "expo-router/testing-library";
import {
  buildCable,
  buildDevice,
  buildHdmiCable,
  buildLinkedSnapshot,
  buildLocation,
} from "../support/builders";
import {
  chooseConnector,
  chooseOption,
  expectButton,
  expectText,
  fillCableForm,
  getListedCableNames,
  openTab,
  performRowAction,
  pressButton,
  searchCables,
  toggleCheckbox,
  toggleSwitch,
  typeText,
} from "../support/interactions";
import { renderApp } from "../support/renderApp";

async function addDevice(name, kind, portLabel) {
  await pressButton("Add device");
  await typeText("Name", name);
  await chooseOption(kind);
  await pressButton(`Add ${portLabel} port`);
  await pressButton("Save");
}

afterEach(() => onlineManager.setOnline(true));

it.each([
  ["Home", "Your box is empty"],
  ["Cables", "No cables yet"],
  ["Devices", "No devices yet"],
  ["Locations", "No locations yet"],
  ["Insights", "Nothing to count yet"],
])("shows the empty state of %s on a fresh install", async (tab, title) => {
  await renderApp();

  await openTab(tab);

  expectText(title);
});

it("lists an unnamed cable on Home under its category, named after its ends", async () => {
  await renderApp();

  await pressButton("Add cable");
  await pressButton("Choose end A");
  await chooseConnector("USB-C");
  await chooseConnector("USB-C");
  await typeText("Length", "100");
  await pressButton("Save");

  expect(screen.getByRole("heading", { name: "USB-C" })).toBeOnTheScreen();
  expectButton("USB-C to USB-C, 1 m, Unassigned");
});

it("stores 39.4 in as about 100 cm and shows it as 39.4 in", async () => {
  const { repository } = await renderApp("/cables/new?endA=usb-c&endB=usb-c", {
    settings: { unit: "imperial" },
  });

  await typeText("Length", "39.4");
  await pressButton("Save");
  await pressButton(/^USB-C to USB-C/);

  expectText("39.4 in (3.3 ft)");
  expect(repository.getSnapshot().cables[0].lengthCm).toBe(100.076);
});

it("finds only the HDMI cable for the search “tv”", async () => {
  await renderApp("/cables", { cables: [buildCable(), buildHdmiCable()] });

  await searchCables("tv");

  expect(getListedCableNames()).toEqual(["HDMI TV"]);
});

it("lists the USB-C cable under the USB-C port of a new laptop", async () => {
  await renderApp("/devices", { cables: [buildCable()] });

  await addDevice("Work laptop", "Laptop", "USB-C");
  await pressButton(/^Work laptop/);

  expect(screen.getByRole("heading", { name: "USB-C" })).toBeOnTheScreen();
  expectButton(/^Desk charger/);
});

it("marks the Micro-USB port of a new camera as having no cable", async () => {
  await renderApp("/devices", { cables: [buildCable()] });

  await addDevice("Old camera", "Camera", "Micro-USB");
  await pressButton(/^Old camera/);

  expectText("No cable owned");
});

describe("a cable retired as broken", () => {
  beforeEach(async () => {
    await renderApp("/cables", {
      cables: [buildCable(), buildHdmiCable({ lengthCm: 300 })],
      devices: [buildDevice(["usb-c"])],
    });
    await performRowAction(/^Desk charger/, "Retire");
    await chooseOption("Broken");
    await pressButton("Save");
  });

  it("leaves Home", async () => {
    await openTab("Home");

    expect(getListedCableNames()).toEqual(["HDMI TV"]);
  });

  it("leaves the compatibility results", async () => {
    await openTab("Devices");
    await pressButton(/^Work laptop/);

    expectText("No cable owned");
  });

  it("appears under Retired with its reason", async () => {
    await chooseOption("Retired 1");

    expectButton(/^Desk charger.*Broken/);
  });

  it("no longer counts towards the total length", async () => {
    await openTab("Insights");

    expectButton("Total length, 3 m");
  });
});

it("keeps Save disabled while a retirement has no reason", async () => {
  await renderApp("/cables", { cables: [buildCable()] });

  await performRowAction(/^Desk charger/, "Retire");
  await typeText("Note", "Chewed");

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

it("unassigns the 3 cables of a deleted location after a confirmation that counts them", async () => {
  const drawer = buildLocation();
  const cables = [1, 2, 3].map(() => buildCable({ locationId: drawer.id }));
  await renderApp("/locations", { cables, locations: [drawer] });

  await pressButton(/^Drawer 2/);
  await pressButton("Delete location");
  expectText("3 cables will become Unassigned.");
  await pressButton("Delete");
  await openTab("Cables");

  expect(screen.getAllByText("1 m · Unassigned")).toHaveLength(3);
});

describe("a favourited cable", () => {
  beforeEach(async () => {
    await renderApp("/cables", { cables: [buildCable(), buildHdmiCable()] });
    await toggleCheckbox("Favourite HDMI TV");
  });

  it("is the only one listed under the favourites filter", async () => {
    await pressButton("Filters");
    await toggleSwitch("Favourites only");
    await pressButton("Show 1 cable");

    expect(getListedCableNames()).toEqual(["HDMI TV"]);
  });

  it("appears in the Favourites strip of Home", async () => {
    await openTab("Home");

    expectButton(/^Favourite: HDMI TV/);
  });
});

it("returns to the empty state after Erase all is confirmed with ERASE", async () => {
  await renderApp("/", buildLinkedSnapshot().snapshot);

  await pressButton("Settings");
  await pressButton(/^Erase all data/);
  await typeText("Type ERASE to confirm", "ERASE");
  await pressButton("Erase");

  expectText("Your box is empty");
});

it("adds and edits a cable while the phone is offline", async () => {
  onlineManager.setOnline(false);
  await renderApp();

  await pressButton("Add cable");
  await fillCableForm();
  await pressButton("Save");
  await pressButton(/^USB-C to USB-C/);
  await pressButton("Edit cable");
  await typeText("Name", "Flight charger");
  await pressButton("Save");

  expect(screen.getByRole("heading", { name: "Flight charger" })).toBeOnTheScreen();
});
