import type { ReactElement } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { palette, sizes, spacing } from "@/theme/tokens";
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
      <View aria-hidden style={styles.switch}>
        <Switch
          value={isOn}
          trackColor={{ false: palette.borderStrong, true: palette.accent }}
          thumbColor={palette.primary}
          ios_backgroundColor={palette.borderStrong}
        />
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
  switch: { pointerEvents: "none" },
});
