import { act } from "expo-router/testing-library";
import { BackHandler } from "react-native";
import { buildConnector } from "../support/builders";
import {
  expectButton,
  expectNoText,
  expectText,
  flushUpdates,
  pressButton,
  typeText,
} from "../support/interactions";
import { renderApp } from "../support/renderApp";

const backHandlers = new Set();

/** Calls the back handlers as Android does: newest first, until one returns true. */
async function pressBackButton() {
  act(() => {
    [...backHandlers].reverse().some((handler) => handler());
  });
  await flushUpdates();
}

beforeEach(() => {
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
});

it("closes an open sheet and stays on the screen", async () => {
  await renderApp("/cables/new");
  await pressButton("Choose end A");

  await pressBackButton();

  expectButton("Choose end A");
});

it("closes a dialog before the sheet under it", async () => {
  await renderApp("/settings/connectors", { connectors: [buildConnector()] });
  await pressButton(/^Watch puck/);
  await pressButton("Delete connector");

  await pressBackButton();

  expectNoText("Delete Watch puck?");
  expectText("Edit connector");
});

it("asks before leaving a form with unsaved changes", async () => {
  await renderApp("/cables/new");
  await typeText("Name", "Spare");

  await pressBackButton();

  expectText("Discard your changes?");
});
