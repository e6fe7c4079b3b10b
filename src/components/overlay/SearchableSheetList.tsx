import type { ReactElement } from "react";
import { Button } from "@/components/controls/Button";
import { SearchField } from "@/components/form/SearchField";
import { CardSegment } from "@/components/list/Card";
import { EmptyView } from "@/components/screen/EmptyView";
import type { SheetHeaderProps } from "./SheetHeader";
import { SheetList } from "./SheetList";

interface SearchableSheetListProps<Item> extends SheetHeaderProps {
  /** What the list holds, such as "cables". */
  pluralNoun: string;
  query: string;
  onQueryChange: (query: string) => void;
  /** The items that match `query`. */
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

/** The content of a picker sheet: a search field above one card of rows. */
export function SearchableSheetList<Item>({
  pluralNoun,
  query,
  onQueryChange,
  renderRow,
  ...listProps
}: SearchableSheetListProps<Item>): ReactElement {
  return (
    <SheetList
      {...listProps}
      searchField={
        <SearchField label={`Search ${pluralNoun}`} value={query} onChangeText={onQueryChange} />
      }
      renderItem={(item, index) => (
        <CardSegment isFirst={index === 0} isLast={index === listProps.items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      emptyView={
        <EmptyView
          illustration="search-outline"
          title={`No ${pluralNoun} match`}
          message="Check the spelling, or try fewer words."
        >
          <Button variant="secondary" label="Show all" onPress={() => onQueryChange("")} />
        </EmptyView>
      }
    />
  );
}
