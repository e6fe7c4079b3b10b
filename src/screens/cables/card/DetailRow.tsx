import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { sizes, spacing } from "@/theme/tokens";

interface DetailRowProps {
  label: string;
  /** An empty value reads "Not set". */
  value: string;
  leading?: ReactNode;
}

/** A field of the Cable card. A value too long for the line wraps below its label. */
export function DetailRow({ label, value, leading }: DetailRowProps): ReactElement {
  const text = value || "Not set";

  return (
    <View accessible aria-label={`${label}, ${text}`} style={styles.row}>
      <AppText tone="muted">{label}</AppText>
      <View style={styles.value}>
        {leading}
        <AppText tone={value ? "primary" : "muted"} selectable>
          {text}
        </AppText>
      </View>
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
