import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { PortalHost } from "@gorhom/portal";
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useState,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useBackButton } from "@/components/controls/useBackButton";

export const DIALOG_HOST_NAME = "dialog";

interface OverlayStack {
  /** The open sheets and dialogs, the topmost last. */
  overlayIds: readonly string[];
  setOverlayIds: Dispatch<SetStateAction<readonly string[]>>;
}

const OverlayContext = createContext<OverlayStack | null>(null);

/** Hosts sheets and dialogs above `children`, which screen readers skip while one is open. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlayIds, setOverlayIds] = useState<readonly string[]>([]);
  const stack = { overlayIds, setOverlayIds };
  return (
    <OverlayContext value={stack}>
      <BottomSheetModalProvider>
        {/* Flattening this view would remount the native screens when `aria-hidden` changes. */}
        <View collapsable={false} aria-hidden={overlayIds.length > 0} style={styles.content}>
          {children}
        </View>
        <PortalHost name={DIALOG_HOST_NAME} />
      </BottomSheetModalProvider>
    </OverlayContext>
  );
}

/** Registers the calling component as an open overlay. Android's back button calls `onBack`. */
export function useOverlay(onBack: () => void): { isCovered: boolean } {
  const stack = useContext(OverlayContext);
  if (!stack) throw new Error("useOverlay requires an OverlayProvider");
  const { overlayIds, setOverlayIds } = stack;
  const id = useId();
  useBackButton(onBack);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, id]);

    return () => {
      setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
      Keyboard.dismiss();
    };
  }, [id, setOverlayIds]);

  return { isCovered: overlayIds.at(-1) !== id };
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
