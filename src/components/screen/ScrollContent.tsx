import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { sizes, spacing } from "@/theme/tokens";

interface ScrollContentProps {
  bottomPadding?: number;
  children: ReactNode;
}

/** Scrolling content of a fixed, small size. Lists of records use `SectionedList`. */
export function ScrollContent({
  bottomPadding = spacing.lg,
  children,
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: sizes.gutter },
});
