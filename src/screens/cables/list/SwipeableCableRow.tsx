import { memo, type ReactElement } from "react";
import { type SwipeAction, SwipeRow } from "@/components/list/SwipeRow";
import { type CableStatus, isActiveCable } from "@/domain/cable/cable";
import type { CableRequest } from "@/entities/cable/CableOverlay";
import {
  SelectableCableRow,
  type SelectableCableRowProps,
} from "@/entities/cable/selection/SelectableCableRow";

const SWIPE_ACTIONS: Record<CableStatus, SwipeAction> = {
  active: { label: "Retire", icon: "archive-outline", tone: "warning" },
  retired: { label: "Delete", icon: "trash-outline", tone: "danger" },
};

interface SwipeableCableRowProps
  extends Pick<SelectableCableRowProps, "cable" | "isChecked" | "onToggle"> {
  onSwipe: (request: CableRequest) => void;
}

/** Memoized, so that a write to one cable renders one row. */
export const SwipeableCableRow = memo(function SwipeableCableRow({
  cable,
  isChecked,
  onToggle,
  onSwipe,
}: SwipeableCableRowProps): ReactElement {
  const action = SWIPE_ACTIONS[cable.status];
  const requestAction = (): void =>
    onSwipe({ action: isActiveCable(cable) ? "retire" : "delete", cables: [cable] });
  return (
    <SwipeRow action={action} isEnabled={isChecked === undefined} onTrigger={requestAction}>
      <SelectableCableRow
        cable={cable}
        isChecked={isChecked}
        onToggle={onToggle}
        accessibilityActions={[{ name: action.label, label: action.label }]}
        onAccessibilityAction={requestAction}
      />
    </SwipeRow>
  );
});
