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

/**
 * Asks before Cancel, swipe-back or Android back leaves a form that has unsaved changes, and
 * ignores them while the form is saving.
 */
export function useUnsavedChangesGuard({
  isDirty,
  isBusy,
}: {
  isDirty: boolean;
  isBusy: boolean;
}): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [pendingNavigation, setPendingNavigation] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove((isDirty || isBusy) && pendingNavigation === null, ({ data }) => {
    if (!isBusy) setBlockedAction(data.action);
  });
  useEffect(() => pendingNavigation?.navigate(), [pendingNavigation]);

  const leaveScreen = (navigate: () => void): void => setPendingNavigation({ navigate });
  const discardDialog = blockedAction && (
    <DiscardDialog
      onClose={() => setBlockedAction(null)}
      onDiscard={() => leaveScreen(() => navigation.dispatch(blockedAction))}
    />
  );
  return { discardDialog, leaveScreen };
}
