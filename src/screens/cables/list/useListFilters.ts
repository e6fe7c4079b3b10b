import { isEqual } from "es-toolkit";
import type { Mutate } from "@/data/catalogueMutation";
import { useUpdateSettings } from "@/data/settingsMutations";
import type { CableFilters } from "@/domain/cable/cableFilters";
import { useCableListState, useUpdateCableList } from "@/entities/cable/cableListState";

export interface ListFilters {
  /** The temporary filters while there are any, and otherwise the saved ones. */
  filters: CableFilters;
  /** Saves `filters` in place of both kinds. Resolves to null after a reported failure. */
  saveFilters: Mutate<CableFilters, void>;
  removeFilter: (removeFrom: (filters: CableFilters) => CableFilters) => void;
}

export function useListFilters(savedFilters: CableFilters): ListFilters {
  const { temporaryFilters } = useCableListState();
  const updateList = useUpdateCableList();
  const updateSettings = useUpdateSettings();
  const filters = temporaryFilters ?? savedFilters;

  return {
    filters,
    async saveFilters(listFilters) {
      if (isEqual(listFilters, filters)) return;
      // Clearing temporary filters is no reason to lose the saved ones.
      if (temporaryFilters && isEqual(listFilters, {})) return updateList({ temporaryFilters: {} });
      if ((await updateSettings({ listFilters })) === null) return null;
      updateList({ temporaryFilters: null });
    },
    removeFilter(removeFrom) {
      if (temporaryFilters) updateList({ temporaryFilters: null });
      else updateSettings(({ listFilters }) => ({ listFilters: removeFrom(listFilters) }));
    },
  };
}
