import { useQueryClient } from "@tanstack/react-query";
import type { ClosingAction } from "@/components/form/useSubmitLock";
import {
  useDeleteCables,
  useMoveCables,
  useRestoreCables,
  useRetireCables,
} from "@/data/cableMutations";
import { getCachedCatalogue } from "@/data/catalogueQuery";
import { useServices } from "@/data/services";
import type { Cable, Retirement } from "@/domain/cable/cable";
import type { CableRevision } from "@/domain/cable/cableRevision";
import { formatCount } from "@/domain/format";
import { formatLocationPath } from "@/domain/location/location";
import { describeCableWrite, useUndoToast } from "./useUndoToast";

/** The props of a sheet or dialog that acts on one cable or on many. */
export interface CableOverlayProps {
  cables: readonly Cable[];
  /** Called after the write has succeeded and the overlay has closed. */
  onDone?: () => void;
  onClose: () => void;
}

type CableAction = ClosingAction<CableRevision[]>;

interface CableActions {
  createMoveAction: (locationId: string | null) => CableAction;
  createRetireAction: (retirement: Retirement) => CableAction;
  restoreAction: CableAction;
  deleteAction: CableAction;
}

/** Returns the name of a single cable, and otherwise "3 cables". */
export function describeCables(cables: readonly Cable[]): string {
  return cables.length === 1 && cables[0] ? cables[0].name : formatCount(cables.length, "cable");
}

/** The actions on `cables`, each with its toast. Each calls `onDone` when it has succeeded. */
export function useCableActions(cables: readonly Cable[], onDone?: () => void): CableActions {
  const { triggerHaptic } = useServices();
  const client = useQueryClient();
  const createUndoToast = useUndoToast();
  const moveCables = useMoveCables();
  const retireCables = useRetireCables();
  const restoreCables = useRestoreCables();
  const deleteCables = useDeleteCables();
  const ids = cables.map((cable) => cable.id);

  function closeWithHaptic(): void {
    triggerHaptic();
    onDone?.();
  }

  function describeMove(locationId: string | null): string {
    // Read from the cache, because the location can be newer than this render.
    const path = formatLocationPath(getCachedCatalogue(client).locations, locationId);
    return ids.length === 1
      ? `Moved to ${path}`
      : describeCableWrite(ids.length, `moved to ${path}`);
  }

  return {
    createMoveAction: (locationId) => ({
      perform: () => moveCables({ ids, locationId }),
      getToast: (revisions) => createUndoToast(describeMove(locationId), revisions),
      close: onDone,
    }),
    createRetireAction: (retirement) => ({
      perform: () => retireCables({ ids, retirement }),
      getToast: (revisions) =>
        createUndoToast(describeCableWrite(ids.length, "retired"), revisions),
      close: closeWithHaptic,
    }),
    restoreAction: {
      perform: () => restoreCables({ ids }),
      // Restoring clears the reason and the note, which Undo brings back.
      getToast: (revisions) =>
        createUndoToast(describeCableWrite(ids.length, "restored"), revisions),
      close: closeWithHaptic,
    },
    deleteAction: {
      perform: () => deleteCables({ ids }),
      getToast: (revisions) =>
        createUndoToast(describeCableWrite(ids.length, "deleted"), revisions),
      close: onDone,
    },
  };
}
