import type { ReactElement } from "react";
import type { IconName } from "@/components/controls/Icon";
import type { Tone } from "@/theme/tokens";
import { ListRow } from "./ListRow";
import { IconTile } from "./Tile";

interface MenuRowProps {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** A row that leads to another screen or starts an action. */
export function MenuRow({ icon, iconTone, title, subtitle, onPress }: MenuRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={`${title}, ${subtitle}`}
      leading={<IconTile icon={icon} tone={iconTone} />}
      onPress={onPress}
    />
  );
}
