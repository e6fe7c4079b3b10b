import type { ReactElement } from "react";
import { ConfirmDialog } from "@/components/overlay/ConfirmDialog";
import { type CableOverlayProps, describeCables, useCableActions } from "./cableActions";

export function DeleteCablesDialog({ cables, onDone, onClose }: CableOverlayProps): ReactElement {
  const { deleteAction } = useCableActions(cables, onDone);

  return (
    <ConfirmDialog
      title={`Delete ${describeCables(cables)}?`}
      message={`${cables.length === 1 ? "It leaves" : "They leave"} your catalogue for good.`}
      confirmLabel="Delete"
      action={deleteAction}
      onClose={onClose}
    />
  );
}
