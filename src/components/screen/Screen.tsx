import type { ReactElement, ReactNode } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/controls/AppText";
import { IconButton } from "@/components/controls/IconButton";
import { useToastClearance } from "@/components/overlay/ToastProvider";
import { palette, sizes, spacing } from "@/theme/tokens";
import { navigateBack } from "./navigation";

/** The page background, clear of the status bar. */
export function ScreenFrame({ children }: { children?: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.frame, { paddingTop: top }]}>{children}</View>;
}

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, actions, children }: TabScreenProps): ReactElement {
  return (
    <ScreenFrame>
      <View style={styles.header}>
        <AppText variant="display" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </ScreenFrame>
  );
}

export interface StackScreenProps {
  /** Omitted when the content starts with its own heading. */
  title?: string;
  /** "cancel" is for a form. */
  backButton?: "back" | "cancel";
  actions?: ReactNode;
  children: ReactNode;
}

export function StackScreen({
  title,
  backButton = "back",
  actions,
  children,
}: StackScreenProps): ReactElement {
  return (
    <ScreenFrame>
      <View style={styles.header}>
        <IconButton
          icon={backButton === "back" ? "chevron-back" : "close"}
          label={backButton === "back" ? "Back" : "Cancel"}
          onPress={navigateBack}
        />
        <View style={styles.title}>
          {title !== undefined && (
            <AppText variant="heading" role="heading" align="center" numberOfLines={1}>
              {title}
            </AppText>
          )}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </ScreenFrame>
  );
}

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
  frame: { flex: 1, backgroundColor: palette.background },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  actions: { flexDirection: "row", gap: spacing.sm, minWidth: sizes.touchTarget },
  footer: {
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
});
