import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { cornerRadius, palette, sizes, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <AppText variant="rowTitle">{label}</AppText>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  track: {
    width: 50,
    padding: 3,
    alignItems: "flex-start",
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.borderStrong,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: palette.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.primary,
  },
});
