import { screen } from "expo-router/testing-library";
import {
  buildCable,
  buildDevice,
  buildHdmiCable,
  buildRetiredCable,
  buildRoomWithDrawer,
} from "../support/builders";
import {
  chooseOption,
  expectButton,
  expectNoText,
  expectText,
  getAccessibleName,
  pressButton,
  searchCables,
} from "../support/interactions";
import { renderApp } from "../support/renderApp";

const { drawer, locations } = buildRoomWithDrawer();
const laptop = buildDevice(["usb-c", "hdmi"]);
const tv = buildDevice(["hdmi"], { name: "Lounge TV", kind: "display" });
const camera = buildDevice(["micro-usb"], { name: "Old camera", kind: "camera" });
const lamp = buildDevice([], { name: "Lamp" });
const projectorLead = buildCable({ name: "Projector lead", endB: "hdmi", locationId: drawer.id });
const records = {
  cables: [projectorLead, buildCable()],
  devices: [laptop, tv, camera, lamp],
  locations,
};

function getPairUrl(first, second) {
  return `/compatibility?deviceId=${first.id}&otherDeviceId=${second.id}`;
}

describe("Device detail", () => {
  it("lists a fitting cable under its other end, with its location", async () => {
    await renderApp(`/devices/${tv.id}`, records);

    expectText("To USB-C");
    expectButton(/^Projector lead.*Study › Drawer 2$/);
  });

  it("opens the cable form with the port's end from Add one", async () => {
    await renderApp(`/devices/${camera.id}`, records);

    await pressButton("Add one for Micro-USB");

    expectButton("End A, Micro-USB");
  });

  it("says when a port has only faulty cables", async () => {
    await renderApp(`/devices/${tv.id}`, {
      devices: [tv],
      cables: [buildHdmiCable({ condition: "faulty" })],
    });

    expectText("Only faulty cables");
  });

  it("flags the tile of a port that has only faulty cables", async () => {
    await renderApp(`/devices/${laptop.id}`, {
      devices: [laptop],
      cables: [buildHdmiCable({ condition: "faulty" })],
    });

    expectButton("HDMI, Only faulty");
  });

  it("has no tile for a single port type", async () => {
    await renderApp(`/devices/${tv.id}`, records);

    expect(screen.queryByRole("button", { name: "HDMI, 1 cable" })).toBeNull();
  });

  it.each([
    ["folds long notes", "a ".repeat(200), 2],
    ["shows short notes in full", "65 W", undefined],
  ])("%s", async (_title, notes, expectedLineCount) => {
    await renderApp(`/devices/${tv.id}`, { devices: [{ ...tv, notes }] });

    expect(screen.getByText(notes).props.numberOfLines).toBe(expectedLineCount);
  });

  it("unfolds long notes on request", async () => {
    await renderApp(`/devices/${tv.id}`, { devices: [{ ...tv, notes: "a".repeat(400) }] });

    await pressButton("Show all notes");

    expect(screen.getByText(/^a+$/).props.numberOfLines).toBeUndefined();
  });

  it("says once that plugs fit", async () => {
    await renderApp(`/devices/${laptop.id}`, records);

    expect(screen.getAllByText(/^These plugs fit/)).toHaveLength(1);
  });

  it("connects to another device", async () => {
    await renderApp(`/devices/${laptop.id}`, records);

    await pressButton("Connect to another device");
    await chooseOption(/^Lounge TV/);

    expect(screen).toHavePathnameWithParams(getPairUrl(laptop, tv));
  });
});

it.each([
  ["Device detail", "/devices/router"],
  ["the Cable card", "/cables/barrel"],
  ["the check by cable", "/compatibility?cableId=barrel"],
  ["the check of two devices", `/compatibility?deviceId=router&otherDeviceId=${laptop.id}`],
])("warns about a DC barrel result on %s", async (_screenName, url) => {
  await renderApp(url, {
    cables: [buildCable({ id: "barrel", endB: "dc-barrel" })],
    devices: [laptop, buildDevice(["dc-barrel"], { id: "router", name: "Router" })],
  });

  expectText("Check the size, voltage and polarity");
});

describe("the check by device", () => {
  it("shows the cables of the chosen device", async () => {
    await renderApp("/devices", records);

    await pressButton("Check fit");
    await pressButton("Choose a device");
    await chooseOption(/^Lounge TV/);

    expectButton(/^Projector lead/);
  });

  it("offers every other device second, with its status", async () => {
    await renderApp(`/compatibility?deviceId=${laptop.id}`, records);

    await pressButton("Second device, not chosen");

    expect(screen.getAllByRole("radio").map(getAccessibleName)).toEqual([
      "Lamp, No known cable",
      "Lounge TV, Picture: 1 cable",
      "Old camera, Charging and data: no cable",
    ]);
  });

  it("shows only the linking cables, under their pair from the first device to the second", async () => {
    await renderApp(getPairUrl(tv, laptop), records);

    expect(screen.getByRole("heading", { name: "HDMI to USB-C" })).toBeOnTheScreen();
    expectNoText("Desk charger");
  });

  it("returns to the first device's ports when the second is cleared", async () => {
    await renderApp(getPairUrl(laptop, tv), records);

    await pressButton("Clear second device");

    expectButton(/^Desk charger/);
  });

  it("swaps the devices when the second is chosen as the first", async () => {
    await renderApp(getPairUrl(laptop, tv), records);

    await pressButton("First device, Work laptop");
    await chooseOption(/^Lounge TV/);

    expectButton("Second device, Work laptop");
  });

  it("links two devices with a cable added from a suggestion", async () => {
    await renderApp(getPairUrl(camera, laptop), records);

    await pressButton("Add Micro-USB to USB-C");
    await chooseOption("1 m");
    await pressButton("Save");

    expectText("You have a cable for charging and data");
  });
});

describe("the check by cable", () => {
  it("shows the devices that a searched-for cable fits", async () => {
    await renderApp("/compatibility", records);

    await chooseOption("By cable");
    await pressButton("Choose a cable");
    await searchCables("projector");
    await chooseOption(/^Projector lead/);

    expectButton("Lounge TV, HDMI port");
  });

  it("names an end that fits no device", async () => {
    await renderApp(`/compatibility?cableId=${projectorLead.id}`, { ...records, devices: [tv] });

    expectText("The USB-C end fits none of your devices");
  });

  it("offers no retired cable", async () => {
    await renderApp("/compatibility?cableId=retired", {
      ...records,
      cables: [buildCable(), buildRetiredCable({ id: "retired" })],
    });

    await pressButton("Choose a cable");

    expect(screen.getAllByRole("radio")).toHaveLength(1);
  });
});

it.each([
  ["no devices", "/compatibility", {}, "No devices yet"],
  ["nothing chosen", "/compatibility", records, "What fits what?"],
  ["a device with no ports", getPairUrl(laptop, lamp), records, "No ports yet"],
  [
    "no cable to suggest",
    getPairUrl(camera, tv),
    records,
    "Coilbox doesn’t know a cable for these two",
  ],
  [
    "no cables",
    "/compatibility?cableId=retired",
    { devices: [tv], cables: [buildRetiredCable({ id: "retired" })] },
    "No cables to check",
  ],
])("has a state for %s", async (_state, url, stateRecords, expectedText) => {
  await renderApp(url, stateRecords);

  expectText(expectedText);
});
