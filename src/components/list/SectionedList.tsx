import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type Ref, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { sizes, spacing } from "@/theme/tokens";
import { CardSegment } from "./Card";
import { ItemCountContext, ListCell } from "./ListCell";
import { useScrollReset } from "./useScrollReset";

/** A header followed by one card of rows. */
export interface ListSection<Row> {
  key: string;
  header?: ReactElement;
  rows: readonly Row[];
}

export interface SectionedListHandle {
  scrollToSection: (sectionKey: string) => void;
  scrollToOffset: (offset: number) => void;
  getScrollOffset: () => number;
}

interface SectionedListProps<Row> {
  sections: readonly ListSection<Row>[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row, sectionKey: string) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  bottomPadding?: number;
  minContentHeight?: number;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
  ref?: Ref<SectionedListHandle>;
}

/** `rowIndex` is null for the header of `section`. */
interface ListItem<Row> {
  section: ListSection<Row>;
  rowIndex: number | null;
}

function flattenSections<Row>(sections: readonly ListSection<Row>[]): ListItem<Row>[] {
  const items: ListItem<Row>[] = [];
  for (const section of sections) {
    if (section.header) items.push({ section, rowIndex: null });
    for (let rowIndex = 0; rowIndex < section.rows.length; rowIndex++) {
      items.push({ section, rowIndex });
    }
  }
  return items;
}

function getItemType<Row>(item: ListItem<Row>): string {
  return item.rowIndex === null ? "header" : "row";
}

// With this enabled, FlashList follows the first visible row to its new index after a sort.
const FIXED_SCROLL_OFFSET = { disabled: true };

/** The virtualized list of every screen. */
export function SectionedList<Row>({
  sections,
  getRowKey,
  renderRow,
  header,
  footer,
  bottomPadding = spacing.xl,
  minContentHeight,
  scrollResetKey,
  ref,
}: SectionedListProps<Row>): ReactElement {
  const listRef = useRef<FlashListRef<ListItem<Row>>>(null);
  const isMotionReduced = useReducedMotion();
  const items = flattenSections(sections);
  const itemCountRef = useRef(items.length);

  useLayoutEffect(() => {
    itemCountRef.current = items.length;
  }, [items.length]);

  useScrollReset(listRef, scrollResetKey);

  useImperativeHandle(ref, () => ({
    scrollToSection(sectionKey) {
      const index = items.findIndex((item) => item.section.key === sectionKey);
      listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
    },
    scrollToOffset: (offset) => listRef.current?.scrollToOffset({ offset, animated: false }),
    getScrollOffset: () => listRef.current?.getAbsoluteLastScrollOffset() ?? 0,
  }));

  function getItemKey({ section, rowIndex }: ListItem<Row>): string {
    if (rowIndex === null) return section.key;
    return `${section.key}/${getRowKey(section.rows[rowIndex] as Row)}`;
  }

  function renderItem({ section, rowIndex }: ListItem<Row>): ReactElement | null {
    if (rowIndex === null) return section.header ?? null;
    return (
      <CardSegment isFirst={rowIndex === 0} isLast={rowIndex === section.rows.length - 1}>
        {renderRow(section.rows[rowIndex] as Row, section.key)}
      </CardSegment>
    );
  }

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        ref={listRef}
        CellRendererComponent={ListCell}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        indicatorStyle="white"
        contentContainerStyle={{
          paddingHorizontal: sizes.gutter,
          paddingBottom: bottomPadding,
          minHeight: minContentHeight,
        }}
      />
    </ItemCountContext>
  );
}
