import { fireEvent, screen } from "expo-router/testing-library";
import {
  buildCable,
  buildDevice,
  buildHdmiCable,
  buildLocation,
  buildRetiredCable,
} from "../support/builders";
import type { createFakeRepository } from "../support/fakeRepository";
import {
  chooseOption,
  expectButton,
  expectNoText,
  fillCableForm,
  flushUpdates,
  getAccessibleName,
  getListedCableNames,
  openTab,
  performRowAction,
  pressButton,
  toggleCheckbox,
} from "../support/interactions";
import { renderApp, restartApp } from "../support/renderApp";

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

describe("a filter from Insights", () => {
  const savedFilters = { favouritesOnly: true, categories: ["usb-c"] };
  let repository: ReturnType<typeof createFakeRepository>;

  beforeEach(async () => {
    ({ repository } = await renderApp("/insights", {
      ...records,
      settings: { listFilters: savedFilters },
    }));
    await pressButton("Worn, 1 cable");
  });

  it.each([
    ["a restart", () => restartApp("/cables", repository)],
    ["a press on the tab", () => openTab("Cables")],
    ["its removal", () => pressButton("Remove filter Worn")],
  ])("gives way to the saved filters after %s", async (_event, endVisit) => {
    await endVisit();

    expect(
      screen.getAllByRole("button", { name: /^Remove filter/ }).map(getAccessibleName),
    ).toEqual(["Remove filter Favourites", "Remove filter USB-C"]);
  });

  it("is refined without overwriting the saved filters", async () => {
    await pressButton(/^Filters/);

    await toggleCheckbox("Category: HDMI");
    await pressButton(/^Show/);

    expect(repository.getSnapshot().settings.listFilters).toEqual(savedFilters);
  });
});

it("opens the cables of a donut segment", async () => {
  await renderApp("/insights", records);

  // Good takes the right half of the ring, and Worn the left.
  fireEvent(screen.getByRole("img", { name: /^Condition/ }), "responderRelease", {
    nativeEvent: { locationX: 8, locationY: 68 },
  });
  await flushUpdates();

  expect(getListedCableNames()).toEqual(["HDMI TV"]);
});

describe("the compatibility cards", () => {
  const buildDevices = (...portLists) =>
    portLists.map((ports, index) => buildDevice(ports, { name: `Device ${index + 1}` }));

  it("are absent when they have no rows", async () => {
    await renderApp("/insights", {
      cables: [buildCable()],
      devices: buildDevices(["usb-c"], ["usb-c"], ["usb-c"]),
    });

    expectNoText(/Might not need|No cable owned/);
  });

  it("open the cables with an end that fits nothing", async () => {
    await renderApp("/insights", {
      cables: [buildCable(), buildCable({ name: "Old lead", endB: "vga" })],
      devices: buildDevices(["usb-c"], ["usb-c"], ["usb-c"]),
    });

    await pressButton("VGA, 1 cable");

    expect(getListedCableNames()).toEqual(["Old lead"]);
  });

  it("open the device with a port that no cable fits", async () => {
    await renderApp("/insights", { cables: [buildCable()], devices: buildDevices(["dvi"]) });

    await pressButton("DVI, Device 1");

    expectButton("Edit device");
  });

  it("offer a choice among several such devices", async () => {
    await renderApp("/insights", {
      cables: [buildCable()],
      devices: buildDevices(["dvi"], ["dvi"]),
    });
    await pressButton("DVI, Device 1 and Device 2");

    await chooseOption(/^Device 2/);

    expect(screen.getByRole("heading", { name: "Device 2" })).toBeOnTheScreen();
  });

  it.each([
    [5, () => undefined],
    [6, () => pressButton("See all under No cable owned")],
  ])("show %d of six rows", async (expectedCount, expandCard) => {
    await renderApp("/insights", {
      cables: [buildCable()],
      devices: buildDevices(["dvi", "vga", "hdmi", "rca", "xlr", "rj45"]),
    });

    await expandCard();

    expect(screen.getAllByRole("button", { name: /Device 1$/ })).toHaveLength(expectedCount);
  });
});
