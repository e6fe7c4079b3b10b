import { memo, type ReactElement } from "react";
import { type SwipeAction, SwipeRow } from "@/components/list/SwipeRow";
import { type Cable, type CableStatus, isActiveCable } from "@/domain/cable/cable";
import type { CableRequest } from "@/entities/cable/CableOverlay";
import { CableRow } from "@/entities/cable/CableRow";
import { FavouriteButton } from "@/entities/cable/FavouriteButton";

const SWIPE_ACTIONS: Record<CableStatus, SwipeAction> = {
  active: { label: "Retire", icon: "archive-outline", tone: "warning" },
  retired: { label: "Delete", icon: "trash-outline", tone: "danger" },
};

interface SwipeableCableRowProps {
  cable: Cable;
  onSwipe: (request: CableRequest) => void;
}

/** Memoized, so that a write to one cable renders one row. */
export const SwipeableCableRow = memo(function SwipeableCableRow({
  cable,
  onSwipe,
}: SwipeableCableRowProps): ReactElement {
  const action = SWIPE_ACTIONS[cable.status];
  const requestAction = (): void =>
    onSwipe({ action: isActiveCable(cable) ? "retire" : "delete", cables: [cable] });
  return (
    <SwipeRow recordId={cable.id} action={action} onTrigger={requestAction}>
      <CableRow
        cable={cable}
        accessory={<FavouriteButton cable={cable} />}
        accessibilityActions={[{ name: action.label, label: action.label }]}
        onAccessibilityAction={requestAction}
      />
    </SwipeRow>
  );
});
