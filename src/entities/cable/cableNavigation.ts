import { router } from "expo-router";
import { useServices } from "@/data/services";
import { useUpdateSettings } from "@/data/settingsMutations";
import type { CableStatus } from "@/domain/cable/cable";
import type { CableFilters } from "@/domain/cable/cableFilters";

/** The route parameters that prefill a new cable. */
type CableFormParams = Partial<Record<"endA" | "endB" | "locationId" | "duplicateId", string>>;

export function openCableForm(params: CableFormParams = {}): void {
  router.navigate({ pathname: "/cables/new", params });
}

/** Returns a function that opens the Cables tab with exactly `filters` and an empty search. */
export function useOpenCableList(): (filters: CableFilters, status?: CableStatus) => Promise<void> {
  const { generateId } = useServices();
  const updateSettings = useUpdateSettings();
  return async (listFilters, status = "active") => {
    if (!(await updateSettings({ listFilters }))) return;
    // The tab stays mounted. A new `resetKey` makes it drop its search and scroll offset.
    router.navigate({ pathname: "/cables", params: { status, resetKey: generateId() } });
  };
}
