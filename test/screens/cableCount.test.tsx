import { screen } from "expo-router/testing-library";
import { buildCable } from "../support/builders";
import {
  chooseOption,
  expectNoText,
  expectText,
  getField,
  pressButton,
  typeText,
} from "../support/interactions";
import { renderApp } from "../support/renderApp";

async function openForm(countText) {
  const { repository } = await renderApp("/cables/new?endA=rj45&endB=rj45");
  await chooseOption("2 m");
  await typeText("How many", countText);
  return repository;
}

it("saves that many records with distinct ids", async () => {
  const repository = await openForm(" 29");

  await pressButton("Save");

  expect(new Set(repository.getSnapshot().cables.map(({ id }) => id)).size).toBe(29);
});

it.each([
  ["1", "One more", "2"],
  ["5", "One fewer", "4"],
  ["100", "One more", "100"],
  ["", "One more", "1"],
])("steps from %j by %s to %j", async (countText, buttonName, expectedText) => {
  await openForm(countText);

  await pressButton(buttonName);

  expect(getField("How many")).toHaveDisplayValue(expectedText);
});

it.each(["", "0", "101", "2.5", "-1", "1e2", "six"])("refuses the count %j", async (countText) => {
  await openForm(countText);

  await pressButton("Save");

  expectText("Enter a whole number from 1 to 100");
});

it("keeps the count after a failed save", async () => {
  const repository = await openForm("29");
  repository.failNextWrite();

  await pressButton("Save");

  expect(getField("How many")).toHaveDisplayValue("29");
});

it("removes all of them on Undo", async () => {
  const repository = await openForm("29");
  await pressButton("Save");

  await pressButton("Undo");

  expect(repository.getSnapshot().cables).toEqual([]);
});

it("is not offered for an existing cable", async () => {
  await renderApp("/cables/cable/edit", { cables: [buildCable({ id: "cable" })] });

  expectNoText("How many");
});

describe("for a duplicate", () => {
  beforeEach(async () => {
    await renderApp("/cables/original", { cables: [buildCable({ id: "original" })] });
    await pressButton("Duplicate");
    await typeText("How many", "2");
    await pressButton("Save");
  });

  it("saving opens the card of a copy", () => {
    expect(screen.getPathname()).toMatch(/^\/cables\/generated-/);
  });

  it("Undo returns from that card to the original's", async () => {
    await pressButton("Undo");

    expect(screen).toHavePathname("/cables/original");
  });
});
