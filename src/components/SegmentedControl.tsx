import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { cornerRadius, palette, sizes, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import type { ChoiceProps } from "./ChoiceChips";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> extends ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  labels,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          label={labels[option]}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, { minWidth: `${Math.floor(100 / options.length)}%` }]}
        >
          <View style={[styles.thumb, option === value && styles.selectedThumb]}>
            <AppText variant="control" tone={option === value ? "primary" : "muted"} align="center">
              {labels[option]}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Segments are equally wide, and wrap when large text does not fit.
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: cornerRadius.tile,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  segment: { flexGrow: 1, minHeight: sizes.input - 2, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: cornerRadius.tile - 3,
  },
  selectedThumb: { backgroundColor: palette.borderStrong },
});
