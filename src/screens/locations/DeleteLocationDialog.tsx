import type { ReactElement } from "react";
import { ConfirmDialog } from "@/components/overlay/Dialog";
import { showSuccessToast } from "@/components/overlay/toast";
import { useCatalogue } from "@/data/catalogueQuery";
import { useDeleteLocation } from "@/data/locationMutations";
import type { Location } from "@/domain/location/location";
import { describeDeletion } from "./describeDeletion";

interface DeleteLocationDialogProps {
  location: Location;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteLocationDialog({
  location,
  onDeleted,
  onClose,
}: DeleteLocationDialogProps): ReactElement {
  const catalogue = useCatalogue();
  const deleteLocation = useDeleteLocation();
  return (
    <ConfirmDialog
      title={`Delete ${location.name}?`}
      message={describeDeletion(catalogue, location.id)}
      confirmLabel="Delete"
      onClose={onClose}
      onConfirm={async () => {
        if (!(await deleteLocation(location.id))) return false;
        showSuccessToast("Location deleted");
        onDeleted();
        return true;
      }}
    />
  );
}
