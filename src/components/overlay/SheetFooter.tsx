import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useBottomPadding } from "@/components/screen/ScreenFooter";
import { palette, sizes, spacing } from "@/theme/tokens";
import { useToastClearance } from "./ToastProvider";

/** The height of a footer with one line of buttons, until it has been measured. */
export function useSheetFooterHeight(): [number, (height: number) => void] {
  return useState(spacing.md + sizes.button + useBottomPadding());
}

interface SheetFooterProps {
  height: number;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Covers the bottom of a sheet, whose scrolling content must pad for `height`. */
export function SheetFooter({ height, onHeightChange, children }: SheetFooterProps): ReactElement {
  const paddingBottom = useBottomPadding();
  useToastClearance(height);

  return (
    <View
      style={[styles.footer, { paddingBottom }]}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: sizes.gutter - 1,
    paddingTop: spacing.md,
    // Continues the border of the sheet, which the footer covers.
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surface,
  },
});
