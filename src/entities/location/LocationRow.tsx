import type { ReactElement } from "react";
import { AppText } from "@/components/controls/AppText";
import { ListRow, type ListRowProps } from "@/components/list/ListRow";
import { IconTile } from "@/components/list/Tile";
import { useLookups } from "@/data/lookups";
import { formatCount, formatInteger } from "@/domain/format";
import { getLocation, UNASSIGNED_LABEL } from "@/domain/location/location";
import { describeLocation, getLocationIcon } from "./locationKinds";

interface LocationRowProps extends Pick<ListRowProps, "onPress" | "isSelected" | "isIndented"> {
  /** Null for Unassigned. */
  locationId: string | null;
  cableCount?: number;
}

export function LocationRow({
  locationId,
  cableCount,
  ...rowProps
}: LocationRowProps): ReactElement {
  const { locations } = useLookups();
  const location = getLocation(locations, locationId);
  const title = location?.name ?? UNASSIGNED_LABEL;
  const subtitle = describeLocation(location, locations);
  const countLabel = cableCount === undefined ? "" : `, ${formatCount(cableCount, "cable")}`;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={`${title}, ${subtitle}${countLabel}`}
      leading={<IconTile icon={getLocationIcon(location)} />}
      trailing={
        cableCount !== undefined && <AppText tone="muted">{formatInteger(cableCount)}</AppText>
      }
      isIndented={Boolean(location?.parentId)}
      {...rowProps}
    />
  );
}
