import { screen } from "expo-router/testing-library";
import { buildCable, buildHdmiCable, buildRetiredCable, getTimestamp } from "../support/builders";
import {
  chooseOption,
  expectNoText,
  expectText,
  getAccessibleName,
  getField,
  getListedCableNames,
  openTab,
  pressButton,
  searchCables,
} from "../support/interactions";
import { renderApp } from "../support/renderApp";

it("lists categories in their fixed order", async () => {
  await renderApp("/", {
    cables: [buildCable({ category: "audio" }), buildHdmiCable(), buildCable()],
  });

  expect(screen.getAllByRole("button", { name: /^See all/ }).map(getAccessibleName)).toEqual([
    "See all USB-C",
    "See all HDMI",
    "See all Audio",
  ]);
});

it("shows the newest five cables of a category with the count of all", async () => {
  const cables = [1, 2, 3, 4, 5, 6].map((day) =>
    buildCable({ name: `Day ${day}`, createdAt: getTimestamp(day) }),
  );

  await renderApp("/", { cables });

  expect(getListedCableNames()).toEqual(["Day 6", "Day 5", "Day 4", "Day 3", "Day 2"]);
  expectText("6");
});

it("has no Favourites strip when the only favourite is retired", async () => {
  await renderApp("/", { cables: [buildCable(), buildRetiredCable({ favourite: true })] });

  expectNoText("Favourites");
});

it("replaces the filters, the search and the segment of Cables on See all", async () => {
  await renderApp("/cables", {
    cables: [buildCable(), buildHdmiCable(), buildRetiredCable()],
    settings: { listFilters: { favouritesOnly: true } },
  });
  await searchCables("frayed");
  await chooseOption(/^Retired/);
  await openTab("Home");

  await pressButton("See all HDMI");

  expect(getListedCableNames()).toEqual(["HDMI TV"]);
});

it("keeps a search typed after See all across a visit to another tab", async () => {
  await renderApp("/", { cables: [buildCable()] });
  await pressButton("See all USB-C");
  await searchCables("desk");

  await openTab("Devices");
  await openTab("Cables");

  expect(getField("Search cables")).toHaveDisplayValue("desk");
});

it("shows the length of a favourite in the strip", async () => {
  await renderApp("/", { cables: [buildCable({ favourite: true, lengthCm: 150 })] });

  expect(screen.getByRole("button", { name: /^Favourite: / })).toHaveTextContent(/1\.5 m/);
});
