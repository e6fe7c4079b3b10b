import { BottomSheetFlatList, type BottomSheetFlatListMethods } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useScrollReset } from "@/components/list/useScrollReset";
import { useBottomPadding } from "@/components/screen/ScreenFooter";
import { sizes, spacing } from "@/theme/tokens";
import { SheetFooter, useSheetFooterHeight } from "./SheetFooter";
import { SheetHeader, type SheetHeaderProps } from "./SheetHeader";

interface SheetListProps<Item> extends SheetHeaderProps {
  /** Stay in view above the list. */
  controls: ReactNode;
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  listHeader?: ReactElement;
  emptyView: ReactElement;
  footer?: ReactNode;
}

/** The content of a full-height sheet that holds a virtualized list. */
export function SheetList<Item>({
  controls,
  scrollResetKey,
  items,
  getKey,
  renderItem,
  listHeader,
  emptyView,
  footer,
  ...headerProps
}: SheetListProps<Item>): ReactElement {
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useSheetFooterHeight();
  const paddingBottom = footer ? footerHeight + spacing.sm : bottomPadding;
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  useScrollReset(listRef, scrollResetKey);
  return (
    <>
      <View style={styles.header}>
        <SheetHeader {...headerProps} />
        {controls}
      </View>
      <BottomSheetFlatList
        ref={listRef}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => renderItem(item, index)}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyView}
        initialNumToRender={10}
        windowSize={2}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        indicatorStyle="white"
        contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom }}
      />
      {footer && (
        <SheetFooter height={footerHeight} onHeightChange={setFooterHeight}>
          {footer}
        </SheetFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
});
