import { omit } from "es-toolkit";
import { useFocusEffect } from "expo-router";
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useCallback,
  useContext,
  useId,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { animation, spacing } from "@/theme/tokens";
import { ToastCard } from "./ToastCard";

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastCard {...params} />,
  error: (params) => <ToastCard {...params} />,
};

/** The distance of each obstacle's top edge from the bottom of the window. */
type Clearances = Record<string, number>;

const ClearanceContext = createContext<Dispatch<SetStateAction<Clearances>>>(() => undefined);

/** Keeps toasts `clearance` above the bottom of the window while the caller's screen has focus. */
export function useToastClearance(clearance: number): void {
  const setClearances = useContext(ClearanceContext);
  const id = useId();

  useFocusEffect(
    useCallback(() => {
      setClearances((clearances) => ({ ...clearances, [id]: clearance }));
      return () => setClearances((clearances) => omit(clearances, [id]));
    }, [id, clearance, setClearances]),
  );
}

function ToastHost({ clearances }: { clearances: Clearances }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const duration = useReducedMotion() ? 0 : animation.slideMs;
  // Footers rise with the keyboard, so the two heights add up.
  const bottomOffset = Math.max(bottom, ...Object.values(clearances)) + keyboardHeight + spacing.sm;

  return (
    // The library fixes its own `bottomOffset` when a toast appears, but the screen can change under it.
    <View style={[styles.host, { bottom: bottomOffset }]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        animationConfig={{ type: "timing", duration }}
      />
    </View>
  );
}

/** Shows toasts above `children`, which must include the hosts of sheets and dialogs. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [clearances, setClearances] = useState<Clearances>({});

  return (
    <ClearanceContext value={setClearances}>
      {children}
      <ToastHost clearances={clearances} />
    </ClearanceContext>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, zIndex: 2, pointerEvents: "box-none" },
});
