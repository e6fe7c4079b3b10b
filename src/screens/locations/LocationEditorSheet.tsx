import type { ReactElement } from "react";
import { Sheet } from "@/components/overlay/Sheet";
import { showSuccessToast } from "@/components/overlay/toast";
import type { Location } from "@/domain/location/location";
import { LocationForm } from "@/entities/location/LocationForm";

interface LocationEditorSheetProps {
  /** The location to edit. Without it the sheet creates one. */
  location?: Location;
  onClose: () => void;
}

export function LocationEditorSheet({ location, onClose }: LocationEditorSheetProps): ReactElement {
  function handleSaved(): void {
    showSuccessToast({ title: "Location saved" });
    onClose();
  }

  return (
    <Sheet height="content" onClose={onClose}>
      <LocationForm location={location} onSaved={handleSaved} onCancel={onClose} />
    </Sheet>
  );
}
