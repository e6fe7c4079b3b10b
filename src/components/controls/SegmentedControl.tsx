import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { cornerRadius, palette, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import type { ChoiceProps } from "./ChoiceChips";
import { RadioGroup } from "./RadioGroup";
import { Touchable } from "./Touchable";

const THUMB_INSET = 3;

/** Equally wide segments, which wrap when large text does not fit. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  labels,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const minWidth = `${Math.floor(100 / options.length)}%` as const;
  return (
    <RadioGroup label={label} style={styles.track}>
      <View style={styles.segments}>
        {options.map((option) => (
          <Touchable
            key={option}
            label={labels[option]}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.segment, { minWidth }]}
          >
            <View style={[styles.thumb, option === value && styles.selectedThumb]}>
              <AppText
                variant="control"
                tone={option === value ? "primary" : "muted"}
                align="center"
              >
                {labels[option]}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: cornerRadius.tile,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  // This view must have no border or padding. Unlike a browser, Yoga resolves a percentage
  // `minWidth` against the space outside the wrapping view, and the segments would always wrap.
  segments: { flexDirection: "row", flexWrap: "wrap" },
  segment: { flexGrow: 1, padding: THUMB_INSET },
  thumb: {
    minHeight: 40,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: cornerRadius.tile - THUMB_INSET,
  },
  selectedThumb: { backgroundColor: palette.borderStrong },
});
