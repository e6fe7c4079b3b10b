import { renderHook } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { useMarkCablesViewed, useMoveCables, useToggleFavourites } from "@/data/cableMutations";
import { useCatalogueQuery } from "@/data/catalogueQuery";
import { useDeleteConnector, useSaveConnector } from "@/data/connectorMutations";
import { useSaveDevice } from "@/data/deviceMutations";
import { useSaveLocation } from "@/data/locationMutations";
import { useUpdateSettings } from "@/data/settingsMutations";
import { useImportCatalogue } from "@/data/transferMutations";
import {
  buildCable,
  buildConnector,
  buildDevice,
  buildLocation,
  buildSnapshot,
} from "../support/builders";
import { flushUpdates } from "../support/interactions";
import { CURRENT_TIME, createServices, createWrapper } from "../support/renderApp";
import { openSqlJsRepository } from "../support/sqlJsDatabase";

const cable = buildCable();
const room = buildLocation({ name: "Study", kind: "room" });
const connector = buildConnector();
const device = buildDevice();

async function renderMutations(records) {
  jest.useRealTimers();
  const { repository } = await openSqlJsRepository();
  await repository.importAll(buildSnapshot(records));
  jest.useFakeTimers();
  const { result } = renderHook(
    () => ({
      query: useCatalogueQuery(),
      toggleFavourites: useToggleFavourites(),
      markViewed: useMarkCablesViewed(),
      moveCables: useMoveCables(),
      updateSettings: useUpdateSettings(),
      importCatalogue: useImportCatalogue(),
      saveConnector: useSaveConnector(),
      deleteConnector: useDeleteConnector(),
      saveDevice: useSaveDevice(),
      saveLocation: useSaveLocation(),
    }),
    { wrapper: createWrapper(createServices(repository)) },
  );
  await flushUpdates();
  return { repository, mutations: result.current };
}

it("commits a star, a view, a move and a setting that start together", async () => {
  const { repository, mutations } = await renderMutations({ cables: [cable], locations: [room] });

  mutations.toggleFavourites({ ids: [cable.id] });
  mutations.markViewed({ ids: [cable.id] });
  mutations.moveCables({ ids: [cable.id], locationId: room.id });
  mutations.updateSettings({ unit: "imperial" });
  await flushUpdates();

  expect(await repository.exportAll()).toMatchObject({
    cables: [{ favourite: true, lastViewedAt: CURRENT_TIME, locationId: room.id }],
    settings: { unit: "imperial" },
  });
});

const connectorFields = { label: "Watch puck", family: "other" };
const deviceFields = { name: "Work laptop", kind: "laptop", notes: "", ports: [] };

it.each([
  [
    "a connector whose label the import brings",
    { connectors: [connector] },
    ({ saveConnector }) => saveConnector({ fields: connectorFields }),
    "already",
  ],
  [
    "a device whose name the import brings",
    { devices: [device] },
    ({ saveDevice }) => saveDevice({ fields: deviceFields }),
    "already have a device",
  ],
  [
    "an edit of a device that the import removes",
    {},
    ({ saveDevice }) => saveDevice({ id: device.id, fields: deviceFields }),
    "This device has been deleted",
  ],
  [
    "a container in a room that the import turns into a box",
    { locations: [{ ...room, kind: "box" }] },
    ({ saveLocation }) => saveLocation({ fields: { name: "Bag", kind: "bag", parentId: room.id } }),
    "Only one of your rooms",
  ],
  [
    "a move to a location that the import removes",
    { cables: [cable] },
    ({ moveCables }) => moveCables({ ids: [cable.id], locationId: room.id }),
    "has been deleted",
  ],
  [
    "the deletion of a connector that the import uses",
    { connectors: [connector], cables: [buildCable({ endA: connector.key })] },
    ({ deleteConnector }) => deleteConnector(connector.key),
    "uses it",
  ],
])(
  "refuses %s when it is queued behind that import",
  async (_subject, importedRecords, startWrite, expectedCause) => {
    const { mutations } = await renderMutations({ cables: [cable], locations: [room] });

    mutations.importCatalogue(buildSnapshot(importedRecords));
    startWrite(mutations);
    await flushUpdates();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(expectedCause),
    );
  },
);
