import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { AppText } from "@/components/controls/AppText";
import { Icon } from "@/components/controls/Icon";
import { IconButton } from "@/components/controls/IconButton";
import { Touchable } from "@/components/controls/Touchable";
import { Card } from "@/components/list/Card";
import { countPorts, type Device } from "@/domain/device/device";
import { formatCount, formatInteger } from "@/domain/format";
import { DEVICE_KIND_DISPLAY } from "@/entities/device/deviceKinds";
import { cornerRadius, palette, spacing } from "@/theme/tokens";

const TILE_SIZE = 64;

interface DeviceSlotProps {
  /** The accessible name of the slot. */
  label: string;
  device: Device | undefined;
  emptyText: string;
  emptyCaption: string;
  /** Undefined while the slot cannot be chosen. */
  onPress: (() => void) | undefined;
}

function DeviceSlot({
  label,
  device,
  emptyText,
  emptyCaption,
  onPress,
}: DeviceSlotProps): ReactElement {
  const emptyTone = onPress ? "accent" : "muted";
  return (
    <Touchable
      label={`${label}, ${device?.name ?? "not chosen"}`}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={styles.slot}
    >
      <View
        style={[styles.tile, !device && [styles.emptyTile, { borderColor: palette[emptyTone] }]]}
      >
        <Icon
          name={device ? DEVICE_KIND_DISPLAY[device.kind].icon : "add"}
          size={30}
          tone={device ? "primary" : emptyTone}
        />
      </View>
      <View style={styles.nameLine}>
        <AppText
          variant="rowTitle"
          tone={device ? "primary" : emptyTone}
          align="center"
          numberOfLines={3}
        >
          {device?.name ?? emptyText}
        </AppText>
        {device && <Icon name="chevron-down" size={16} tone="muted" />}
      </View>
      <AppText variant="caption" tone="muted" align="center">
        {device ? formatCount(countPorts(device.ports), "port") : emptyCaption}
      </AppText>
    </Touchable>
  );
}

/** The line between the two devices, with the number of linking cables once both are chosen. */
function LinkIndicator({ cableCount }: { cableCount: number | undefined }): ReactElement {
  const isLinked = cableCount !== undefined && cableCount > 0;
  return (
    <View style={styles.link}>
      <Svg width={72} height={4} style={styles.linkLine} aria-hidden>
        <Line
          x1={2}
          y1={2}
          x2={70}
          y2={2}
          stroke={isLinked ? palette.accent : palette.borderStrong}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray={isLinked ? undefined : [3, 7]}
        />
      </Svg>
      {cableCount !== undefined && (
        <View
          accessible
          aria-label={formatCount(cableCount, "linking cable")}
          style={[styles.count, isLinked && styles.linkedCount]}
        >
          <AppText
            variant="action"
            tone={isLinked ? "onAccent" : "muted"}
            maxFontSizeMultiplier={1.3}
          >
            {formatInteger(cableCount)}
          </AppText>
        </View>
      )}
    </View>
  );
}

interface DevicePairCardProps {
  firstDevice: Device | undefined;
  secondDevice: Device | undefined;
  cableCount: number | undefined;
  onPickFirst: () => void;
  onPickSecond: () => void;
  onClearSecond: () => void;
}

export function DevicePairCard({
  firstDevice,
  secondDevice,
  cableCount,
  onPickFirst,
  onPickSecond,
  onClearSecond,
}: DevicePairCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <DeviceSlot
        label="First device"
        device={firstDevice}
        emptyText="Device"
        emptyCaption="Choose one"
        onPress={onPickFirst}
      />
      <LinkIndicator cableCount={cableCount} />
      <DeviceSlot
        label="Second device"
        device={secondDevice}
        emptyText="Connect to…"
        emptyCaption="Optional"
        onPress={firstDevice && onPickSecond}
      />
      {secondDevice && (
        <IconButton
          variant="plain"
          icon="close-circle"
          tone="muted"
          label="Clear second device"
          onPress={onClearSecond}
          style={styles.clearButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingHorizontal: spacing.xs },
  slot: { flex: 1, alignItems: "center", gap: 2, paddingHorizontal: spacing.sm },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    marginBottom: spacing.xs + 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: cornerRadius.card,
    borderWidth: 1,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surfaceRaised,
  },
  emptyTile: { borderStyle: "dashed", backgroundColor: palette.surface },
  nameLine: { flexDirection: "row", alignItems: "center", gap: spacing.xs, maxWidth: "100%" },
  // The line overlaps the empty margins of both slots, which leaves the names more room.
  link: {
    width: 72,
    height: TILE_SIZE,
    marginHorizontal: -spacing.xxl,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  linkLine: { position: "absolute" },
  count: {
    minWidth: 30,
    minHeight: 30,
    paddingHorizontal: spacing.sm,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.surfaceRaised,
  },
  linkedCount: { backgroundColor: palette.accent },
  clearButton: { position: "absolute", top: 0, right: 0 },
});
