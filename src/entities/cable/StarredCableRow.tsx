import { memo, type ReactElement } from "react";
import type { Cable } from "@/domain/cable/cable";
import { CableRow } from "./CableRow";
import { FavouriteButton } from "./FavouriteButton";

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
