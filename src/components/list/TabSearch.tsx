import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SearchField } from "@/components/form/SearchField";
import { useTabContentHeight } from "@/components/screen/tabBar";
import { sizes, spacing } from "@/theme/tokens";

interface TabSearchProps {
  pluralNoun: string;
  /** The rows and headers of the whole list, without a search. */
  rowCount: number;
  query: string;
  onQueryChange: (query: string) => void;
}

/** The search field of a tab, which appears once its list is longer than the screen. */
export function TabSearch({
  pluralNoun,
  rowCount,
  query,
  onQueryChange,
}: TabSearchProps): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const listHeight = useTabContentHeight();
  if (query === "" && rowCount * sizes.row * fontScale <= listHeight) return null;

  return (
    <View style={styles.search}>
      <SearchField label={`Search ${pluralNoun}`} value={query} onChangeText={onQueryChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
