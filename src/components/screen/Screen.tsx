import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/controls/AppText";
import { IconButton } from "@/components/controls/IconButton";
import { palette, sizes, spacing } from "@/theme/tokens";
import { MAX_HEADER_FONT_SCALE } from "@/theme/typography";
import { navigateBack } from "./navigation";

/** The page background, clear of the status bar. */
export function ScreenFrame({ children }: { children?: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.frame, { paddingTop: top }]}>{children}</View>;
}

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  /** Replaces the usual header. */
  header?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, actions, header, children }: TabScreenProps): ReactElement {
  return (
    <ScreenFrame>
      {header || (
        <View style={styles.header}>
          <AppText variant="display" role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {actions}
        </View>
      )}
      {children}
    </ScreenFrame>
  );
}

interface HeaderBarProps {
  leading: ReactNode;
  title?: string;
  actions?: ReactNode;
  /** The least width of both sides, which centres the title between them. */
  sideWidth?: number;
}

export function HeaderBar({
  leading,
  title,
  actions,
  sideWidth = sizes.touchTarget,
}: HeaderBarProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={{ minWidth: sideWidth }}>{leading}</View>
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            variant="heading"
            role="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={[styles.actions, { minWidth: sideWidth }]}>{actions}</View>
    </View>
  );
}

export interface StackScreenProps {
  /** Omitted when the content starts with its own heading. */
  title?: string;
  /** "cancel" is for a form. */
  backButton?: "back" | "cancel";
  actions?: ReactNode;
  /** Replaces the usual header. */
  header?: ReactNode;
  children: ReactNode;
}

export function StackScreen({
  title,
  backButton = "back",
  actions,
  header,
  children,
}: StackScreenProps): ReactElement {
  const leading = (
    <IconButton
      icon={backButton === "back" ? "chevron-back" : "close"}
      label={backButton === "back" ? "Back" : "Cancel"}
      onPress={navigateBack}
    />
  );

  return (
    <ScreenFrame>
      {header || <HeaderBar leading={leading} title={title} actions={actions} />}
      {children}
    </ScreenFrame>
  );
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
  actions: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
  },
});
