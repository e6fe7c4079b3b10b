import { range } from "es-toolkit";
import { screen } from "expo-router/testing-library";
import {
  buildCable,
  buildDevice,
  buildHdmiCable,
  buildLocation,
  buildRetiredCable,
} from "../support/builders";
import {
  expectButton,
  expectText,
  getAccessibleName,
  getListedCableNames,
  openTab,
  pressButton,
  searchCables,
  typeText,
} from "../support/interactions";
import { renderApp } from "../support/renderApp";

describe("the Cables tab", () => {
  const cables = [buildCable({ favourite: true }), buildHdmiCable(), buildRetiredCable()];

  async function renderSearch(query, listFilters = {}) {
    const app = await renderApp("/cables", { cables, settings: { listFilters } });
    await searchCables(query);
    return app;
  }

  it("counts the matches in each segment", async () => {
    await renderSearch("usb-c");

    expect(screen.getAllByRole("radio").map(getAccessibleName)).toEqual(["Active 1", "Retired 1"]);
  });

  it.each([
    ["frayed", {}, "1 retired cable matches", "Frayed lead"],
    ["frayed", { favouritesOnly: true }, "1 retired cable matches", "Frayed lead"],
    ["hdmi", { favouritesOnly: true }, "1 cable matches without your filters", "HDMI TV"],
  ])(
    "shows the hidden match for %j under %j in one tap",
    async (query, listFilters, buttonName, expectedName) => {
      await renderSearch(query, listFilters);

      await pressButton(buttonName);

      expect(getListedCableNames()).toEqual([expectedName]);
    },
  );

  it("keeps the saved filters while it shows matches without them", async () => {
    const { repository } = await renderSearch("hdmi", { favouritesOnly: true });

    await pressButton(/without your filters$/);

    expect(repository.getSnapshot().settings.listFilters).toEqual({ favouritesOnly: true });
  });

  it("finds a cable by the new name of its location", async () => {
    const drawer = buildLocation();
    await renderApp("/cables", {
      cables: [buildCable({ locationId: drawer.id })],
      locations: [drawer],
    });
    await searchCables("loft");
    await openTab("Locations");
    await pressButton(/^Drawer 2/);
    await pressButton("Edit location");
    await typeText("Location name", "Loft");
    await pressButton("Save");
    await pressButton("Back");

    await openTab("Cables");

    expect(getListedCableNames()).toEqual(["Desk charger"]);
  });
});

describe("the connector picker", () => {
  const getFirstTileName = () => getAccessibleName(screen.getAllByRole("radio")[0]);

  it("opens at the current choice", async () => {
    await renderApp("/cables/new?endA=speaker-wire");

    await pressButton("End A, Speaker wire");

    expect(getFirstTileName()).toBe("Speaker wire");
  });

  it.each([
    ["Other", "Not sure"],
    ["Sockets", "Sockets, for adapters and extensions"],
  ])("reaches %s in one tap", async (section, expectedText) => {
    await renderApp("/cables/new");
    await pressButton("Choose end A");

    await pressButton(`Go to ${section}`);

    expectText(expectedText);
  });

  it("says which end is end A", async () => {
    await renderApp("/cables/new");

    await pressButton("Choose end A");

    expectText(/^Start with the end that goes into the device/);
  });

  it("offers the built-in connector in place of a duplicate", async () => {
    await renderApp("/cables/new?endA=hdmi");
    await pressButton("Choose end B");
    await typeText("Search connectors", "USB C");
    await pressButton("Add your own");

    await pressButton("Use USB-C");

    expectButton("End B, USB-C");
  });
});

describe.each([
  ["devices", (name) => buildDevice([], { name })],
  ["locations", (name) => buildLocation({ name })],
])("the %s tab", (table, buildRecord) => {
  const renderTab = (count) =>
    renderApp(`/${table}`, { [table]: range(count).map((index) => buildRecord(`Item ${index}`)) });

  it("has no search field while its rows fit the screen", async () => {
    await renderTab(2);

    expect(screen.queryByLabelText(`Search ${table}`)).toBeNull();
  });

  it("searches a longer list", async () => {
    await renderTab(40);

    await typeText(`Search ${table}`, "item 37");

    expect(screen.getAllByText(/^Item/).map((title) => title.props.children)).toEqual(["Item 37"]);
  });

  it("says when nothing matches", async () => {
    await renderTab(40);

    await typeText(`Search ${table}`, "zzz");

    expectText(`No ${table} match`);
  });
});
