import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { AppText } from "@/components/controls/AppText";
import { CONDITION_LABELS, type Condition } from "@/domain/cable/cable";
import type { CableStatistics } from "@/domain/cable/statistics";
import { formatCount, formatInteger } from "@/domain/format";
import { conditionTones, cornerRadius, palette, spacing } from "@/theme/tokens";
import { ChartCard, ChartRow } from "./ChartCard";
import { calculateRingSegments } from "./chartGeometry";

const DONUT_SIZE = 136;
const RING_WIDTH = 17;
const SEGMENT_GAP = 3;
const CENTRE = DONUT_SIZE / 2;
const RADIUS = (DONUT_SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

type DonutProps = Pick<CableStatistics, "conditionCounts" | "activeCount">;

function Donut({ conditionCounts, activeCount }: DonutProps): ReactElement {
  const segments = calculateRingSegments(
    conditionCounts.map(({ count }) => count),
    CIRCUMFERENCE,
    SEGMENT_GAP,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Condition of ${formatCount(activeCount, "active cable")}`}
      style={styles.donut}
    >
      <Svg width={DONUT_SIZE} height={DONUT_SIZE} style={StyleSheet.absoluteFill}>
        {conditionCounts.map(({ condition, count }, index) => {
          const segment = segments[index];
          if (count === 0 || !segment) return null;
          return (
            <Circle
              key={condition}
              cx={CENTRE}
              cy={CENTRE}
              r={RADIUS}
              fill="none"
              stroke={palette[conditionTones[condition]]}
              strokeWidth={RING_WIDTH}
              strokeDasharray={count === activeCount ? undefined : [segment.length, CIRCUMFERENCE]}
              transform={`rotate(${(360 * segment.offset) / CIRCUMFERENCE - 90} ${CENTRE} ${CENTRE})`}
            />
          );
        })}
      </Svg>
      <AppText variant="title" maxFontSizeMultiplier={1.2}>
        {formatInteger(activeCount)}
      </AppText>
      <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
        active
      </AppText>
    </View>
  );
}

export function ConditionChart({
  onSelect,
  ...donutProps
}: DonutProps & { onSelect: (condition: Condition) => void }): ReactElement {
  return (
    <ChartCard title="Condition">
      <View style={styles.content}>
        <Donut {...donutProps} />
        <View style={styles.legend}>
          {donutProps.conditionCounts.map(({ condition, count }) => (
            <ChartRow
              key={condition}
              name={CONDITION_LABELS[condition]}
              count={count}
              onPress={() => onSelect(condition)}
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
  donut: {
    width: DONUT_SIZE,
    height: DONUT_SIZE,
    marginVertical: spacing.sm,
    alignItems: "center",
    justifyContent: "center",
  },
  legend: { flexGrow: 1 },
  legendName: { flexGrow: 1 },
  dot: { width: 10, height: 10, borderRadius: cornerRadius.pill },
});
