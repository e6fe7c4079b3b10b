import { isEqual } from "es-toolkit";
import type { Mutate } from "@/data/catalogueMutation";
import { useUpdateSettings } from "@/data/settingsMutations";
import type { CableFilters } from "@/domain/cable/cableFilters";
import { useCableListState, useUpdateCableList } from "@/entities/cable/cableListState";

export interface ListFilters {
  /** The temporary filters while there are any, and otherwise the saved ones. */
  filters: CableFilters;
  /** Replaces `filters`, and so never the saved ones while temporary ones hide them. */
  applyFilters: Mutate<CableFilters, void>;
  /** Removing the last temporary filter brings back the saved ones. */
  removeFilter: (removeFrom: (filters: CableFilters) => CableFilters) => void;
}

export function useListFilters(savedFilters: CableFilters): ListFilters {
  const { temporaryFilters } = useCableListState();
  const updateList = useUpdateCableList();
  const updateSettings = useUpdateSettings();
  const filters = temporaryFilters ?? savedFilters;

  return {
    filters,
    async applyFilters(listFilters) {
      if (temporaryFilters) return updateList({ temporaryFilters: listFilters });
      return updateSettings({ listFilters });
    },
    removeFilter(removeFrom) {
      if (temporaryFilters) {
        const remainingFilters = removeFrom(temporaryFilters);
        updateList({ temporaryFilters: isEqual(remainingFilters, {}) ? null : remainingFilters });
      } else {
        updateSettings(({ listFilters }) => ({ listFilters: removeFrom(listFilters) }));
      }
    },
  };
}
