import { screen } from "expo-router/testing-library";
import {
  buildCable,
  buildDevice,
  buildRetiredCable,
  buildRoomWithDrawer,
} from "../support/builders";
import {
  chooseOption,
  expectButton,
  expectNoText,
  expectText,
  getAccessibleName,
  getField,
  pressButton,
  toggleCheckbox,
  typeText,
} from "../support/interactions";
import { CURRENT_TIME, renderApp } from "../support/renderApp";

const { drawer, locations } = buildRoomWithDrawer();

async function openCard(cable, records = {}) {
  const { repository, services } = await renderApp(`/cables/${cable.id}`, {
    cables: [cable],
    locations,
    ...records,
  });
  return { services, getCables: () => repository.getSnapshot().cables };
}

it("shows every field", async () => {
  await openCard(
    buildCable({
      endB: "hdmi",
      lengthCm: 180,
      colour: "Grey",
      purpose: "Slides",
      condition: "worn",
      locationId: drawer.id,
      notes: "4K at 60 Hz",
      updatedAt: "2027-07-01T12:00:00.000Z",
    }),
  );

  for (const text of [
    "Desk charger",
    "Worn",
    "USB-C · Slides",
    "HDMI",
    "1.8 m",
    "Study › Drawer 2",
    "Grey",
    "4K at 60 Hz",
    "3 Jan 2027, 18:20",
    "1 Jul 2027, 13:00",
  ]) {
    expectText(text);
  }
});

it("lists the devices that the cable fits, with their ports", async () => {
  await openCard(buildCable({ endB: "hdmi" }), {
    devices: [buildDevice(["usb-c", "hdmi"]), buildDevice(["rj45"], { name: "Router" })],
  });

  expectButton("Work laptop, USB-C and HDMI ports");
  expectNoText("Router");
});

it("opens the whole of a long Fits list in the compatibility check", async () => {
  await openCard(buildCable(), {
    devices: [1, 2, 3, 4, 5, 6, 7].map((number) =>
      buildDevice(["usb-c"], { name: `Phone ${number}` }),
    ),
  });

  await pressButton("See all devices");

  expectButton("Phone 7, USB-C port");
});

it("sets lastViewedAt and nothing else when it opens", async () => {
  const cable = buildCable();

  const { getCables } = await openCard(cable);

  expect(getCables()).toEqual([{ ...cable, lastViewedAt: CURRENT_TIME }]);
});

it("moves the cable", async () => {
  await openCard(buildCable());

  await pressButton("Move");
  await chooseOption(/^Drawer 2/);

  expectButton("Location, Study › Drawer 2");
});

it("duplicates the cable through a prefilled form", async () => {
  const cable = buildCable({
    lengthCm: 100.076,
    colour: "Red",
    locationId: drawer.id,
    notes: "60 W",
  });
  const { getCables } = await openCard(cable);

  await pressButton("Duplicate");
  await pressButton("Save");

  const timestamps = {
    createdAt: CURRENT_TIME,
    updatedAt: CURRENT_TIME,
    lastViewedAt: CURRENT_TIME,
  };
  expect(getCables()[1]).toEqual({
    ...cable,
    ...timestamps,
    id: expect.stringMatching(/^generated/),
  });
});

it("retires the cable with its reason, note and time", async () => {
  const { getCables } = await openCard(buildCable());

  await pressButton("Retire");
  await chooseOption("Gave away");
  await typeText("Note", "To a neighbour");
  await pressButton("Save");

  expect(getCables()[0]).toMatchObject({
    status: "retired",
    retiredReason: "given-away",
    retiredNote: "To a neighbour",
    retiredAt: CURRENT_TIME,
    updatedAt: CURRENT_TIME,
  });
});

it("refuses a retirement note of over 200 characters", async () => {
  await openCard(buildCable());

  await pressButton("Retire");
  await chooseOption("Lost");
  await typeText("Note", "a".repeat(201));
  await pressButton("Save");

  expectText("Use at most 200 characters");
});

it.each(["Close", "Cancel"])(
  "asks before %s discards the text typed in a sheet",
  async (buttonName) => {
    await openCard(buildCable());
    await pressButton("Retire");
    await typeText("Note", "Chewed");

    await pressButton(buttonName);
    await pressButton("Keep editing");

    expect(getField("Note")).toHaveDisplayValue("Chewed");
  },
);

it("hides a sheet from screen readers while a dialog covers it", async () => {
  await openCard(buildCable());
  await pressButton("Retire");
  await typeText("Note", "Chewed");

  await pressButton("Close");

  expect(screen.getAllByRole("button").map(getAccessibleName)).toEqual(["Keep editing", "Discard"]);
});

it("closes a sheet with typed text after Discard", async () => {
  await openCard(buildCable());
  await pressButton("Retire");
  await typeText("Note", "Chewed");

  await pressButton("Cancel");
  await pressButton("Discard");

  expectButton("Retire");
});

it.each([
  ["a favourite", buildCable(), () => toggleCheckbox("Favourite Desk charger")],
  [
    "a retirement",
    buildCable(),
    async () => {
      await pressButton("Retire");
      await chooseOption("Lost");
      await pressButton("Save");
    },
  ],
  ["a restoration", buildRetiredCable(), () => pressButton("Restore")],
])("triggers one haptic for %s", async (_action, cable, performAction) => {
  const { services } = await openCard(cable);

  await performAction();

  expect(services.triggerHaptic).toHaveBeenCalledTimes(1);
});

describe("a retired cable", () => {
  const cable = buildRetiredCable({ retiredNote: "Split" });

  it("shows its reason, note and date in place of Fits", async () => {
    await openCard(cable, { devices: [buildDevice(["usb-c"])] });

    for (const label of ["Reason, Broken", "Note, Split", "Date, 3 Jan 2027, 18:20"]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expectNoText("Fits");
  });

  it("loses its reason, note and date when it is restored", async () => {
    const { getCables } = await openCard(cable);

    await pressButton("Restore");

    expect(getCables()[0]).toMatchObject({
      status: "active",
      retiredReason: null,
      retiredNote: null,
      retiredAt: null,
      updatedAt: CURRENT_TIME,
    });
  });

  it("is deleted after a confirmation, which closes the card", async () => {
    const { getCables } = await openCard(cable);

    await pressButton("Delete");
    await pressButton("Delete");

    expect(getCables()).toEqual([]);
    expect(screen).toHavePathname("/");
  });
});

it("names an end that fits no device although the other end fits", async () => {
  await openCard(buildCable({ endA: "usb-a", endB: "apple-30-pin" }), {
    devices: [buildDevice(["usb-a"])],
  });

  expectText("The Apple 30-pin end fits none of your devices");
});

it("shows the location above the actions", async () => {
  await openCard(buildCable());

  expect(
    screen.getAllByRole("button", { name: /^(Location|Move)/ }).map(getAccessibleName),
  ).toEqual(["Location, Unassigned", "Move"]);
});
