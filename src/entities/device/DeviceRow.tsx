import type { ReactElement, ReactNode } from "react";
import { ListRow, type ListRowProps } from "@/components/list/ListRow";
import { IconTile } from "@/components/list/Tile";
import type { Device } from "@/domain/device/device";
import { DEVICE_KIND_DISPLAY } from "./deviceKinds";

interface DeviceRowProps extends Pick<ListRowProps, "onPress" | "trailing" | "isSelected"> {
  device: Device;
  /** The text below the name, and the accessible form of `subtitle` when that is given too. */
  description: string;
  subtitle?: ReactNode;
}

export function DeviceRow({
  device,
  description,
  subtitle = description,
  ...rowProps
}: DeviceRowProps): ReactElement {
  return (
    <ListRow
      title={device.name}
      subtitle={subtitle}
      label={`${device.name}, ${description}`}
      leading={<IconTile icon={DEVICE_KIND_DISPLAY[device.kind].icon} />}
      {...rowProps}
    />
  );
}
