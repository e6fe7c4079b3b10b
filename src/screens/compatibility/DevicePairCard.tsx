import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { AppText } from "@/components/controls/AppText";
import { Icon } from "@/components/controls/Icon";
import { IconButton } from "@/components/controls/IconButton";
import { useAnnouncement } from "@/components/controls/useAnnouncement";
import { Card } from "@/components/list/Card";
import { type ConnectionCheck, isServed } from "@/domain/compatibility/connectionCheck";
import type { Device } from "@/domain/device/device";
import { describePurpose } from "@/entities/compatibility/describePurpose";
import { cornerRadius, palette, spacing } from "@/theme/tokens";
import { DeviceSlot, SLOT_TILE_SIZE } from "./DeviceSlot";

const LINK_WIDTH = 72;

/** The line between the two devices. The verdict below says the same in words. */
function LinkIndicator({ check }: { check: ConnectionCheck | undefined }): ReactElement {
  const mainPurpose = check?.purposes[0];
  const isLinked = mainPurpose !== undefined && isServed(mainPurpose);

  return (
    <View style={styles.link}>
      <Svg width={LINK_WIDTH} height={4} style={styles.linkLine} aria-hidden>
        <Line
          x1={2}
          y1={2}
          x2={LINK_WIDTH - 2}
          y2={2}
          stroke={isLinked ? palette.accent : palette.borderStrong}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray={isLinked ? undefined : [3, 7]}
        />
      </Svg>
      {check && (
        <View style={[styles.marker, isLinked && styles.linkedMarker]}>
          <Icon
            name={isLinked ? "checkmark" : "remove"}
            size={18}
            tone={isLinked ? "onAccent" : "muted"}
          />
        </View>
      )}
    </View>
  );
}

function Verdict({ check }: { check: ConnectionCheck }): ReactElement {
  const { verdict, tone } = describePurpose(check.purposes[0]);
  useAnnouncement(verdict);

  return (
    <View style={styles.verdict}>
      <AppText variant="control" tone={tone} align="center">
        {verdict}
      </AppText>
    </View>
  );
}

interface DevicePairCardProps {
  firstDevice: Device | undefined;
  secondDevice: Device | undefined;
  /** Undefined until both devices are chosen. */
  check: ConnectionCheck | undefined;
  onPickFirst: () => void;
  onPickSecond: () => void;
  onClearSecond: () => void;
}

export function DevicePairCard({
  firstDevice,
  secondDevice,
  check,
  onPickFirst,
  onPickSecond,
  onClearSecond,
}: DevicePairCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.slots}>
        <DeviceSlot
          label="First device"
          device={firstDevice}
          emptyText="Device"
          emptyCaption="Choose one"
          onPress={onPickFirst}
        />
        <LinkIndicator check={check} />
        <DeviceSlot
          label="Second device"
          device={secondDevice}
          emptyText="Connect to…"
          emptyCaption="Optional"
          onPress={firstDevice && onPickSecond}
        />
      </View>
      {check && <Verdict check={check} />}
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
  card: { padding: 0 },
  slots: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  // The line overlaps the empty margins of both slots, which leaves the names more room.
  link: {
    width: LINK_WIDTH,
    height: SLOT_TILE_SIZE,
    marginHorizontal: -spacing.xxl,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  linkLine: { position: "absolute" },
  marker: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.surfaceRaised,
  },
  linkedMarker: { backgroundColor: palette.accent },
  verdict: { padding: spacing.md, borderTopWidth: 1, borderColor: palette.border },
  clearButton: { position: "absolute", top: 0, right: 0 },
});
