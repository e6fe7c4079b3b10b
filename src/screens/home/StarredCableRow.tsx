import { memo, type ReactElement } from "react";
import type { Cable } from "@/domain/cable/cable";
import { CableRow } from "@/entities/cable/CableRow";
import { FavouriteButton } from "@/entities/cable/FavouriteButton";

/** Memoized, so that a write to one cable renders one row. */
export const StarredCableRow = memo(function StarredCableRow({
  cable,
  onStar,
}: {
  cable: Cable;
  onStar?: () => void;
}): ReactElement {
  return <CableRow cable={cable} accessory={<FavouriteButton cable={cable} onPress={onStar} />} />;
});
