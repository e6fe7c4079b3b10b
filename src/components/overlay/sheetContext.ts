import { createContext, useContext, useEffect } from "react";
import { palette } from "@/theme/tokens";

/** How a sheet answers a request to close: at once, after a confirmation, or not at all. */
export type ClosePolicy = "allow" | "confirm" | "ignore";

export interface SheetControls {
  /** Calls `onDiscard` as the close policy allows. */
  confirmDiscard: (onDiscard: () => void) => void;
  /** Closes the sheet through `confirmDiscard`. */
  requestClose: () => void;
  setClosePolicy: (policy: ClosePolicy) => void;
}

export interface SheetContentState {
  isDirty: boolean;
  isBusy: boolean;
}

export const SheetContext = createContext<SheetControls | null>(null);

/** Returns the controls of the enclosing sheet, or null outside a sheet. */
export function useSheetControls(): SheetControls | null {
  return useContext(SheetContext);
}

/** Makes the enclosing sheet ask before it discards changes, and stay open while it saves. */
export function useSheetCloseGuard({ isDirty, isBusy }: SheetContentState): void {
  const setClosePolicy = useSheetControls()?.setClosePolicy;

  useEffect(() => {
    if (!isDirty && !isBusy) return;
    setClosePolicy?.(isBusy ? "ignore" : "confirm");
    return () => setClosePolicy?.("allow");
  }, [isDirty, isBusy, setClosePolicy]);
}

/** Returns the colours of a control at rest, which is one step lighter than what is behind it. */
export function useControlSurface(): { backgroundColor: string; borderColor: string } {
  const backgroundColor = useSheetControls() ? palette.surfaceRaised : palette.surface;
  return { backgroundColor, borderColor: palette.border };
}
