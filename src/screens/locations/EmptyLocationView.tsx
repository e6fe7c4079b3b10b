import type { ReactElement } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyView } from "@/components/screen/EmptyView";
import { navigateBack } from "@/components/screen/navigation";
import type { Location } from "@/domain/location/location";
import { openCableForm } from "@/entities/cable/cableNavigation";
import { getLocationIcon } from "@/entities/location/locationKinds";

interface EmptyLocationViewProps {
  /** Undefined for Unassigned. */
  location: Location | undefined;
  /** Undefined when there is no cable to move. */
  onMoveHere: (() => void) | undefined;
}

export function EmptyLocationView({ location, onMoveHere }: EmptyLocationViewProps): ReactElement {
  if (!location) {
    return (
      <EmptyView
        illustration="checkmark-done-outline"
        title="All put away"
        message="Every cable you use has a location."
      >
        <Button variant="secondary" label="Go back" onPress={navigateBack} />
      </EmptyView>
    );
  }

  return (
    <EmptyView
      illustration={getLocationIcon(location)}
      title="Nothing here yet"
      message={
        onMoveHere
          ? "Bring over cables you already have, or add a new one."
          : "Add the first cable that lives here."
      }
    >
      {onMoveHere && <Button label="Move cables here" icon="cube-outline" onPress={onMoveHere} />}
      <Button
        variant={onMoveHere ? "secondary" : "primary"}
        label="Add cable"
        icon="add"
        onPress={() => openCableForm({ locationId: location.id })}
      />
    </EmptyView>
  );
}
