import { type ReactElement, useState } from "react";
import { Badge } from "@/components/controls/Badge";
import { Button } from "@/components/controls/Button";
import { SearchableSheetList } from "@/components/overlay/SearchableSheetList";
import { Sheet } from "@/components/overlay/Sheet";
import { SheetScrollContent } from "@/components/overlay/SheetScrollContent";
import { EmptyView } from "@/components/screen/EmptyView";
import { useCatalogue } from "@/data/catalogueQuery";
import { useLookups } from "@/data/lookups";
import { countLinkingCables, findLinkingCables } from "@/domain/compatibility/deviceLinks";
import type { Device } from "@/domain/device/device";
import { formatCount } from "@/domain/format";
import { searchItems } from "@/domain/search/searchText";
import { DeviceRow } from "@/entities/device/DeviceRow";
import { describeDevice } from "@/entities/device/deviceKinds";
import { openDeviceForm } from "@/entities/device/deviceNavigation";

interface DevicePickerProps {
  /** Makes this the second picker: it omits the device and counts the cables that link to it. */
  firstDevice?: Device;
  selectedId?: string;
  onSelect: (device: Device) => void;
  onClose: () => void;
}

function DevicePicker({
  firstDevice,
  selectedId,
  onSelect,
  onClose,
}: DevicePickerProps): ReactElement {
  const { cables, devices } = useCatalogue();
  const { registry } = useLookups();
  const [query, setQuery] = useState("");
  const candidates = devices.filter((device) => device.id !== firstDevice?.id);
  const title = firstDevice ? "Connect to" : "Choose a device";

  function renderRow(device: Device): ReactElement {
    const rowProps = {
      device,
      isSelected: device.id === selectedId,
      onPress: () => onSelect(device),
    };
    if (!firstDevice) return <DeviceRow {...rowProps} description={describeDevice(device)} />;

    const cableCount = countLinkingCables(findLinkingCables(cables, firstDevice, device, registry));
    const countText = cableCount === 0 ? "No cable" : formatCount(cableCount, "cable");
    return (
      <DeviceRow
        {...rowProps}
        description={`${describeDevice(device)}, ${countText}`}
        subtitle={describeDevice(device)}
        trailing={<Badge text={countText} tone={cableCount === 0 ? "muted" : "success"} />}
      />
    );
  }

  function addDevice(): void {
    onClose();
    openDeviceForm();
  }

  if (candidates.length === 0) {
    return (
      <SheetScrollContent title={title}>
        <EmptyView
          illustration="laptop-outline"
          title="No other devices"
          message="Add a second device to see which cables connect the two."
        >
          <Button label="Add device" icon="add" onPress={addDevice} />
        </EmptyView>
      </SheetScrollContent>
    );
  }
  return (
    <SearchableSheetList
      title={title}
      pluralNoun="devices"
      query={query}
      onQueryChange={setQuery}
      items={searchItems(candidates, query, (device) => `${device.name}\n${device.kind}`)}
      getKey={(device) => device.id}
      renderRow={renderRow}
    />
  );
}

export function DevicePickerSheet(props: DevicePickerProps): ReactElement {
  return (
    <Sheet height="full" onClose={props.onClose}>
      <DevicePicker {...props} />
    </Sheet>
  );
}
