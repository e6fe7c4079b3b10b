import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useToastClearance } from "@/components/overlay/ToastProvider";
import { palette, sizes, spacing } from "@/theme/tokens";

/** The bar that holds a screen's main action above the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(sizes.button + 2 * spacing.md + 1 + bottom);
  useToastClearance(height);

  return (
    <View
      style={[styles.footer, { paddingBottom: bottom + spacing.md }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

/** Returns the padding that keeps the end of scrolling content above the home indicator. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + spacing.lg;
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
});
