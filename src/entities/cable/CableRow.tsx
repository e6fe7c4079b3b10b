import type { ReactElement } from "react";
import { Badge } from "@/components/controls/Badge";
import { ListRow, type ListRowProps } from "@/components/list/ListRow";
import { useLookups } from "@/data/lookups";
import type { Cable } from "@/domain/cable/cable";
import { formatInteger } from "@/domain/format";
import { CableThumbnail } from "./CableThumbnail";
import { useOpenCableCard } from "./cableNavigation";
import { describeCable } from "./describeCable";

type InheritedProps =
  | "onPress"
  | "accessory"
  | "isSelected"
  | "isChecked"
  | "onLongPress"
  | "actionText"
  | "accessibilityActions"
  | "onAccessibilityAction";

interface CableRowProps extends Partial<Pick<ListRowProps, InheritedProps>> {
  cable: Cable;
  /** The number of identical cables that the row stands for. */
  count?: number;
}

/** A cable in any list. Without `onPress`, it opens the Cable card. */
export function CableRow({ cable, count = 1, onPress, ...rowProps }: CableRowProps): ReactElement {
  const openCableCard = useOpenCableCard();
  const { detail, subtitle, badge, label } = describeCable(cable, useLookups());
  return (
    <ListRow
      title={cable.name}
      detail={detail}
      subtitle={subtitle}
      label={count > 1 ? `${label}, ${formatInteger(count)} of these` : label}
      badge={
        <>
          {count > 1 && <Badge text={`× ${formatInteger(count)}`} />}
          {badge && <Badge {...badge} />}
        </>
      }
      leading={<CableThumbnail endA={cable.endA} endB={cable.endB} colour={cable.colour} />}
      onPress={onPress ?? (() => openCableCard(cable.id))}
      {...rowProps}
    />
  );
}
