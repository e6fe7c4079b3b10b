import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Icon, type IconName } from "@/components/controls/Icon";
import { cornerRadius, palette, spacing } from "@/theme/tokens";
import { ScrollContent } from "./ScrollContent";

export interface EmptyViewProps {
  /** An icon name, or artwork for a larger ring. */
  illustration: IconName | ReactElement;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

/** An empty, no-result or error state inside a list or other scrolling content. */
export function EmptyView({
  illustration,
  title,
  message,
  children,
}: EmptyViewProps): ReactElement {
  const isIcon = typeof illustration === "string";
  return (
    <View style={styles.container}>
      <View style={[styles.ring, isIcon ? styles.iconRing : styles.artworkRing]}>
        {isIcon ? <Icon name={illustration} size={44} tone="accent" /> : illustration}
      </View>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText tone="muted" align="center" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** An `EmptyView` that fills the rest of the screen. */
export function EmptyScreenView(props: EmptyViewProps): ReactElement {
  return (
    <ScrollContent>
      <EmptyView {...props} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xxl,
  },
  ring: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.lg,
    borderRadius: cornerRadius.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  iconRing: { width: 104, height: 104 },
  artworkRing: { width: 148, height: 148 },
  message: { maxWidth: 288 },
  actions: { width: "100%", maxWidth: 260, gap: spacing.sm + 2, marginTop: spacing.md },
});
