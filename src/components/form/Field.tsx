import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Icon } from "@/components/controls/Icon";
import { useAnnouncement } from "@/components/controls/useAnnouncement";
import { spacing } from "@/theme/tokens";

interface FieldProps {
  label: string;
  /** Short text opposite the label, such as "Optional" or a counter. */
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" tone="secondary">
          {label}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {hint}
          </AppText>
        )}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.errorRow}>
      <Icon name="alert-circle" size={16} tone="danger" />
      <AppText variant="caption" tone="danger">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: "row", justifyContent: "space-between", gap: spacing.md },
  errorRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs + 2 },
});
