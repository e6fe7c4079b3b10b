import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Has a screen reader speak the current `message` whenever `trigger` changes, but not on mount. */
export function useChangeAnnouncement(message: string, trigger: string | number): void {
  const previousTrigger = useRef(trigger);

  useEffect(() => {
    if (trigger !== previousTrigger.current) AccessibilityInfo.announceForAccessibility(message);
    previousTrigger.current = trigger;
  }, [message, trigger]);
}
