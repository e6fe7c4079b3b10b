import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useControlSurface } from "@/components/overlay/sheetContext";
import { cornerRadius, sizes, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { SELECTED_SURFACE } from "./selectionStyle";
import { Touchable } from "./Touchable";

interface ChipProps {
  text: string;
  /** The accessible name, when it differs from `text`. */
  label?: string;
  onPress: () => void;
  role?: "button" | "radio" | "checkbox";
  /** Draws the chip in the accent colour. A radio or checkbox also reports itself as checked. */
  isSelected?: boolean;
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export function Chip({
  text,
  label = text,
  onPress,
  role = "button",
  isSelected = false,
  leading,
  trailingIcon,
}: ChipProps): ReactElement {
  const surface = useControlSurface();
  const tone = isSelected ? "accent" : "secondary";
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected ? SELECTED_SURFACE : surface]}>
        {leading}
        {/* Long texts are paths, which differ in their last part. */}
        <AppText variant="control" tone={tone} numberOfLines={1} ellipsizeMode="head">
          {text}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipWrap({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.wrap}>{children}</View>;
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: 280, paddingVertical: (sizes.touchTarget - sizes.chip) / 2 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs + 2,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md + 1,
    borderRadius: cornerRadius.pill,
    borderWidth: 1,
  },
  wrap: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
