import { type RefObject, useRef } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { spacing } from "@/theme/tokens";

export interface FormScroll {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Returns the `onLayout` handler for the direct child of the form that holds `fieldName`. */
  trackField: (fieldName: string) => (event: LayoutChangeEvent) => void;
  /** Treats a field that is not tracked as the first of the form. */
  scrollToFirstError: (errors: object) => void;
}

export function useFormScroll(): FormScroll {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsByField = useRef(new Map<string, number>());
  const isMotionReduced = useReducedMotion();

  return {
    scrollViewRef,
    trackField: (fieldName) => (event) => {
      offsetsByField.current.set(fieldName, event.nativeEvent.layout.y);
    },
    scrollToFirstError(errors) {
      const offsets = Object.keys(errors).map((name) => offsetsByField.current.get(name) ?? 0);
      const y = Math.max(0, Math.min(...offsets) - spacing.sm);
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    },
  };
}
