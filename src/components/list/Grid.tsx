import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { sizes, spacing } from "@/theme/tokens";

interface GridProps {
  maxColumnCount: number;
  /** The width that a cell needs at the default text size, including the gap between cells. */
  minCellWidth: number;
  children: ReactNode;
}

/** Equally wide cells across the screen, in fewer columns on a narrow phone or with large text. */
export function Grid({ maxColumnCount, minCellWidth, children }: GridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width - 2 * sizes.gutter + spacing.sm;
  const fittingCount = Math.floor(availableWidth / (minCellWidth * fontScale));
  const columnCount = Math.max(2, Math.min(maxColumnCount, fittingCount));
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
