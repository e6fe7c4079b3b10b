import { createContext, type ReactElement, type RefObject, useContext } from "react";
import { type LayoutChangeEvent, View, type ViewProps } from "react-native";

/** The current number of items in the enclosing list. */
export const ItemCountContext = createContext<RefObject<number>>({ current: 0 });

/**
 * FlashList's cell. It drops a layout event that arrives after the list has shrunk below `index`,
 * for which FlashList would throw outside any error boundary.
 */
export function ListCell({ onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const itemCountRef = useContext(ItemCountContext);

  function handleLayout(event: LayoutChangeEvent): void {
    if (props.index < itemCountRef.current) onLayout?.(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}
