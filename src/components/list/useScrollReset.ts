import { type RefObject, useLayoutEffect } from "react";

interface ScrollableList {
  scrollToOffset: (options: { offset: number; animated: boolean }) => void;
}

/** Returns the list to its top whenever `resetKey` changes. */
export function useScrollReset(
  listRef: RefObject<ScrollableList | null>,
  resetKey: string | undefined,
): void {
  useLayoutEffect(() => {
    if (resetKey !== undefined) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, resetKey]);
}
