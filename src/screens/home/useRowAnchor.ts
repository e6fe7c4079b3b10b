import { type RefObject, useRef } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import type { SectionedListHandle } from "@/components/list/SectionedList";
import { useTabContentHeight } from "@/components/screen/tabBar";

// At the default text size.
const MAX_STRIP_HEIGHT = 200;

interface RowAnchor {
  listRef: RefObject<SectionedListHandle | null>;
  /** Makes the next change in the header's height scroll the list by the same distance. */
  anchorRows: () => void;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  /** Lets even a short list scroll by the height of the Favourites strip. */
  minContentHeight: number;
}

/** Keeps a row under the finger when its star adds or removes the Favourites strip above it. */
export function useRowAnchor(): RowAnchor {
  const listRef = useRef<SectionedListHandle>(null);
  const headerHeight = useRef(0);
  const isAnchored = useRef(false);
  const { fontScale } = useWindowDimensions();
  const minContentHeight = useTabContentHeight() + MAX_STRIP_HEIGHT * fontScale;

  function anchorRows(): void {
    isAnchored.current = true;
  }

  function onHeaderLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (isAnchored.current) listRef.current?.scrollBy(layout.height - headerHeight.current);
    isAnchored.current = false;
    headerHeight.current = layout.height;
  }

  return { listRef, anchorRows, onHeaderLayout, minContentHeight };
}
