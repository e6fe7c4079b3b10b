import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyView } from "@/components/screen/EmptyView";
import { useBottomPadding } from "@/components/screen/ScreenFooter";
import { ScrollContent } from "@/components/screen/ScrollContent";
import { useCatalogue } from "@/data/catalogueQuery";
import { useLookups } from "@/data/lookups";
import { checkConnection } from "@/domain/compatibility/connectionCheck";
import type { Device } from "@/domain/device/device";
import { ConnectToSheet } from "@/entities/compatibility/ConnectToSheet";
import { NoPortsView } from "@/entities/compatibility/NoPortsView";
import { PortResults } from "@/entities/compatibility/PortResults";
import { usePortMatches } from "@/entities/compatibility/usePortMatches";
import { DevicePickerSheet } from "@/entities/device/DevicePickerSheet";
import { ConnectionResults } from "./ConnectionResults";
import { DevicePairCard } from "./DevicePairCard";

function SingleDeviceResults({
  device,
  header,
}: {
  device: Device;
  header: ReactElement;
}): ReactElement {
  return (
    <PortResults
      matches={usePortMatches(device)}
      header={header}
      bottomPadding={useBottomPadding()}
    />
  );
}

interface DeviceCheckProps {
  firstDevice: Device | undefined;
  secondDevice: Device | undefined;
}

/** The "By device" mode: the cables for one device, or those that link two. */
export function DeviceCheck({ firstDevice, secondDevice }: DeviceCheckProps): ReactElement {
  const { cables, devices } = useCatalogue();
  const { registry } = useLookups();
  const [openPicker, setOpenPicker] = useState<"first" | "second" | null>(null);
  const check =
    firstDevice && secondDevice && checkConnection(cables, [firstDevice, secondDevice], registry);

  function selectDevices(first: Device | undefined, second: Device | undefined): void {
    setOpenPicker(null);
    router.setParams({ deviceId: first?.id, otherDeviceId: second?.id });
  }

  const header = (
    <DevicePairCard
      firstDevice={firstDevice}
      secondDevice={secondDevice}
      check={check}
      onPickFirst={() => setOpenPicker("first")}
      onPickSecond={() => setOpenPicker("second")}
      onClearSecond={() => selectDevices(firstDevice, undefined)}
    />
  );

  function renderResults(): ReactElement {
    const deviceWithoutPorts = [firstDevice, secondDevice].find(
      (device) => device?.ports.length === 0,
    );
    if (!firstDevice || deviceWithoutPorts) {
      return (
        <ScrollContent>
          {header}
          {deviceWithoutPorts ? (
            <NoPortsView device={deviceWithoutPorts} />
          ) : (
            <EmptyView
              illustration="git-compare-outline"
              title="What fits what?"
              message="Choose a device to see its cables, or two to see what connects them."
            >
              <Button label="Choose a device" onPress={() => setOpenPicker("first")} />
            </EmptyView>
          )}
        </ScrollContent>
      );
    }
    if (!check) return <SingleDeviceResults device={firstDevice} header={header} />;
    // A new pair starts at the top of its results.
    return (
      <ConnectionResults
        key={`${firstDevice.id}/${secondDevice?.id}`}
        check={check}
        header={header}
      />
    );
  }

  return (
    <>
      {renderResults()}
      {openPicker === "first" && (
        <DevicePickerSheet
          title="Choose a device"
          devices={devices}
          selectedId={firstDevice?.id}
          // Choosing the second device as the first swaps the two.
          onSelect={(device) =>
            selectDevices(device, device.id === secondDevice?.id ? firstDevice : secondDevice)
          }
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === "second" && firstDevice && (
        <ConnectToSheet
          firstDevice={firstDevice}
          selectedId={secondDevice?.id}
          onSelect={(device) => selectDevices(firstDevice, device)}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </>
  );
}
