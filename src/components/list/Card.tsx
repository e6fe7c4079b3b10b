import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { cornerRadius, palette, spacing } from "@/theme/tokens";

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...props} />;
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a card. A virtualized list draws its cards from these. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <View
      testID="list-row"
      style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}
    >
      {children}
    </View>
  );
}

/** A card of a few fixed rows, separated by dividers. */
export function RowCard({ style, children }: Pick<ViewProps, "style" | "children">): ReactElement {
  return (
    <Card style={[styles.rowCard, style]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: cornerRadius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  rowCard: { padding: 0, overflow: "hidden" },
  divider: { borderTopWidth: 1, borderColor: palette.border },
  segment: {
    overflow: "hidden",
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  firstSegment: { borderTopLeftRadius: cornerRadius.card, borderTopRightRadius: cornerRadius.card },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: cornerRadius.card,
    borderBottomRightRadius: cornerRadius.card,
  },
});
