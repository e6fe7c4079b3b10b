import { uniq } from "es-toolkit";
import type { ReactElement } from "react";
import { useSubmitLock } from "@/components/form/useSubmitLock";
import { formatCount } from "@/domain/format";
import { LocationPickerSheet } from "@/entities/location/LocationPickerSheet";
import { type CableOverlayProps, useCableActions } from "./cableActions";

export function MoveSheet({ cables, onDone, onClose }: CableOverlayProps): ReactElement {
  const { isBusy, runAction } = useSubmitLock();
  const { createMoveAction } = useCableActions(cables, () => {
    onClose();
    onDone?.();
  });
  const locationIds = uniq(cables.map((cable) => cable.locationId));
  const sharedId = locationIds.length === 1 ? locationIds[0] : undefined;

  return (
    <LocationPickerSheet
      title="Move to"
      detail={cables.length > 1 ? formatCount(cables.length, "cable") : undefined}
      selectedId={sharedId}
      isBusy={isBusy}
      onSelect={(locationId) =>
        locationId === sharedId ? onClose() : runAction(createMoveAction(locationId))
      }
      onClose={onClose}
    />
  );
}
