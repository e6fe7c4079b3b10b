import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useEffect, useState } from "react";
import { DiscardDialog } from "@/components/overlay/DiscardDialog";

interface UnsavedChangesGuard {
  /** The confirmation, while it is open. The screen must render it. */
  discardDialog: ReactElement | null;
  /** Switches the guard off and then calls `navigate`. */
  leaveScreen: (navigate: () => void) => void;
}

/** Asks before Cancel, swipe-back or Android back leaves a screen that has unsaved changes. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(hasUnsavedChanges && exit === null, ({ data }) => setBlockedAction(data.action));
  useEffect(() => exit?.navigate(), [exit]);

  const leaveScreen = (navigate: () => void): void => setExit({ navigate });
  const discardDialog = blockedAction && (
    <DiscardDialog
      onClose={() => setBlockedAction(null)}
      onDiscard={() => leaveScreen(() => navigation.dispatch(blockedAction))}
    />
  );
  return { discardDialog, leaveScreen };
}
