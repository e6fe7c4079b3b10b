import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Handles Android's back button while the caller's screen has focus. The caller mounted last goes first. */
export function useBackButton(onBack: () => void): void {
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(() => {
    if (isFocused) onBack();
    return isFocused;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", handleBack);
    return () => subscription.remove();
  }, []);
}
