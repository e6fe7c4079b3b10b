import { type ReactElement, useMemo, useState } from "react";
import { FloatingButton } from "@/components/controls/FloatingButton";
import { IconButton } from "@/components/controls/IconButton";
import { TabScreen } from "@/components/screen/Screen";
import { useLookups } from "@/data/lookups";
import type { Cable } from "@/domain/cable/cable";
import { filterCables } from "@/domain/cable/cableFilters";
import { sortCables } from "@/domain/cable/cableSort";
import type { Settings } from "@/domain/settings";
import { useCableListState } from "@/entities/cable/cableListState";
import { openCableForm } from "@/entities/cable/cableNavigation";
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

  return (
    <TabScreen
      title="Cables"
      actions={
        <IconButton icon="swap-vertical" label="Sort" onPress={() => setOpenSheet("sort")} />
      }
    >
      <CableListControls
        matches={matches}
        listFilters={listFilters}
        onOpenFilters={() => setOpenSheet("filters")}
      />
      {results.length > 0 ? (
        <>
          <CableResults
            cables={results}
            sort={listSort}
            scrollResetKey={JSON.stringify([status, appliedQuery, listSort, listFilters.filters])}
          />
          <FloatingButton label="Add cable" onPress={openCableForm} />
        </>
      ) : (
        <NoResultsView
          cables={cables}
          matches={appliedQuery.trim() === "" ? undefined : matches}
          listFilters={listFilters}
        />
      )}
      {openSheet === "sort" && <SortSheet selectedSort={listSort} onClose={closeSheet} />}
      {openSheet === "filters" && (
        <FilterSheet matches={matches} listFilters={listFilters} onClose={closeSheet} />
      )}
    </TabScreen>
  );
}
