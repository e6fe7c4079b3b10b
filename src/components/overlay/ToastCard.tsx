import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ToastConfigParams } from "react-native-toast-message";
import { AppText } from "@/components/controls/AppText";
import { Icon } from "@/components/controls/Icon";
import { TextButton } from "@/components/controls/TextButton";
import { cornerRadius, palette, shadows, sizes, spacing } from "@/theme/tokens";
import type { ToastContent } from "./toast";

export function ToastCard({
  type,
  isVisible,
  hide,
  props,
}: ToastConfigParams<ToastContent>): ReactElement | null {
  // The library keeps a hidden toast mounted, where screen readers would still find it.
  if (!isVisible) return null;
  const { title, detail, onUndo } = props;
  const isError = type === "error";

  return (
    <View style={styles.toast}>
      <View accessible role="alert" style={styles.message}>
        <Icon
          name={isError ? "alert-circle" : "checkmark-circle"}
          tone={isError ? "danger" : "success"}
        />
        <View style={styles.text}>
          <AppText variant="action">{title}</AppText>
          {detail !== undefined && (
            <AppText variant="caption" tone="secondary">
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {onUndo && (
        <TextButton
          text="Undo"
          onPress={() => {
            hide();
            onUndo();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    pointerEvents: "auto",
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.input,
    marginHorizontal: sizes.gutter,
    paddingHorizontal: spacing.lg,
    borderRadius: cornerRadius.card,
    borderWidth: 1,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surfaceRaised,
    boxShadow: shadows.floating,
  },
  message: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm + 2,
  },
  text: { flexShrink: 1 },
});
