import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform } from "react-native";

export function triggerHaptic(): void {
  // On Android, `impactAsync` needs the VIBRATE permission; `Context_Click` needs none.
  const feedback =
    Platform.OS === "android"
      ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
      : impactAsync(ImpactFeedbackStyle.Light);
  // A phone without haptic hardware may reject, which must not fail the user's action.
  feedback.catch(() => undefined);
}
