import { router } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import type { SectionedListHandle } from "@/components/list/SectionedList";
import { useOpenScreen } from "@/components/screen/navigation";
import { RecordScreen } from "@/components/screen/RecordScreen";
import { StackScreen } from "@/components/screen/Screen";
import { ScreenFooter } from "@/components/screen/ScreenFooter";
import { ScreenHeading } from "@/components/screen/ScreenHeading";
import { ScrollContent } from "@/components/screen/ScrollContent";
import { useRouteParam } from "@/components/screen/useRouteParam";
import { useCatalogue } from "@/data/catalogueQuery";
import type { Device } from "@/domain/device/device";
import { findRecord } from "@/domain/record";
import { ConnectToSheet } from "@/entities/compatibility/ConnectToSheet";
import { NoPortsView } from "@/entities/compatibility/NoPortsView";
import { PortResults } from "@/entities/compatibility/PortResults";
import { usePortMatches } from "@/entities/compatibility/usePortMatches";
import { DEVICE_KIND_DISPLAY, describeDevice } from "@/entities/device/deviceKinds";
import { DeviceNotes } from "./DeviceNotes";
import { PortTiles } from "./PortTiles";

function DeviceDetail({ device }: { device: Device }): ReactElement {
  const matches = usePortMatches(device);
  const openScreen = useOpenScreen();
  const listRef = useRef<SectionedListHandle>(null);
  const [isPicking, setIsPicking] = useState(false);

  function openCheck(otherDevice: Device): void {
    setIsPicking(false);
    openScreen("compatibility", { deviceId: device.id, otherDeviceId: otherDevice.id });
  }

  const header = (
    <View>
      <ScreenHeading
        icon={DEVICE_KIND_DISPLAY[device.kind].icon}
        title={device.name}
        subtitle={describeDevice(device)}
      />
      {device.notes !== "" && <DeviceNotes notes={device.notes} />}
      {matches.length > 1 && (
        <PortTiles matches={matches} onSelect={(key) => listRef.current?.scrollToSection(key)} />
      )}
    </View>
  );

  return (
    <StackScreen
      actions={
        <IconButton
          icon="create-outline"
          label="Edit device"
          onPress={() => router.navigate(`/devices/${device.id}/edit`)}
        />
      }
    >
      {matches.length === 0 ? (
        <ScrollContent>
          {header}
          <NoPortsView device={device} />
        </ScrollContent>
      ) : (
        <>
          <PortResults ref={listRef} matches={matches} header={header} />
          <ScreenFooter>
            <Button
              label="Connect to another device"
              icon="git-compare-outline"
              onPress={() => setIsPicking(true)}
            />
          </ScreenFooter>
        </>
      )}
      {isPicking && (
        <ConnectToSheet
          firstDevice={device}
          onSelect={openCheck}
          onClose={() => setIsPicking(false)}
        />
      )}
    </StackScreen>
  );
}

export function DeviceDetailScreen(): ReactElement {
  const device = findRecord(useCatalogue().devices, useRouteParam("id"));
  return (
    <RecordScreen
      subject="Device"
      record={device}
      renderRecord={(record) => <DeviceDetail device={record} />}
    />
  );
}
