import { buildCable, buildDevice, buildHdmiCable, buildLocation } from "../support/builders";
import {
  chooseOption,
  expectButton,
  getStackedRouteNames,
  pressButton,
} from "../support/interactions";
import { renderApp } from "../support/renderApp";

const drawer = buildLocation();
const laptop = buildDevice(["usb-c"]);
const cable = buildCable({ locationId: drawer.id });
const records = { cables: [cable], devices: [laptop], locations: [drawer] };

it("returns to a device that is already in the stack", async () => {
  await renderApp("/devices", records);
  await pressButton(/^Work laptop/);
  await pressButton(/^Desk charger/);

  await pressButton(/^Work laptop/);

  expect(getStackedRouteNames()).toEqual(["(tabs)", "devices/[id]/index"]);
});

it("returns to a cable that is already in the stack", async () => {
  await renderApp("/", records);
  await pressButton(/^Desk charger/);
  await pressButton("Location, Drawer 2");

  await pressButton(/^Desk charger/);

  expect(getStackedRouteNames()).toEqual(["(tabs)", "cables/[id]/index"]);
});

it("returns to a location that is already in the stack", async () => {
  await renderApp("/locations", records);
  await pressButton(/^Drawer 2/);
  await pressButton(/^Desk charger/);

  await pressButton("Location, Drawer 2");

  expect(getStackedRouteNames()).toEqual(["(tabs)", "locations/[id]"]);
});

it("pushes the card of another cable above the first", async () => {
  await renderApp("/", { ...records, cables: [cable, buildCable({ name: "Spare" })] });
  await pressButton(/^Desk charger/);
  await pressButton(/^Work laptop/);

  await pressButton(/^Spare/);

  expect(getStackedRouteNames()).toEqual([
    "(tabs)",
    "cables/[id]/index",
    "devices/[id]/index",
    "cables/[id]/index",
  ]);
});

it("returns to the card under a location that is deleted", async () => {
  await renderApp(`/cables/${cable.id}`, records);
  await pressButton("Location, Drawer 2");

  await pressButton("Delete location");
  await pressButton("Delete");

  expectButton("Location, Unassigned");
});

it("leaves the check on Choose a cable after its cable is deleted", async () => {
  await renderApp(`/compatibility?cableId=${cable.id}`, {
    ...records,
    cables: [cable, buildHdmiCable()],
  });
  await pressButton(/^Work laptop/);
  await pressButton(/^Desk charger/);
  await pressButton("Retire");
  await chooseOption("Lost");
  await pressButton("Save");
  await pressButton("Delete");
  await pressButton("Delete");

  await pressButton("Back");

  expectButton("Choose a cable");
});
