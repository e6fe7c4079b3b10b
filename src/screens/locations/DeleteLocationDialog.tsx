import type { ReactElement } from "react";
import { ConfirmDialog } from "@/components/overlay/ConfirmDialog";
import { useCatalogue } from "@/data/catalogueQuery";
import { useDeleteLocation } from "@/data/locationMutations";
import type { Location } from "@/domain/location/location";
import { describeDeletion } from "./describeDeletion";

interface DeleteLocationDialogProps {
  location: Location;

  onClose: () => void;
}

export function DeleteLocationDialog({
  location,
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
      action={{
        perform: () => deleteLocation(location.id),
        getToast: () => ({ title: "Location deleted" }),
      }}
    />
  );
}
