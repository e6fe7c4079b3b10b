import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from "@gorhom/bottom-sheet";
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { animation, cornerRadius, palette, spacing } from "@/theme/tokens";
import { DiscardDialog } from "./DiscardDialog";
import { useOverlay } from "./OverlayProvider";
import { SheetBody, type SheetBodyHandle } from "./SheetBody";
import { type ClosePolicy, SheetContext, type SheetControls } from "./sheetContext";

const FULL_HEIGHT = ["100%"];
const ANIMATION_CONFIG = { duration: animation.slideMs };

interface SheetProps {
  /** "content" fits the sheet to a `SheetScrollContent`. A `SheetList` needs "full". */
  height: "content" | "full";
  onClose: () => void;
  /** Rendered in a portal, where a text input must own its state to keep its cursor. */
  children: ReactNode;
}

// The default background and handle are announced to screen readers as adjustable controls.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet that is open while it is mounted. Each opening gets a new `BottomSheetModal`,
 * because calling `dismiss` on one that is not presented blocks every later `present`.
 */
export function Sheet({ height, onClose, children }: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const bodyRef = useRef<SheetBodyHandle>(null);
  const { top } = useSafeAreaInsets();
  const [closePolicy, setClosePolicy] = useState<ClosePolicy>("allow");
  const [pendingDiscard, setPendingDiscard] = useState<{ onDiscard: () => void } | null>(null);

  // The library keeps the content on screen for its exit animation after this component has
  // unmounted. Callbacks from that period must not close a sheet that has opened since.
  const onCloseRef = useRef<() => void>(null);
  useEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);
  const closeSheet = useCallback(() => onCloseRef.current?.(), []);

  const controls = useMemo((): SheetControls => {
    function confirmDiscard(onDiscard: () => void): void {
      if (closePolicy === "allow") onDiscard();
      if (closePolicy === "confirm") setPendingDiscard({ onDiscard });
    }
    return { confirmDiscard, requestClose: () => confirmDiscard(closeSheet), setClosePolicy };
  }, [closePolicy, closeSheet]);
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.72}
        accessible={false}
        accessibilityRole="none"
        pressBehavior={0}
        onPress={controls.requestClose}
      />
    ),
    [controls],
  );

  const { isCovered } = useOverlay(controls.requestClose);
  useEffect(() => modalRef.current?.present(), []);
  // Unmounting alone also closes the sheet, but the keyboard can interrupt that animation.
  useLayoutEffect(
    () => () => {
      bodyRef.current?.disableInput();
      modalRef.current?.dismiss();
    },
    [],
  );

  return (
    <>
      <BottomSheetModal
        ref={modalRef}
        accessible={false}
        accessibilityRole="none"
        stackBehavior="push"
        enableDynamicSizing={height === "content"}
        snapPoints={height === "full" ? FULL_HEIGHT : undefined}
        topInset={top + spacing.xl}
        enablePanDownToClose={closePolicy === "allow"}
        keyboardBlurBehavior="restore"
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onDismiss={closeSheet}
      >
        <SheetContext value={controls}>
          <SheetBody ref={bodyRef} isCovered={isCovered}>
            {children}
          </SheetBody>
        </SheetContext>
      </BottomSheetModal>
      {pendingDiscard && (
        <DiscardDialog
          onDiscard={pendingDiscard.onDiscard}
          onClose={() => setPendingDiscard(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: "none",
    borderTopLeftRadius: cornerRadius.sheet,
    borderTopRightRadius: cornerRadius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surface,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.borderStrong,
  },
});
