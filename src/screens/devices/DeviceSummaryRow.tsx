import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import type { Cable } from "@/domain/cable/cable";
import { countPortsWithStatus } from "@/domain/compatibility/compatibility";
import { countPorts, type Device } from "@/domain/device/device";
import { formatCount, formatInteger } from "@/domain/format";
import { ConnectorGlyph } from "@/entities/connector/ConnectorGlyph";
import { DeviceRow } from "@/entities/device/DeviceRow";
import { useOpenDeviceDetail } from "@/entities/device/deviceNavigation";
import { spacing } from "@/theme/tokens";

const MAX_GLYPH_COUNT = 3;

// In a narrower window, or with larger text, the glyphs would squeeze the name.
const MIN_WIDTH_FOR_GLYPHS = 360;

function describePortProblems(cables: readonly Cable[], device: Device): string[] {
  const missingCount = countPortsWithStatus(cables, device, "none");
  const faultyCount = countPortsWithStatus(cables, device, "faulty");
  return [
    missingCount > 0 && `${formatInteger(missingCount)} without a cable`,
    faultyCount > 0 && `${formatInteger(faultyCount)} with only faulty cables`,
  ].filter((text) => text !== false);
}

export function DeviceSummaryRow({
  device,
  cables,
}: {
  device: Device;
  cables: readonly Cable[];
}): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const openDeviceDetail = useOpenDeviceDetail();
  const glyphCount = width / fontScale >= MIN_WIDTH_FOR_GLYPHS ? MAX_GLYPH_COUNT : 0;
  const portText = formatCount(countPorts(device.ports), "port");
  const problems = describePortProblems(cables, device);

  return (
    <DeviceRow
      device={device}
      description={[portText, ...problems].join(", ")}
      subtitle={
        problems.length > 0 ? (
          <>
            {portText} ·{" "}
            <AppText variant="caption" tone="warning">
              {problems.join(", ")}
            </AppText>
          </>
        ) : undefined
      }
      trailing={
        <View style={styles.glyphs}>
          {device.ports.slice(0, glyphCount).map(({ id, connector }) => (
            <ConnectorGlyph key={id} connectorKey={connector} size={20} tone="muted" />
          ))}
        </View>
      }
      onPress={() => openDeviceDetail(device.id)}
    />
  );
}

const styles = StyleSheet.create({
  glyphs: { flexDirection: "row", gap: spacing.xs, marginHorizontal: -spacing.xs },
});
