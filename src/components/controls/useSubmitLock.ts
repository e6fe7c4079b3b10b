import { useRef } from "react";

/** Resolves to true to keep the lock, as when the form is closing after a successful save. */
type LockedAction = () => Promise<boolean>;

/** Returns a function that runs an action unless an earlier one still holds the lock. */
export function useSubmitLock(): (action: LockedAction) => Promise<void> {
  // A ref, because a second press can arrive before the render that state would cause.
  const isLocked = useRef(false);
  return async (action) => {
    if (isLocked.current) return;
    isLocked.current = true;
    let shouldKeepLock = false;
    try {
      shouldKeepLock = await action();
    } finally {
      isLocked.current = shouldKeepLock;
    }
  };
}
