import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/theme/tokens";
import { HeadingLine, type HeadingLineProps } from "./HeadingLine";

interface SectionHeaderProps extends HeadingLineProps {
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
      <HeadingLine title={title} detail={detail} />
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
});
