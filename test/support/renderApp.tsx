import { useQueryClient } from "@tanstack/react-query";
import { act, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { useEffect } from "react";
import type { AppServices } from "@/data/services";
import { type CatalogueSnapshot, createCatalogue } from "@/domain/catalogue";
import { AppProviders } from "@/root/AppProviders";
import { buildSnapshot } from "./builders";
import { createFakeRepository } from "./fakeRepository";

export const CURRENT_TIME = "2027-01-10T09:30:00.000Z";

let generatedIdCount = 0;

/** Runs pending promises, and the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function createServices(repository, overrides: Partial<AppServices> = {}) {
  return {
    openRepository: async () => repository,
    shareFile: jest.fn(async () => undefined),
    pickFile: jest.fn(async () => null),
    deleteCachedExports: jest.fn(),
    triggerHaptic: jest.fn(),
    getDefaultUnitSystem: () => "metric",
    generateId: () => `generated-${++generatedIdCount}`,
    getCurrentTime: () => new Date(CURRENT_TIME),
    ...overrides,
  };
}

let renderedApp: { client; services } | undefined;

function ClientRecorder({ services }) {
  const client = useQueryClient();
  useEffect(() => {
    renderedApp = { client, services };
  }, [client, services]);
  return null;
}

export function createWrapper(services) {
  return ({ children }) => (
    <AppProviders services={services}>
      <ClientRecorder services={services} />
      {children}
    </AppProviders>
  );
}

/** React Native reports such text as an error, but neither the test renderer nor a browser does. */
function findTextOutsideText(node): string[] {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : (node.children ?? []).flatMap(findTextOutsideText);
}

export function expectNoRawText() {
  expect([screen.toJSON() ?? []].flat().flatMap(findTextOutsideText)).toEqual([]);
}

// Every test that opened a catalogue also checks that the cache equals storage.
afterEach(async () => {
  const { client, services } = renderedApp ?? {};
  renderedApp = undefined;
  const cachedCatalogue = client?.getQueryData(["catalogue"]);
  if (!cachedCatalogue) return;
  const snapshot = await client.getQueryData(["repository"]).exportAll();
  expect(cachedCatalogue).toEqual(createCatalogue(snapshot, services.getDefaultUnitSystem()));
});

/** Renders the real routes at `url`, over a fake repository that holds `records`. */
export async function renderApp(
  url = "/",
  records: Partial<CatalogueSnapshot> = {},
  serviceOverrides: Partial<AppServices> = {},
) {
  const repository = createFakeRepository(buildSnapshot(records));
  const services = createServices(repository, serviceOverrides);

  renderRouter("./app", { initialUrl: url, wrapper: createWrapper(services) });
  await waitFor(() => expect(screen.queryByLabelText("Opening Coilbox")).toBeNull());
  await advanceTime();
  await advanceTime();
  expectNoRawText();
  return { repository, services };
}

/** Unmounts the app and launches it again at `url`, over the same `repository`. */
export function restartApp(url: string, repository) {
  screen.unmount();
  return renderApp(url, {}, { openRepository: async () => repository });
}
