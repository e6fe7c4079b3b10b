import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { StyleSheet, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { useBottomPadding } from "@/components/screen/Screen";
import { palette, sizes, spacing } from "@/theme/tokens";
import { SheetHeader, type SheetHeaderProps } from "./SheetHeader";
import { useToastClearance } from "./ToastProvider";

export interface SheetScrollContentProps extends SheetHeaderProps {
  /** Buttons that stay in view while the content scrolls and while the keyboard is open. */
  footer?: ReactNode;
  /** Keeps a text input at the end of the content in view, with its error and above the keyboard. */
  endsWithInput?: boolean;
  children: ReactNode;
}

/** The content of a sheet that holds a short form or a few options. */
export function SheetScrollContent({
  footer,
  endsWithInput = false,
  children,
  ...headerProps
}: SheetScrollContentProps): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(spacing.md + sizes.button + bottomPadding);

  useToastClearance(footer ? footerHeight : 0);

  const fieldsHeight = useRef(Number.POSITIVE_INFINITY);

  /** The fields grow when the input gains a line or an error. */
  function handleFieldsLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (endsWithInput && layout.height > fieldsHeight.current)
      scrollViewRef.current?.scrollToEnd({ animated: false });
    fieldsHeight.current = layout.height;
  }

  function handleLayout(): void {
    if (endsWithInput && KeyboardController.isVisible())
      scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  // The sheet takes its height from the scrolling content, which therefore pads for the footer.
  return (
    <View style={styles.container} onLayout={handleLayout}>
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
      >
        <View
          style={[
            styles.content,
            { paddingBottom: footer ? footerHeight + spacing.sm : bottomPadding },
          ]}
        >
          <SheetHeader {...headerProps} />
          <View style={styles.fields} onLayout={handleFieldsLayout}>
            {children}
          </View>
        </View>
      </BottomSheetScrollView>
      {footer && (
        <View
          style={[styles.footer, { paddingBottom: bottomPadding }]}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: sizes.gutter },
  fields: { gap: spacing.lg },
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
