import { memo, type ReactElement } from "react";
import type { ListRowProps } from "@/components/list/ListRow";
import type { Cable } from "@/domain/cable/cable";
import { CableRow } from "@/entities/cable/CableRow";
import { FavouriteButton } from "@/entities/cable/FavouriteButton";

export interface SelectableCableRowProps
  extends Pick<ListRowProps, "accessibilityActions" | "onAccessibilityAction"> {
  cable: Cable;
  /** Undefined outside selection mode. */
  isChecked: boolean | undefined;
  onToggle: (id: string) => void;
}

/** A starred row that a long press selects. Memoized, so that selecting one row renders one. */
export const SelectableCableRow = memo(function SelectableCableRow({
  cable,
  isChecked,
  onToggle,
  ...accessibilityProps
}: SelectableCableRowProps): ReactElement {
  const toggleCable = (): void => onToggle(cable.id);

  return isChecked === undefined ? (
    <CableRow
      cable={cable}
      accessory={<FavouriteButton cable={cable} />}
      onLongPress={toggleCable}
      {...accessibilityProps}
    />
  ) : (
    <CableRow cable={cable} isChecked={isChecked} onPress={toggleCable} onLongPress={toggleCable} />
  );
});
