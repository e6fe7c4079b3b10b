import { screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import {
  buildCable,
  buildConnector,
  buildDevice,
  buildLocation,
  buildRetiredCable,
  buildSnapshot,
} from "../support/builders";
import { createFilePicker } from "../support/files";
import {
  chooseOption,
  expectButton,
  expectChosen,
  expectText,
  expectToast,
  getField,
  pressButton,
  searchCables,
  toggleCheckbox,
  typeText,
} from "../support/interactions";
import { renderApp } from "../support/renderApp";

const records = buildSnapshot({
  cables: [buildCable({ id: "active" }), buildRetiredCable({ id: "retired" })],
  connectors: [buildConnector()],
  devices: [buildDevice(["usb-c"], { id: "laptop" })],
  locations: [buildLocation({ id: "drawer" })],
  settings: { listFilters: { conditions: ["good"] } },
});

const expectValue = (label, value) => () => expect(getField(label)).toHaveDisplayValue(value);
const expectOpenDialog = (title) => () => expectText(title);

/** Each write of the UI: how to reach it, how to trigger it, and what must remain afterwards. */
const WRITES = [
  {
    name: "adding a cable",
    url: "/cables/new?endA=hdmi&endB=hdmi",
    toast: "Couldn’t save the cable",
    prepare: () => typeText("Length", "75"),
    trigger: () => pressButton("Save"),
    expectInput: expectValue("Length", "75"),
  },
  {
    name: "adding a cable and another",
    url: "/cables/new?endA=hdmi&endB=hdmi",
    toast: "Couldn’t save the cable",
    prepare: () => typeText("Length", "75"),
    trigger: () => pressButton("Save and add another"),
    expectInput: expectValue("Length", "75"),
  },
  {
    name: "editing a cable",
    url: "/cables/active/edit",
    toast: "Couldn’t save the cable",
    prepare: () => typeText("Notes", "60 W"),
    trigger: () => pressButton("Save"),
    expectInput: expectValue("Notes", "60 W"),
  },
  {
    name: "starring",
    url: "/cables",
    toast: "Couldn’t change the favourite",
    trigger: () => toggleCheckbox("Favourite Desk charger"),
    expectInput: () => expect(screen.getByRole("checkbox")).not.toBeChecked(),
  },
  {
    name: "moving",
    url: "/cables/active",
    toast: "Couldn’t move the cable",
    prepare: () => pressButton("Move"),
    trigger: () => chooseOption(/^Drawer 2/),
    expectInput: () => expectChosen(/^Unassigned/),
  },
  {
    name: "retiring",
    url: "/cables/active",
    toast: "Couldn’t retire the cable",
    async prepare() {
      await pressButton("Retire");
      await chooseOption("Lost");
      await typeText("Note", "On the train");
    },
    trigger: () => pressButton("Save"),
    expectInput: expectValue("Note", "On the train"),
  },
  {
    name: "restoring",
    url: "/cables/retired",
    toast: "Couldn’t restore the cable",
    trigger: () => pressButton("Restore"),
    expectInput: () => expectText("Broken"),
  },
  {
    name: "deleting a cable",
    url: "/cables/retired",
    toast: "Couldn’t delete the cable",
    prepare: () => pressButton("Delete"),
    trigger: () => pressButton("Delete"),
    expectInput: expectOpenDialog("Delete Frayed lead?"),
  },
  {
    name: "saving a device",
    url: "/devices/new",
    toast: "Couldn’t save the device",
    async prepare() {
      await typeText("Name", "Pixel");
      await chooseOption("Phone");
    },
    trigger: () => pressButton("Save"),
    expectInput: expectValue("Name", "Pixel"),
  },
  {
    name: "deleting a device",
    url: "/devices/laptop/edit",
    toast: "Couldn’t delete the device",
    prepare: () => pressButton("Delete device"),
    trigger: () => pressButton("Delete"),
    expectInput: expectOpenDialog("Delete Work laptop?"),
  },
  {
    name: "saving a location",
    url: "/locations",
    toast: "Couldn’t save the location",
    async prepare() {
      await pressButton("Add location");
      await typeText("Location name", "Loft");
    },
    trigger: () => pressButton("Save"),
    expectInput: expectValue("Location name", "Loft"),
  },
  {
    name: "deleting a location",
    url: "/locations/drawer",
    toast: "Couldn’t delete the location",
    prepare: () => pressButton("Delete location"),
    trigger: () => pressButton("Delete"),
    expectInput: expectOpenDialog("Delete Drawer 2?"),
  },
  {
    name: "saving a connector",
    url: "/settings/connectors",
    toast: "Couldn’t save the connector",
    async prepare() {
      await pressButton(/^Watch puck/);
      await typeText("Connector name", "Band clip");
    },
    trigger: () => pressButton("Save"),
    expectInput: expectValue("Connector name", "Band clip"),
  },
  {
    name: "deleting a connector",
    url: "/settings/connectors",
    toast: "Couldn’t delete the connector",
    async prepare() {
      await pressButton(/^Watch puck/);
      await pressButton("Delete connector");
    },
    trigger: () => pressButton("Delete"),
    expectInput: expectOpenDialog("Delete Watch puck?"),
  },
  {
    name: "changing the unit",
    url: "/settings",
    toast: "Couldn’t save your choice",
    trigger: () => chooseOption("Imperial"),
    expectInput: () => expectChosen("Metric"),
  },
  {
    name: "sorting",
    url: "/cables",
    toast: "Couldn’t save your choice",
    prepare: () => pressButton("Sort"),
    trigger: () => chooseOption("Length"),
    expectInput: () => expectChosen("Newest"),
  },
  {
    name: "applying filters",
    url: "/cables",
    toast: "Couldn’t save your choice",
    async prepare() {
      await pressButton(/^Filters/);
      await typeText("Shortest length in cm", "50");
    },
    trigger: () => pressButton(/^Show/),
    expectInput: expectValue("Shortest length in cm", "50"),
  },
  {
    name: "removing a filter",
    url: "/cables",
    toast: "Couldn’t save your choice",
    trigger: () => pressButton("Remove filter Good"),
    expectInput: () => expectButton("Remove filter Good"),
  },
  {
    name: "clearing filters",
    url: "/cables",
    toast: "Couldn’t save your choice",
    prepare: () => searchCables("scart"),
    trigger: () => pressButton("Clear filters"),
    expectInput: expectValue("Search cables", "scart"),
  },

  {
    name: "importing",
    url: "/settings",
    toast: "Couldn’t import the catalogue",
    prepare: () => pressButton(/^Import catalogue/),
    trigger: () => pressButton("Replace"),
    expectInput: expectOpenDialog("Replace your catalogue?"),
  },
  {
    name: "erasing",
    url: "/settings",
    toast: "Couldn’t erase your data",
    async prepare() {
      await pressButton(/^Erase all data/);
      await typeText("Type ERASE to confirm", "ERASE");
    },
    trigger: () => pressButton("Erase"),
    expectInput: expectValue("Type ERASE to confirm", "ERASE"),
  },
];

describe.each(WRITES)("when $name fails", ({ url, toast, prepare, trigger, expectInput }) => {
  async function failWrite() {
    const pickFile = createFilePicker();
    const { repository } = await renderApp(url, records, { pickFile });
    await prepare?.();
    const initialSnapshot = repository.getSnapshot();
    repository.failNextWrite();
    await trigger();
    return { repository, initialSnapshot };
  }

  it("a toast names the write", async () => {
    await failWrite();

    expectToast(toast);
  });

  it("the input remains", async () => {
    await failWrite();

    expectInput();
  });

  it("a second attempt succeeds", async () => {
    const { repository, initialSnapshot } = await failWrite();

    await trigger();

    expect(repository.getSnapshot()).not.toEqual(initialSnapshot);
  });
});

it("announces a full disk as the cause", async () => {
  const { repository } = await renderApp("/cables", records);
  repository.failNextWrite("disk-full");

  await toggleCheckbox("Favourite Desk charger");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Couldn’t change the favourite. Your phone is out of storage space.",
  );
});

it("stays silent when only the lastViewedAt write fails", async () => {
  const { repository } = await renderApp("/cables", records);
  repository.failNextWrite();

  await pressButton(/^Desk charger/);

  expect(repository.getSnapshot()).toEqual(records);
  expect(screen.queryByRole("alert")).toBeNull();
});

it("refuses a cable beyond the number that an export file may hold", async () => {
  await renderApp("/cables/new?endA=hdmi&endB=hdmi", {
    cables: Array.from({ length: 20_000 }, () => buildCable()),
  });

  await chooseOption("1 m");
  await pressButton("Save");

  expectText("Coilbox holds up to 20,000 cables.");
});
