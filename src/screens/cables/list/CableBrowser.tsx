import { type ReactElement, useMemo, useState } from "react";
import { FloatingButton } from "@/components/controls/FloatingButton";
import { IconButton } from "@/components/controls/IconButton";
import { useChangeAnnouncement } from "@/components/controls/useAnnouncement";
import { TabScreen } from "@/components/screen/Screen";
import { useHiddenTabBar } from "@/components/screen/tabBar";
import { useLookups } from "@/data/lookups";
import type { Cable } from "@/domain/cable/cable";
import { filterCables } from "@/domain/cable/cableFilters";
import { sortCables } from "@/domain/cable/cableSort";
import { formatCount } from "@/domain/format";
import type { Settings } from "@/domain/settings";
import { useCableListState } from "@/entities/cable/cableListState";
import { openCableForm } from "@/entities/cable/cableNavigation";
import { SelectionFooter } from "@/entities/cable/selection/SelectionFooter";
import { SelectButton, SelectionHeader } from "@/entities/cable/selection/SelectionHeader";
import { useCableSelection } from "@/entities/cable/selection/useCableSelection";
import { useCableSearch } from "@/entities/cable/useCableSearch";
import { CableListControls } from "./CableListControls";
import { CableResults } from "./CableResults";
import { FilterSheet } from "./FilterSheet";
import { NoResultsView } from "./NoResultsView";
import { SortSheet } from "./SortSheet";
import { useListFilters } from "./useListFilters";

interface CableBrowserProps {
  cables: readonly Cable[];
  settings: Settings;
}

/** The Cables tab for a catalogue that has cables. */
export function CableBrowser({ cables, settings }: CableBrowserProps): ReactElement {
  const { listSort } = settings;
  const lookups = useLookups();
  const { query, status } = useCableListState();
  const listFilters = useListFilters(settings.listFilters);
  const [openSheet, setOpenSheet] = useState<"sort" | "filters" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const sortedCables = useMemo(() => sortCables(cables, listSort), [cables, listSort]);
  const { appliedQuery, matches } = useCableSearch(sortedCables, query);
  const results = useMemo(
    () => filterCables(matches, status, listFilters.filters, lookups),
    [matches, status, listFilters.filters, lookups],
  );
  const resultKey = JSON.stringify([status, appliedQuery, listSort, listFilters.filters]);
  const selection = useCableSelection(results);
  const isSelecting = selection.selectedIds !== null;
  useHiddenTabBar(isSelecting);
  // A write also changes the count, but that must not interrupt its toast.
  useChangeAnnouncement(formatCount(results.length, "cable"), resultKey);

  const actions = (
    <>
      {results.length > 0 && <SelectButton selection={selection} />}
      <IconButton icon="swap-vertical" label="Sort" onPress={() => setOpenSheet("sort")} />
    </>
  );

  return (
    <TabScreen
      title="Cables"
      actions={actions}
      header={isSelecting && <SelectionHeader selection={selection} />}
    >
      <CableListControls
        matches={matches}
        listFilters={listFilters}
        onOpenFilters={() => setOpenSheet("filters")}
      />
      {results.length > 0 ? (
        <CableResults
          cables={results}
          sort={listSort}
          scrollResetKey={resultKey}
          selectedIds={selection.selectedIds}
          toggleCable={selection.toggleCable}
        />
      ) : (
        <NoResultsView
          cables={cables}
          matches={appliedQuery.trim() === "" ? undefined : matches}
          listFilters={listFilters}
        />
      )}
      {isSelecting && <SelectionFooter selection={selection} status={status} />}
      {!isSelecting && results.length > 0 && (
        <FloatingButton label="Add cable" onPress={openCableForm} />
      )}
      {openSheet === "sort" && <SortSheet selectedSort={listSort} onClose={closeSheet} />}
      {openSheet === "filters" && (
        <FilterSheet matches={matches} listFilters={listFilters} onClose={closeSheet} />
      )}
    </TabScreen>
  );
}
