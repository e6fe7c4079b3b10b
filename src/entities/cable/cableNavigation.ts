import { router } from "expo-router";
import { useOpenScreen } from "@/components/screen/navigation";
import type { CableStatus } from "@/domain/cable/cable";
import type { CableFilters } from "@/domain/cable/cableFilters";
import { useUpdateCableList } from "./cableListState";

/** The route parameters that prefill a new cable. */
type CableFormParams = Partial<Record<"endA" | "endB" | "locationId" | "duplicateId", string>>;

export function openCableForm(params: CableFormParams = {}): void {
  router.navigate({ pathname: "/cables/new", params });
}

export function useOpenCableCard(): (id: string) => void {
  const openScreen = useOpenScreen();
  return (id) => openScreen("cables/[id]/index", { id });
}

/** Returns a function that opens the Cables tab with an empty search and temporary `filters`. */
export function useOpenCableList(): (filters: CableFilters, status?: CableStatus) => void {
  const updateList = useUpdateCableList();

  return (temporaryFilters, status = "active") => {
    updateList({ query: "", status, temporaryFilters });
    router.navigate("/cables");
  };
}
