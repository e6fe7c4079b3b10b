import { type ReactElement, useState } from "react";
import { IconButton } from "@/components/controls/IconButton";
import type { Location } from "@/domain/location/location";
import { DeleteLocationDialog } from "./DeleteLocationDialog";
import { LocationEditorSheet } from "./LocationEditorSheet";

export function LocationActions({ location }: { location: Location }): ReactElement {
  const [overlay, setOverlay] = useState<"edit" | "delete" | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Delete location"
        onPress={() => setOverlay("delete")}
      />
      <IconButton icon="create-outline" label="Edit location" onPress={() => setOverlay("edit")} />
      {overlay === "edit" && <LocationEditorSheet location={location} onClose={closeOverlay} />}
      {overlay === "delete" && <DeleteLocationDialog location={location} onClose={closeOverlay} />}
    </>
  );
}
