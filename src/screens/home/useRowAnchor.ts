import { useFocusEffect } from "expo-router";
import { type RefObject, useCallback, useRef } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import type { SectionedListHandle } from "@/components/list/SectionedList";
import { useTabContentHeight } from "@/components/screen/tabBar";

// At the default text size.
const MAX_STRIP_HEIGHT = 200;

interface RowAnchor {
  listRef: RefObject<SectionedListHandle | null>;
  /** Makes the next change in the header's height scroll the list by the same distance. */
  anchorRows: () => void;
  handleHeaderLayout: (event: LayoutChangeEvent) => void;
  /** Lets even a short list scroll by the height of the Favourites strip. */
  minContentHeight: number;
}

/** Keeps a row at the touch position when its star adds or removes the Favourites strip above it. */
export function useRowAnchor(): RowAnchor {
  const listRef = useRef<SectionedListHandle>(null);
  const headerHeight = useRef(0);
  // The scroll offset at the last star, measured from the end of the header.
  const anchorOffset = useRef<number>(null);
  const { fontScale } = useWindowDimensions();
  const minContentHeight = useTabContentHeight() + MAX_STRIP_HEIGHT * fontScale;

  // A star that changed no height must not move the list when another screen changes it later.
  useFocusEffect(
    useCallback(() => {
      anchorOffset.current = null;
    }, []),
  );

  function anchorRows(): void {
    anchorOffset.current = (listRef.current?.getScrollOffset() ?? 0) - headerHeight.current;
  }

  function handleHeaderLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (anchorOffset.current !== null) {
      listRef.current?.scrollToOffset(Math.max(anchorOffset.current + layout.height, 0));
    }
    anchorOffset.current = null;
    headerHeight.current = layout.height;
  }

  return { listRef, anchorRows, handleHeaderLayout, minContentHeight };
}
