import type { ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { AppText } from "@/components/controls/AppText";
import { Icon } from "@/components/controls/Icon";
import { animation, cornerRadius, palette, shadows, sizes, spacing } from "@/theme/tokens";

type ToastType = "success" | "error";

const VISIBILITY_MS: Record<ToastType, number> = { success: 2200, error: 6000 };

function showToast(type: ToastType, title: string, detail?: string): void {
  Toast.show({ type, text1: title, text2: detail, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}

export function showSuccessToast(title: string): void {
  showToast("success", title);
}

export function showErrorToast(title: string, detail: string): void {
  showToast("error", title, detail);
}

// The library keeps a hidden toast mounted, where screen readers would still find it.
function renderToast({
  type,
  text1,
  text2,
  isVisible,
}: ToastConfigParams<unknown>): ReactElement | null {
  if (!isVisible) return null;
  const isError = type === "error";
  return (
    <View accessible role="alert" style={styles.toast}>
      <Icon
        name={isError ? "alert-circle" : "checkmark-circle"}
        tone={isError ? "danger" : "success"}
      />
      <View style={styles.text}>
        <AppText variant="action">{text1}</AppText>
        {text2 !== undefined && (
          <AppText variant="caption" tone="secondary">
            {text2}
          </AppText>
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

/** Must be the last child of the root, so that toasts cover sheets and dialogs. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : animation.slideMs;
  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_CONFIG}
        topOffset={top + spacing.sm - 2}
        swipeable={false}
        animationConfig={{ type: "timing", duration }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, zIndex: 2, pointerEvents: "none" },
  toast: {
    pointerEvents: "none",
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.input,
    marginHorizontal: sizes.gutter - 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: cornerRadius.card,
    borderWidth: 1,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surfaceRaised,
    boxShadow: shadows.floating,
  },
  text: { flexShrink: 1 },
});
