import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { EmptyScreenView } from "@/components/screen/EmptyView";
import { StackScreen } from "@/components/screen/Screen";
import { useRouteParam } from "@/components/screen/useRouteParam";
import { useCatalogue } from "@/data/catalogueQuery";
import { isActiveCable } from "@/domain/cable/cable";
import { findRecord } from "@/domain/record";
import { CableIllustration } from "@/entities/cable/CableThumbnail";
import { openCableForm } from "@/entities/cable/cableNavigation";
import { openDeviceForm } from "@/entities/device/deviceNavigation";
import { sizes, spacing } from "@/theme/tokens";
import { CableCheck } from "./CableCheck";
import { DeviceCheck } from "./DeviceCheck";

const MODES = ["device", "cable"] as const;
type Mode = (typeof MODES)[number];
const MODE_LABELS: Record<Mode, string> = { device: "By device", cable: "By cable" };

export function CompatibilityScreen(): ReactElement {
  const { cables, devices } = useCatalogue();
  const deviceId = useRouteParam("deviceId");
  const otherDeviceId = useRouteParam("otherDeviceId");
  const cableId = useRouteParam("cableId");
  // The mode is a parameter too, so that returning to this screen with other parameters resets it.
  const modeParam = useRouteParam("mode") ?? (cableId === undefined ? "device" : "cable");
  const mode: Mode = modeParam === "cable" ? "cable" : "device";

  // A record that has been deleted counts as not chosen.
  const firstDevice = findRecord(devices, deviceId);
  const otherDevice = findRecord(devices, otherDeviceId);
  const cable = findRecord(cables, cableId);

  function renderMode(): ReactElement {
    if (devices.length === 0) {
      return (
        <EmptyScreenView
          illustration="laptop-outline"
          title="No devices yet"
          message="Add a device and its ports to check your cables against it."
        >
          <Button label="Add device" icon="add" onPress={openDeviceForm} />
        </EmptyScreenView>
      );
    }
    if (mode === "device") {
      const secondDevice = firstDevice && otherDevice !== firstDevice ? otherDevice : undefined;
      return <DeviceCheck firstDevice={firstDevice} secondDevice={secondDevice} />;
    }
    if (!cables.some(isActiveCable)) {
      return (
        <EmptyScreenView
          illustration={<CableIllustration />}
          title="No cables to check"
          message="Add a cable, and Coilbox will show which of your devices it fits."
        >
          <Button label="Add cable" icon="add" onPress={openCableForm} />
        </EmptyScreenView>
      );
    }
    return <CableCheck cable={cable && isActiveCable(cable) ? cable : undefined} />;
  }

  return (
    <StackScreen title="Compatibility">
      <View style={styles.modes}>
        <SegmentedControl
          label="Check"
          options={MODES}
          labels={MODE_LABELS}
          value={mode}
          onChange={(nextMode) => router.setParams({ mode: nextMode })}
        />
      </View>
      {renderMode()}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
});
