import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useRef } from "react";
import type { LayoutChangeEvent } from "react-native";
import { StyleSheet, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { useBottomPadding } from "@/components/screen/ScreenFooter";
import { sizes, spacing } from "@/theme/tokens";
import { SheetFooter, useSheetFooterHeight } from "./SheetFooter";
import { SheetHeader, type SheetHeaderProps } from "./SheetHeader";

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
  const [footerHeight, setFooterHeight] = useSheetFooterHeight();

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
        <SheetFooter height={footerHeight} onHeightChange={setFooterHeight}>
          {footer}
        </SheetFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: sizes.gutter },
  fields: { gap: spacing.lg },
});
