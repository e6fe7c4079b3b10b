import { createContext, useContext, useEffect } from "react";
import { palette } from "@/theme/tokens";

export interface SheetControls {
  /** Closes the sheet, after a confirmation if it holds unsaved text. */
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
