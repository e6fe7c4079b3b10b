import { router } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { ScreenFooter, StackScreen } from "@/components/Screen";
import { ScreenHeading } from "@/components/ScreenHeading";
import { ScrollContent } from "@/components/ScrollContent";
import type { SectionedListHandle } from "@/components/SectionedList";
import { useRouteParam } from "@/components/useRouteParam";
import { useCatalogue } from "@/data/catalogueQuery";
import { DEVICE_KIND_DISPLAY, describeDevice } from "@/devices/deviceKinds";
import type { Device } from "@/domain/device";
import { findRecord } from "@/domain/record";
import { spacing } from "@/theme/tokens";
import { DevicePickerSheet } from "./DevicePickerSheet";
import { NoPortsView } from "./NoPortsView";
import { PortResults } from "./PortResults";
import { PortTiles } from "./PortTiles";
import { usePortMatches } from "./usePortMatches";

function DeviceDetail({ device }: { device: Device }): ReactElement {
  const matches = usePortMatches(device);
  const listRef = useRef<SectionedListHandle>(null);
  const [isPicking, setIsPicking] = useState(false);

  function openLinkCheck(otherDevice: Device): void {
    setIsPicking(false);
    router.navigate({
      pathname: "/compatibility",
      params: { deviceId: device.id, otherDeviceId: otherDevice.id },
    });
  }

  const header = (
    <View>
      <ScreenHeading
        icon={DEVICE_KIND_DISPLAY[device.kind].icon}
        title={device.name}
        subtitle={describeDevice(device)}
      />
      {device.notes !== "" && (
        <AppText tone="secondary" selectable style={styles.notes}>
          {device.notes}
        </AppText>
      )}
      <PortTiles matches={matches} onSelect={(key) => listRef.current?.scrollToSection(key)} />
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
        <DevicePickerSheet
          firstDevice={device}
          onSelect={openLinkCheck}
          onClose={() => setIsPicking(false)}
        />
      )}
    </StackScreen>
  );
}

export function DeviceDetailScreen(): ReactElement {
  const device = findRecord(useCatalogue().devices, useRouteParam("id"));
  return device ? <DeviceDetail device={device} /> : <NotFoundScreen subject="Device" />;
}

const styles = StyleSheet.create({
  notes: { paddingBottom: spacing.lg },
});
