import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StackScreen, type StackScreenProps } from "@/components/screen/Screen";
import { ScreenFooter } from "@/components/screen/ScreenFooter";
import { sizes, spacing } from "@/theme/tokens";
import type { FormScroll } from "./useFormScroll";

interface FormScreenProps extends Omit<StackScreenProps, "backButton"> {
  scroll: FormScroll;
  /** The save buttons, which stay above the keyboard. */
  footer: ReactNode;
}

export function FormScreen({
  scroll: { scrollViewRef },
  footer,
  children,
  ...screenProps
}: FormScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <StackScreen backButton="cancel" {...screenProps}>
      {/* Android is edge-to-edge and does not resize the window for the keyboard. */}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - bottom + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg + 2, paddingHorizontal: sizes.gutter, paddingBottom: spacing.xl },
});
