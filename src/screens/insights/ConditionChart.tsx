import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { CONDITION_LABELS } from "@/domain/cable/cable";
import { conditionTones, cornerRadius, palette, spacing } from "@/theme/tokens";
import { ChartCard, ChartRow } from "./ChartCard";
import { Donut, type DonutProps } from "./Donut";

export function ConditionChart(props: DonutProps): ReactElement {
  return (
    <ChartCard title="Condition">
      <View style={styles.content}>
        <Donut {...props} />
        <View style={styles.legend}>
          {props.conditionCounts.map(({ condition, count }) => (
            <ChartRow
              key={condition}
              name={CONDITION_LABELS[condition]}
              count={count}
              onPress={() => props.onSelect(condition)}
            >
              <View style={[styles.dot, { backgroundColor: palette[conditionTones[condition]] }]} />
              <AppText variant="control" tone="secondary" style={styles.legendName}>
                {CONDITION_LABELS[condition]}
              </AppText>
            </ChartRow>
          ))}
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xl,
  },

  legend: { flexGrow: 1 },
  legendName: { flexGrow: 1 },
  dot: { width: 10, height: 10, borderRadius: cornerRadius.pill },
});
