import { screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { pressBackButton, swipeBack } from "../support/backNavigation";
import {
  buildCable,
  buildConnector,
  buildDevice,
  buildLocation,
  buildRetiredCable,
} from "../support/builders";
import { createFilePicker } from "../support/files";
import {
  chooseOption,
  expectButton,
  expectNoText,
  expectText,
  pressButton,
  toggleSwitch,
  typeText,
} from "../support/interactions";
import { renderApp } from "../support/renderApp";

const records = {
  cables: [buildCable({ id: "cable" })],
  connectors: [buildConnector()],
  devices: [buildDevice([], { id: "laptop" })],
  locations: [buildLocation({ name: "Study", kind: "room" })],
};

it("closes an open sheet and stays on the screen", async () => {
  await renderApp("/cables/new");
  await pressButton("Choose end A");

  await pressBackButton();

  expectButton("Choose end A");
});

it("closes a dialog before the sheet under it", async () => {
  await renderApp("/settings/connectors", records);
  await pressButton(/^Watch puck/);
  await pressButton("Delete connector");

  await pressBackButton();

  expectNoText("Delete Watch puck?");
  expectText("Edit connector");
});

describe.each(["/cables/new", "/cables/cable/edit", "/devices/new", "/devices/laptop/edit"])(
  "the form at %s",
  (url) => {
    const navigateBack = Platform.OS === "ios" ? swipeBack : pressBackButton;

    it("closes at once while it is unchanged", async () => {
      await renderApp(url, records);

      await navigateBack();

      expect(screen).toHavePathname("/");
    });

    it("asks before it discards a change", async () => {
      await renderApp(url, records);
      await typeText("Name", "Spare");

      await navigateBack();

      expectText("Discard your changes?");
    });
  },
);

it("ignores Back while a form is saving", async () => {
  const { repository } = await renderApp("/cables/cable/edit", records);
  await typeText("Name", "Spare");
  repository.pauseNextWrite();
  await pressButton("Save");

  await pressBackButton();

  expect(screen.getByRole("button", { name: "Save" })).toBeBusy();
});

it.each([
  ["a location's room", "/locations", "Add location", () => chooseOption("Study")],
  ["a location's kind", "/locations", "Add location", () => chooseOption("Bag")],
  ["a connector's family", "/settings/connectors", /^Watch puck/, () => chooseOption("Power")],
  ["a retirement's reason", "/cables/cable", "Retire", () => chooseOption("Lost")],
  ["a filter", "/cables", "Filters", () => toggleSwitch("Favourites only")],
  ["an invalid length range", "/cables", "Filters", () => typeText("Longest length in cm", "x")],
])("asks before a sheet discards %s", async (_subject, url, buttonName, changeField) => {
  await renderApp(url, records);
  await pressButton(buttonName);
  await changeField();

  await pressBackButton();

  expectText("Discard your changes?");
});

describe.each([
  ["an import", "/settings", "Replace", () => pressButton(/^Import catalogue/)],
  [
    "an erase",
    "/settings",
    "Erase",
    async () => {
      await pressButton(/^Erase all data/);
      await typeText("Type ERASE to confirm", "ERASE");
    },
  ],
  ["a deletion", "/devices/laptop/edit", "Delete", () => pressButton("Delete device")],
  [
    "a retirement",
    "/cables/cable",
    "Save",
    async () => {
      await pressButton("Retire");
      await chooseOption("Lost");
    },
  ],
])("while %s is being written", (_subject, url, confirmLabel, openConfirmation) => {
  beforeEach(async () => {
    const { repository } = await renderApp(url, records, { pickFile: createFilePicker() });
    await openConfirmation();
    repository.pauseNextWrite();
    await pressButton(confirmLabel);
  });

  it.each([
    ["Back", pressBackButton],
    ["Cancel", () => pressButton("Cancel")],
  ])("%s leaves its busy confirmation on screen", async (_controlName, dismiss) => {
    await dismiss();

    expect(screen.getByRole("button", { name: confirmLabel })).toBeBusy();
  });
});

describe.each(["/cables", "/locations/unassigned"])("in selection mode on %s", (url) => {
  beforeEach(async () => {
    await renderApp(url, records);
    await pressButton("Select");
    await pressButton("Select all");
  });

  it("Back leaves that mode and stays on the screen", async () => {
    await pressBackButton();

    expectButton("Select");
  });

  it("Back closes a sheet and keeps the selection", async () => {
    await pressButton("Move");

    await pressBackButton();

    expectText("1 selected");
  });
});

it("closes a form that covers a screen in selection mode", async () => {
  await renderApp("/cables", { cables: [buildRetiredCable()] });
  await chooseOption(/^Retired/);
  await pressButton("Select");
  await chooseOption(/^Active/);
  await pressButton("Add cable");

  await pressBackButton();

  expectText("0 selected");
});
