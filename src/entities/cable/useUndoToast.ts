import { showErrorToast, showSuccessToast, type ToastContent } from "@/components/overlay/toast";
import { useUndoRevisions } from "@/data/cableMutations";
import type { CableRevision } from "@/domain/cable/cableRevision";
import { formatCount } from "@/domain/format";

type CreateUndoToast = (title: string, revisions: readonly CableRevision[]) => ToastContent;

/** Returns "Cable moved" or "3 cables moved". */
export function describeCableWrite(cableCount: number, participle: string): string {
  return `${cableCount === 1 ? "Cable" : formatCount(cableCount, "cable")} ${participle}`;
}

/** Returns a function that builds a toast whose Undo reverts `revisions`. */
export function useUndoToast(): CreateUndoToast {
  const undoRevisions = useUndoRevisions();

  async function undoWrite(revisions: readonly CableRevision[]): Promise<void> {
    const undoneRevisions = await undoRevisions(revisions);
    if (!undoneRevisions) return;
    const skippedCount = revisions.length - undoneRevisions.length;
    const detail = `Left ${formatCount(skippedCount, "cable")} alone because of a later change.`;

    if (undoneRevisions.length === 0) showErrorToast("Couldn’t undo that", detail);
    else showSuccessToast({ title: "Undone", detail: skippedCount > 0 ? detail : undefined });
  }

  return (title, revisions) => ({
    title,
    onUndo: revisions.length > 0 ? () => undoWrite(revisions) : undefined,
  });
}
