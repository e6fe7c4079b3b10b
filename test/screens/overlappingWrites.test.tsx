import { renderHook } from "@testing-library/react-native";
import { useMarkCableViewed, useMoveCable, useToggleFavourite } from "@/data/cableMutations";
import { useCatalogueQuery } from "@/data/catalogueQuery";
import { useUpdateSettings } from "@/data/settingsMutations";
import { AppProviders } from "@/root/AppProviders";
import { buildCable, buildLocation, buildSnapshot } from "../support/builders";
import { flushUpdates } from "../support/interactions";
import { CURRENT_TIME } from "../support/renderApp";
import { openSqlJsRepository } from "../support/sqlJsDatabase";

it("lands a star, a view, a move and a setting that start together", async () => {
  const { repository } = await openSqlJsRepository();
  const cable = buildCable();
  const drawer = buildLocation();
  await repository.importAll(buildSnapshot({ cables: [cable], locations: [drawer] }));
  const services = {
    openRepository: async () => repository,
    getDefaultUnit: () => "metric",
    getCurrentTime: () => new Date(CURRENT_TIME),
  };
  jest.useFakeTimers();
  const { result } = renderHook(
    () => ({
      catalogue: useCatalogueQuery().data,
      toggleFavourite: useToggleFavourite(),
      markViewed: useMarkCableViewed(),
      moveCable: useMoveCable(),
      updateSettings: useUpdateSettings(),
    }),
    { wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders> },
  );
  await flushUpdates();

  result.current.toggleFavourite({ id: cable.id });
  result.current.markViewed({ id: cable.id });
  result.current.moveCable({ id: cable.id, locationId: drawer.id });
  result.current.updateSettings({ unit: "imperial" });
  await flushUpdates();

  const expectedState = {
    cables: [{ favourite: true, lastViewedAt: CURRENT_TIME, locationId: drawer.id }],
    settings: { unit: "imperial" },
  };
  expect(await repository.exportAll()).toMatchObject(expectedState);
  expect(result.current.catalogue).toMatchObject(expectedState);
});
