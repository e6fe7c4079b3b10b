import { type ReactElement, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { AppText } from "@/components/controls/AppText";
import { useDoubleTapGuard } from "@/components/controls/DoubleTapGuard";
import type { Condition } from "@/domain/cable/cable";
import type { CableStatistics } from "@/domain/cable/statistics";
import { formatCount, formatInteger } from "@/domain/format";
import { animation, conditionTones, palette, spacing } from "@/theme/tokens";
import { calculateRingSegments, findSegmentIndex } from "./chartGeometry";

const DONUT_SIZE = 136;
const RING_WIDTH = 17;
const SEGMENT_GAP = 3;
const CENTRE = DONUT_SIZE / 2;
const RADIUS = (DONUT_SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
// A touch counts from here outwards, which makes the target wider than the ring.
const MIN_TOUCH_RADIUS = 24;

export interface DonutProps extends Pick<CableStatistics, "conditionCounts" | "activeCount"> {
  onSelect: (condition: Condition) => void;
}

/** Its segments are touch targets. For screen readers, the legend offers the same actions. */
export function Donut({ conditionCounts, activeCount, onSelect }: DonutProps): ReactElement {
  const blockSecondTap = useDoubleTapGuard();
  const [pressedCondition, setPressedCondition] = useState<Condition>();
  const segments = calculateRingSegments(
    conditionCounts.map(({ count }) => count),
    CIRCUMFERENCE,
    SEGMENT_GAP,
  );
  function findCondition({ nativeEvent }: GestureResponderEvent): Condition | undefined {
    const x = nativeEvent.locationX - CENTRE;
    const y = nativeEvent.locationY - CENTRE;
    const radius = Math.hypot(x, y);
    if (radius < MIN_TOUCH_RADIUS || radius > CENTRE + RING_WIDTH) return undefined;
    return conditionCounts[findSegmentIndex(segments, CIRCUMFERENCE, x, y)]?.condition;
  }

  function handleRelease(event: GestureResponderEvent): void {
    const condition = findCondition(event);
    setPressedCondition(undefined);
    if (!condition) return;
    blockSecondTap(event);
    onSelect(condition);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Condition of ${formatCount(activeCount, "active cable")}`}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => setPressedCondition(findCondition(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => setPressedCondition(undefined)}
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
              opacity={condition === pressedCondition ? animation.pressedOpacity : 1}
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

const styles = StyleSheet.create({
  donut: {
    width: DONUT_SIZE,
    height: DONUT_SIZE,
    marginVertical: spacing.sm,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-only",
  },
});
