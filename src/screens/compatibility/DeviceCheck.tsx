import { router } from "expo-router";
import { type ReactElement, useMemo, useState } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyView } from "@/components/screen/EmptyView";
import { useBottomPadding } from "@/components/screen/Screen";
import { ScrollContent } from "@/components/screen/ScrollContent";
import { useCatalogue } from "@/data/catalogueQuery";
import { useLookups } from "@/data/lookups";
import { countLinkingCables, findLinkingCables } from "@/domain/compatibility/deviceLinks";
import type { Device } from "@/domain/device/device";
import { DevicePickerSheet } from "@/entities/compatibility/DevicePickerSheet";
import { NoPortsView } from "@/entities/compatibility/NoPortsView";
import { PortResults } from "@/entities/compatibility/PortResults";
import { usePortMatches } from "@/entities/compatibility/usePortMatches";
import { DevicePairCard } from "./DevicePairCard";
import { LinkResults } from "./LinkResults";
import { LinkSuggestions } from "./LinkSuggestions";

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
  const { cables } = useCatalogue();
  const { registry } = useLookups();
  const [openPicker, setOpenPicker] = useState<"first" | "second" | null>(null);
  const links = useMemo(
    () =>
      firstDevice && secondDevice && findLinkingCables(cables, firstDevice, secondDevice, registry),
    [cables, firstDevice, secondDevice, registry],
  );

  function selectDevices(first: Device | undefined, second: Device | undefined): void {
    setOpenPicker(null);
    router.setParams({ deviceId: first?.id, otherDeviceId: second?.id });
  }

  const header = (
    <DevicePairCard
      firstDevice={firstDevice}
      secondDevice={secondDevice}
      cableCount={links && countLinkingCables(links)}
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
    if (!secondDevice || !links)
      return <SingleDeviceResults device={firstDevice} header={header} />;
    if (links.length > 0) return <LinkResults links={links} header={header} />;
    return (
      <LinkSuggestions
        firstDevice={firstDevice}
        secondDevice={secondDevice}
        header={header}
        onPickSecond={() => setOpenPicker("second")}
      />
    );
  }

  return (
    <>
      {renderResults()}
      {openPicker === "first" && (
        <DevicePickerSheet
          selectedId={firstDevice?.id}
          // Choosing the second device as the first swaps the two.
          onSelect={(device) =>
            selectDevices(device, device.id === secondDevice?.id ? firstDevice : secondDevice)
          }
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === "second" && (
        <DevicePickerSheet
          firstDevice={firstDevice}
          selectedId={secondDevice?.id}
          onSelect={(device) => selectDevices(firstDevice, device)}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </>
  );
}
