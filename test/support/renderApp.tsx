import { act, renderRouter, screen, waitFor } from "expo-router/testing-library";
import type { AppServices } from "@/data/services";
import type { CatalogueSnapshot } from "@/domain/catalogue";
import { AppProviders } from "@/root/AppProviders";
import { buildSnapshot } from "./builders";
import { createFakeRepository } from "./fakeRepository";

export const CURRENT_TIME = "2027-01-10T09:30:00.000Z";

let generatedIdCount = 0;

/** Runs pending promises, and the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes at `url`, over a fake repository that holds `records`. */
export async function renderApp(
  url = "/",
  records: Partial<CatalogueSnapshot> = {},
  serviceOverrides: Partial<AppServices> = {},
) {
  const repository = createFakeRepository(buildSnapshot(records));
  const services = {
    openRepository: async () => repository,
    shareFile: jest.fn(async () => undefined),
    pickFile: jest.fn(async () => null),
    deleteCachedExports: jest.fn(),
    triggerHaptic: jest.fn(),
    getDefaultUnit: () => "metric",
    generateId: () => `generated-${++generatedIdCount}`,
    getCurrentTime: () => new Date(CURRENT_TIME),
    ...serviceOverrides,
  };

  renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await waitFor(() => expect(screen.queryByLabelText("Opening Coilbox")).toBeNull());
  await advanceTime();
  await advanceTime();
  return { repository, services };
}
