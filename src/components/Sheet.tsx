import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from "@gorhom/bottom-sheet";
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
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
import { SheetContext } from "./sheetContext";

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

interface SheetBodyHandle {
  disableInput: () => void;
}

/** Ignores input during the exit animation, when a second tap would land on another row. */
function SheetBody({
  ref,
  children,
}: {
  ref: Ref<SheetBodyHandle>;
  children: ReactNode;
}): ReactElement {
  const [isDisabled, setIsDisabled] = useState(false);
  useImperativeHandle(ref, () => ({ disableInput: () => setIsDisabled(true) }));
  return (
    <View
      collapsable={false}
      aria-hidden={isDisabled}
      style={[styles.body, isDisabled && styles.disabledBody]}
    >
      {children}
    </View>
  );
}

/**
 * A bottom sheet that is open while it is mounted. Each opening gets a new `BottomSheetModal`,
 * because calling `dismiss` on one that is not presented blocks every later `present`.
 */
export function Sheet({ height, onClose, children }: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const bodyRef = useRef<SheetBodyHandle>(null);
  const { top } = useSafeAreaInsets();
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  // The library keeps the content on screen for its exit animation after this component has
  // unmounted. Callbacks from that period must not close a sheet that has opened since.
  const closeHandlers = useRef<{ close: () => void; requestClose: () => void }>(null);
  useEffect(() => {
    closeHandlers.current = {
      close: onClose,
      requestClose: hasUnsavedText ? () => setIsConfirmingClose(true) : onClose,
    };
    return () => {
      closeHandlers.current = null;
    };
  }, [hasUnsavedText, onClose]);

  const handleDismiss = useCallback(() => closeHandlers.current?.close(), []);
  const requestClose = useCallback(() => closeHandlers.current?.requestClose(), []);
  const controls = useMemo(() => ({ requestClose, setHasUnsavedText }), [requestClose]);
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
        onPress={requestClose}
      />
    ),
    [requestClose],
  );

  useOverlay(requestClose);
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
        enablePanDownToClose={!hasUnsavedText}
        keyboardBlurBehavior="restore"
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onDismiss={handleDismiss}
      >
        <SheetContext value={controls}>
          <SheetBody ref={bodyRef}>{children}</SheetBody>
        </SheetContext>
      </BottomSheetModal>
      {isConfirmingClose && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingClose(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  disabledBody: { pointerEvents: "none" },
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
