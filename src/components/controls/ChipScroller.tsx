import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
// On Android, only this FlatList scrolls horizontally inside a bottom sheet.
import { FlatList } from "react-native-gesture-handler";
import { sizes, spacing } from "@/theme/tokens";

interface ChipScrollerProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderChip: (item: Item) => ReactElement;
}

/** One virtualized line of chips that scrolls through the screen's gutters. */
export function ChipScroller<Item>({
  items,
  getKey,
  renderChip,
}: ChipScrollerProps<Item>): ReactElement {
  return (
    <FlatList
      horizontal
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderChip(item)}
      initialNumToRender={8}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  content: { paddingHorizontal: sizes.gutter, gap: spacing.sm },
});
