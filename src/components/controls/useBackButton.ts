import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Handles Android's back button while the caller is mounted. The caller mounted last goes first. */
export function useBackButton(onBack: () => void): void {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", handleBack);
    return () => subscription.remove();
  }, []);
}
