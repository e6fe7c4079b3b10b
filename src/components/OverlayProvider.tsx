import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { PortalHost } from "@gorhom/portal";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";

export const DIALOG_HOST_NAME = "dialog";

const OverlayCountContext = createContext<(change: number) => void>(() => undefined);

/** Hosts sheets and dialogs above `children`, which screen readers skip while one is open. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  const changeOverlayCount = useCallback(
    (change: number) => setOverlayCount((count) => count + change),
    [],
  );
  return (
    <OverlayCountContext value={changeOverlayCount}>
      <BottomSheetModalProvider>
        {/* Flattening this view would remount the native screens when `aria-hidden` changes. */}
        <View collapsable={false} aria-hidden={overlayCount > 0} style={styles.content}>
          {children}
        </View>
        <PortalHost name={DIALOG_HOST_NAME} />
      </BottomSheetModalProvider>
    </OverlayCountContext>
  );
}

/** Registers the calling component as an open overlay. Android's back button calls `onBack`. */
export function useOverlay(onBack: () => void): void {
  const changeOverlayCount = useContext(OverlayCountContext);
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    changeOverlayCount(1);
    const subscription = BackHandler.addEventListener("hardwareBackPress", handleBack);
    return () => {
      subscription.remove();
      changeOverlayCount(-1);
      Keyboard.dismiss();
    };
  }, [changeOverlayCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
