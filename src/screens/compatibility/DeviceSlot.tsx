import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Icon } from "@/components/controls/Icon";
import { Touchable } from "@/components/controls/Touchable";
import { countPorts, type Device } from "@/domain/device/device";
import { formatCount } from "@/domain/format";
import { DEVICE_KIND_DISPLAY } from "@/entities/device/deviceKinds";
import { cornerRadius, palette, spacing } from "@/theme/tokens";

export const SLOT_TILE_SIZE = 64;

interface DeviceSlotProps {
  /** The accessible name of the slot. */
  label: string;
  device: Device | undefined;
  emptyText: string;
  emptyCaption: string;
  /** Undefined while the slot cannot be chosen. */
  onPress: (() => void) | undefined;
}

export function DeviceSlot({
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

const styles = StyleSheet.create({
  slot: { flex: 1, alignItems: "center", gap: 2, paddingHorizontal: spacing.sm },
  tile: {
    width: SLOT_TILE_SIZE,
    height: SLOT_TILE_SIZE,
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
});
