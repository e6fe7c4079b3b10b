import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Touchable } from "@/components/controls/Touchable";
import { Card } from "@/components/list/Card";
import { formatCount, formatInteger } from "@/domain/format";
import { sizes, spacing } from "@/theme/tokens";

export function ChartCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Card>
  );
}

interface ChartRowProps {
  name: string;
  count: number;
  onPress: () => void;
  /** The visible content before the count. */
  children: ReactNode;
}

/** One value of a chart. It is the chart's text equivalent, and opens the cables behind it. */
export function ChartRow({ name, count, onPress, children }: ChartRowProps): ReactElement {
  return (
    <Touchable
      label={`${name}, ${formatCount(count, "cable")}`}
      onPress={onPress}
      style={styles.row}
    >
      {children}
      <AppText variant="action" align="right" style={styles.count}>
        {formatInteger(count)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  title: { marginBottom: spacing.xs },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  count: { flexShrink: 0, minWidth: spacing.xxl + spacing.sm },
});
