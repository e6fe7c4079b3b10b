import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Touchable } from "@/components/controls/Touchable";
import { Card } from "@/components/list/Card";
import { useLookups } from "@/data/lookups";
import type { CableStatistics } from "@/domain/cable/statistics";
import { formatCount, formatInteger } from "@/domain/format";
import { formatTotalLength } from "@/domain/length/length";
import { useOpenCableList } from "@/entities/cable/cableNavigation";
import { palette, spacing } from "@/theme/tokens";

function CountButton({
  name,
  count,
  onPress,
}: {
  name: string;
  count: number;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable
      label={`${name}, ${formatCount(count, "cable")}`}
      onPress={onPress}
      style={styles.count}
    >
      <AppText variant="heading">{formatInteger(count)}</AppText>
      <AppText variant="caption" tone="muted">
        {name}
      </AppText>
    </Touchable>
  );
}

export function TotalsCard({ statistics }: { statistics: CableStatistics }): ReactElement {
  const openCableList = useOpenCableList();
  const { amount, unit } = formatTotalLength(statistics.totalLengthCm, useLookups().unitSystem);
  const unmeasuredText =
    statistics.unmeasuredCount > 0 && `${formatInteger(statistics.unmeasuredCount)} not measured`;

  return (
    <Card style={styles.card}>
      <Touchable
        label={[`Total length, ${amount} ${unit}`, unmeasuredText].filter(Boolean).join(", ")}
        onPress={() => openCableList({})}
      >
        <AppText variant="label" tone="secondary">
          Total length
        </AppText>
        <View style={styles.total}>
          <AppText variant="figure">{amount}</AppText>
          <AppText variant="title" tone="muted">
            {unit}
          </AppText>
        </View>
        {unmeasuredText && (
          <AppText variant="caption" tone="muted">
            {unmeasuredText}
          </AppText>
        )}
      </Touchable>
      <View style={styles.counts}>
        <CountButton
          name="Active"
          count={statistics.activeCount}
          onPress={() => openCableList({})}
        />
        <CountButton
          name="Retired"
          count={statistics.retiredCount}
          onPress={() => openCableList({}, "retired")}
        />
        <CountButton
          name="No location"
          count={statistics.unassignedCount}
          onPress={() => openCableList({ locationIds: [null] })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.xs },
  total: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.xs + 2,
  },
  counts: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  count: { flexGrow: 1, minWidth: "30%", paddingVertical: spacing.md },
});
