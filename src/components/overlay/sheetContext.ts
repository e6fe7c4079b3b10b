import { createContext, useContext, useEffect } from "react";
import { palette } from "@/theme/tokens";

export interface SheetControls {
  /** Calls `proceed`, after a confirmation if the sheet holds unsaved text. */
  confirmDiscard: (proceed: () => void) => void;
  /** Closes the sheet through `confirmDiscard`. */
  requestClose: () => void;
  setHasUnsavedText: (hasUnsavedText: boolean) => void;
}

export const SheetContext = createContext<SheetControls | null>(null);

/** Returns the controls of the enclosing sheet, or null outside a sheet. */
export function useSheetControls(): SheetControls | null {
  return useContext(SheetContext);
}

/** Makes the enclosing sheet ask before it closes while `hasUnsavedText` is true. */
export function useSheetCloseGuard(hasUnsavedText: boolean): void {
  const setHasUnsavedText = useSheetControls()?.setHasUnsavedText;
  useEffect(() => {
    setHasUnsavedText?.(hasUnsavedText);
    return () => setHasUnsavedText?.(false);
  }, [hasUnsavedText, setHasUnsavedText]);
}

/** Returns the colours of a control at rest, which is one step lighter than what is behind it. */
export function useControlSurface(): { backgroundColor: string; borderColor: string } {
  const backgroundColor = useSheetControls() ? palette.surfaceRaised : palette.surface;
  return { backgroundColor, borderColor: palette.border };
}
