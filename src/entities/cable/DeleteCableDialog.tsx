import type { ReactElement } from "react";
import { ConfirmDialog } from "@/components/overlay/Dialog";
import { showSuccessToast } from "@/components/overlay/toast";
import { useDeleteCable } from "@/data/cableMutations";
import type { Cable } from "@/domain/cable/cable";

interface DeleteCableDialogProps {
  cable: Cable;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteCableDialog({
  cable,
  onDeleted,
  onClose,
}: DeleteCableDialogProps): ReactElement {
  const deleteCable = useDeleteCable();
  return (
    <ConfirmDialog
      title={`Delete ${cable.name}?`}
      message="It leaves your catalogue for good. This can’t be undone."
      confirmLabel="Delete"
      onClose={onClose}
      onConfirm={async () => {
        if (!(await deleteCable(cable.id))) return false;
        showSuccessToast("Cable deleted");
        onDeleted();
        return true;
      }}
    />
  );
}
