import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Icon } from "@/components/controls/Icon";
import { Touchable } from "@/components/controls/Touchable";
import { sizes, spacing } from "@/theme/tokens";

interface DetailRowProps {
  label: string;
  /** An empty value reads "Not set". */
  value: string;
  leading?: ReactNode;
  onPress?: () => void;
}

/** A field of the Cable card. A value too long for the line wraps below its label. */
export function DetailRow({ label, value, leading, onPress }: DetailRowProps): ReactElement {
  const text = value || "Not set";
  const content = (
    <>
      <AppText tone="muted">{label}</AppText>
      <View style={styles.value}>
        {leading}
        <AppText tone={value ? "primary" : "muted"} selectable={!onPress}>
          {text}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
      </View>
    </>
  );
  return onPress ? (
    <Touchable label={`${label}, ${text}`} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={`${label}, ${text}`} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.lg,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 1,
  },
  value: { flexDirection: "row", alignItems: "center", gap: spacing.sm, maxWidth: "100%" },
});
