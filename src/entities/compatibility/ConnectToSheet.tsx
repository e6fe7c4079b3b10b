import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/controls/Button";
import { TextButton } from "@/components/controls/TextButton";
import { EmptyView } from "@/components/screen/EmptyView";
import { useCatalogue } from "@/data/catalogueQuery";
import { useLookups } from "@/data/lookups";
import { checkConnection } from "@/domain/compatibility/connectionCheck";
import type { Device } from "@/domain/device/device";
import { type DevicePickerProps, DevicePickerSheet } from "@/entities/device/DevicePickerSheet";
import type { Tone } from "@/theme/tokens";
import { describePurpose } from "./describePurpose";

interface ConnectToSheetProps extends Pick<DevicePickerProps, "selectedId" | "onSelect"> {
  firstDevice: Device;
  onClose: () => void;
}

/** Offers every other device, each with the status of its main purpose. */
export function ConnectToSheet({ firstDevice, ...pickerProps }: ConnectToSheetProps): ReactElement {
  const { cables, devices } = useCatalogue();
  const { registry } = useLookups();

  function getStatus(device: Device): { text: string; tone: Tone } {
    const [mainPurpose] = checkConnection(cables, [firstDevice, device], registry).purposes;
    const { titledSummary, tone } = describePurpose(mainPurpose);
    return { text: titledSummary, tone };
  }

  function addDevice(): void {
    pickerProps.onClose();
    router.navigate({ pathname: "/devices/new", params: { connectToId: firstDevice.id } });
  }

  return (
    <DevicePickerSheet
      {...pickerProps}
      title="Connect to"
      action={<TextButton text="New device" onPress={addDevice} />}
      devices={devices.filter((device) => device.id !== firstDevice.id)}
      getStatus={getStatus}
      emptyView={
        <EmptyView
          illustration="laptop-outline"
          title="No other devices"
          message="Add a second device to see which cables connect the two."
        >
          <Button label="Add device" icon="add" onPress={addDevice} />
        </EmptyView>
      }
    />
  );
}
