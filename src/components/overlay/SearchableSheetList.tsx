import type { ReactElement, ReactNode } from "react";
import { useChangeAnnouncement } from "@/components/controls/useAnnouncement";
import { SearchField } from "@/components/form/SearchField";
import { CardSegment } from "@/components/list/Card";
import { NoMatchView } from "@/components/screen/NoMatchView";
import { formatInteger } from "@/domain/format";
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
  footer?: ReactNode;
}

/** The content of a picker sheet: a search field above one card of rows. */
export function SearchableSheetList<Item>({
  pluralNoun,
  query,
  onQueryChange,
  renderRow,
  ...listProps
}: SearchableSheetListProps<Item>): ReactElement {
  useChangeAnnouncement(`${formatInteger(listProps.items.length)} found`, listProps.items.length);

  return (
    <SheetList
      {...listProps}
      scrollResetKey={query}
      controls={
        <SearchField label={`Search ${pluralNoun}`} value={query} onChangeText={onQueryChange} />
      }
      renderItem={(item, index) => (
        <CardSegment isFirst={index === 0} isLast={index === listProps.items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      emptyView={<NoMatchView pluralNoun={pluralNoun} onClear={() => onQueryChange("")} />}
    />
  );
}
