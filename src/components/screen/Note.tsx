import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Icon } from "@/components/controls/Icon";
import { cornerRadius, palette, sizes, spacing } from "@/theme/tokens";

interface NoteProps {
  text: string;
  tone?: "muted" | "warning";
}

/** A line of small print with an icon. */
export function Note({ text, tone = "muted" }: NoteProps): ReactElement {
  const icon = tone === "muted" ? "information-circle-outline" : "warning-outline";
  return (
    <View style={styles.note}>
      <Icon name={icon} size={17} tone={tone} />
      <AppText variant="caption" tone={tone}>
        {text}
      </AppText>
    </View>
  );
}

/** A dashed box that stands where a missing record would be. */
export function MissingNotice({
  text,
  action,
}: {
  text: string;
  action?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.notice}>
      <Icon name="alert-circle-outline" size={22} tone="warning" />
      <AppText variant="rowTitle" style={styles.noticeText}>
        {text}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: spacing.sm },
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: cornerRadius.card,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: palette.warningBorder,
  },
  noticeText: { flex: 1, paddingVertical: spacing.sm },
});
