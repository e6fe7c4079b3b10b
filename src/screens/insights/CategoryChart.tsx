import { type ReactElement, useId } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { AppText } from "@/components/controls/AppText";
import { CATEGORY_LABELS, type Category } from "@/domain/cable/category";
import type { CableStatistics } from "@/domain/cable/statistics";
import { actionGradient, palette } from "@/theme/tokens";
import { ChartCard, ChartRow } from "./ChartCard";
import { calculateBarRatios } from "./chartGeometry";

const BAR_HEIGHT = 16;
const BAR_RADIUS = 5;
const LABEL_WIDTH = 82;

function Bar({ ratio }: { ratio: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg width="100%" height={BAR_HEIGHT} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor={actionGradient[1]} />
          <Stop offset={1} stopColor={actionGradient[0]} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={BAR_HEIGHT} rx={BAR_RADIUS} fill={palette.surfaceRaised} />
      <Rect
        width={`${ratio * 100}%`}
        height={BAR_HEIGHT}
        rx={BAR_RADIUS}
        fill={`url(#${gradientId})`}
      />
    </Svg>
  );
}

interface CategoryChartProps {
  categoryCounts: CableStatistics["categoryCounts"];
  onSelect: (category: Category) => void;
}

export function CategoryChart({ categoryCounts, onSelect }: CategoryChartProps): ReactElement {
  const labelWidth = LABEL_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  const ratios = calculateBarRatios(categoryCounts.map(({ count }) => count));
  return (
    <ChartCard title="By category">
      {categoryCounts.map(({ category, count }, index) => (
        <ChartRow
          key={category}
          name={CATEGORY_LABELS[category]}
          count={count}
          onPress={() => onSelect(category)}
        >
          <AppText variant="control" tone="secondary" style={{ minWidth: labelWidth }}>
            {CATEGORY_LABELS[category]}
          </AppText>
          <View style={styles.bar}>
            <Bar ratio={ratios[index] ?? 0} />
          </View>
        </ChartRow>
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
});
