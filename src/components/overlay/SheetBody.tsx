import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSheetControls } from "./sheetContext";

export interface SheetBodyHandle {
  /** For the exit animation, in which a further tap would reach another row. */
  disableInput: () => void;
}

interface SheetBodyProps {
  ref: Ref<SheetBodyHandle>;
  /** True while a dialog is open above the sheet. */
  isCovered: boolean;
  children: ReactNode;
}

/** Decides whether touches and screen readers reach the content of a sheet. */
export function SheetBody({ ref, isCovered, children }: SheetBodyProps): ReactElement {
  const controls = useSheetControls();
  const [isDisabled, setIsDisabled] = useState(false);
  useImperativeHandle(ref, () => ({ disableInput: () => setIsDisabled(true) }));
  return (
    <View
      collapsable={false}
      aria-hidden={isDisabled || isCovered}
      onAccessibilityEscape={controls?.requestClose}
      style={[styles.body, isDisabled && styles.disabled]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  disabled: { pointerEvents: "none" },
});
