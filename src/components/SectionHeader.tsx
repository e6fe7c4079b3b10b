import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";

interface SectionHeaderProps {
  title: string;
  /** Muted text after the title, such as a count. */
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  detail,
  leading,
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titleLine}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {detail !== undefined && <AppText tone="muted">{detail}</AppText>}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget + spacing.md,
    paddingTop: spacing.md,
  },
  titleLine: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
