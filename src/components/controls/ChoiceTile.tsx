import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useControlSurface } from "@/components/overlay/sheetContext";
import { cornerRadius, spacing, type Tone } from "@/theme/tokens";
import { AppText } from "./AppText";
import { SELECTED_SURFACE } from "./selectionStyle";
import { Touchable } from "./Touchable";

interface ChoiceTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  renderArtwork: (tone: Tone) => ReactNode;
}

/** One illustrated option of a single choice. */
export function ChoiceTile({
  label,
  isSelected,
  onPress,
  renderArtwork,
}: ChoiceTileProps): ReactElement {
  const surface = useControlSurface();
  const tone = isSelected ? "accent" : "primary";
  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected ? SELECTED_SURFACE : surface]}
    >
      {renderArtwork(tone)}
      <AppText variant="small" tone={tone} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: cornerRadius.tile,
    borderWidth: 1,
  },
  label: { maxWidth: "100%" },
});
