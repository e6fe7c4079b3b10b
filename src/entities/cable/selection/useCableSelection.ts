import { useState } from "react";
import type { Cable } from "@/domain/cable/cable";

export interface CableSelection {
  /** Null outside selection mode. It can hold the ids of cables that the result now hides. */
  selectedIds: ReadonlySet<string> | null;
  /** The cables that are both selected and in the result. Only these are acted on. */
  selectedCables: readonly Cable[];
  isAllSelected: boolean;
  /** Enters selection mode if necessary. */
  toggleCable: (id: string) => void;
  /** Enters selection mode with nothing selected. */
  selectNone: () => void;
  selectAll: () => void;
  stopSelecting: () => void;
}

export function useCableSelection(result: readonly Cable[]): CableSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedCables = selectedIds ? result.filter((cable) => selectedIds.has(cable.id)) : [];

  function toggleCable(id: string): void {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }

  return {
    selectedIds,
    selectedCables,
    isAllSelected: result.length > 0 && selectedCables.length === result.length,
    toggleCable,
    selectNone: () => setSelectedIds(new Set()),
    selectAll: () => setSelectedIds(new Set(result.map((cable) => cable.id))),
    stopSelecting: () => setSelectedIds(null),
  };
}
