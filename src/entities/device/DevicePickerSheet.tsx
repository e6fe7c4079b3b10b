import { type ReactElement, useState } from "react";
import { AppText } from "@/components/controls/AppText";
import { Icon } from "@/components/controls/Icon";
import { SearchableSheetList } from "@/components/overlay/SearchableSheetList";
import { Sheet } from "@/components/overlay/Sheet";
import type { SheetHeaderProps } from "@/components/overlay/SheetHeader";
import { SheetScrollContent } from "@/components/overlay/SheetScrollContent";
import type { Device } from "@/domain/device/device";
import type { Tone } from "@/theme/tokens";
import { DeviceRow } from "./DeviceRow";
import { describeDevice, searchDevices } from "./deviceKinds";

export interface DevicePickerProps extends SheetHeaderProps {
  devices: readonly Device[];
  selectedId?: string;
  /** Supplies the line under a device's name, which is otherwise its kind and ports. */
  getStatus?: (device: Device) => { text: string; tone: Tone };
  /** Replaces the list while `devices` is empty. */
  emptyView?: ReactElement;
  onSelect: (device: Device) => void;
}

function DevicePicker({
  devices,
  selectedId,
  getStatus,
  emptyView,
  onSelect,
  ...headerProps
}: DevicePickerProps): ReactElement {
  const [query, setQuery] = useState("");

  function renderRow(device: Device): ReactElement {
    const { text, tone } = getStatus?.(device) ?? { text: describeDevice(device), tone: "muted" };
    const isSelected = device.id === selectedId;
    return (
      <DeviceRow
        device={device}
        description={text}
        subtitle={
          <AppText variant="caption" tone={tone}>
            {text}
          </AppText>
        }
        trailing={!isSelected && <Icon name="chevron-forward" size={18} tone="muted" />}
        isSelected={isSelected}
        onPress={() => onSelect(device)}
      />
    );
  }

  if (devices.length === 0)
    return <SheetScrollContent {...headerProps}>{emptyView}</SheetScrollContent>;

  return (
    <SearchableSheetList
      {...headerProps}
      pluralNoun="devices"
      query={query}
      onQueryChange={setQuery}
      items={searchDevices(devices, query)}
      getKey={(device) => device.id}
      renderRow={renderRow}
    />
  );
}

export function DevicePickerSheet({
  onClose,
  ...pickerProps
}: DevicePickerProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet height="full" onClose={onClose}>
      <DevicePicker {...pickerProps} />
    </Sheet>
  );
}
