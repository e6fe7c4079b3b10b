import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { IconButton } from "@/components/controls/IconButton";
import { useAnnouncement } from "@/components/controls/useAnnouncement";
import { HeadingLine, type HeadingLineProps } from "@/components/list/HeadingLine";
import { palette, spacing } from "@/theme/tokens";
import { useSheetControls } from "./sheetContext";

export interface SheetHeaderProps extends HeadingLineProps {
  /** A sentence below the title. */
  subtitle?: string;
  action?: ReactNode;
  /** Shows a spinner in place of `action`. */
  isBusy?: boolean;
}

export function SheetHeader({
  title,
  detail,
  subtitle,
  action,
  isBusy,
}: SheetHeaderProps): ReactElement {
  const controls = useSheetControls();
  useAnnouncement(title);
  return (
    <View>
      <View style={styles.titleRow}>
        <HeadingLine title={title} detail={detail} />
        {isBusy ? <ActivityIndicator aria-label="Saving" color={palette.accent} /> : action}
        <IconButton
          variant="plain"
          icon="close"
          tone="secondary"
          label="Close"
          onPress={() => controls?.requestClose()}
        />
      </View>
      {subtitle !== undefined && (
        <AppText tone="muted" style={styles.subtitle}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginRight: -spacing.md,
  },
  subtitle: { marginTop: -spacing.xs, marginBottom: spacing.xs },
});
