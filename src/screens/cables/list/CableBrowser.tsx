import { type ReactElement, useMemo, useState } from "react";
import { Button } from "@/components/controls/Button";
import { FloatingButton } from "@/components/controls/FloatingButton";
import { EmptyScreenView } from "@/components/screen/EmptyView";
import { useLookups } from "@/data/lookups";
import { useUpdateSettings } from "@/data/settingsMutations";
import { type Cable, type CableStatus, isActiveCable } from "@/domain/cable/cable";
import { filterCables } from "@/domain/cable/cableFilters";
import { createCableSorter } from "@/domain/cable/cableSort";
import type { Settings } from "@/domain/settings";
import { CableIllustration } from "@/entities/cable/CableThumbnail";
import { openCableForm } from "@/entities/cable/cableNavigation";
import { useCableSearch } from "@/entities/cable/useCableSearch";
import { CableListControls } from "./CableListControls";
import { CableResults } from "./CableResults";
import { FilterSheet } from "./FilterSheet";

interface CableBrowserProps {
  cables: readonly Cable[];
  settings: Settings;
  initialStatus: CableStatus;
}

/** The Cables tab for a catalogue that has cables: its controls, results and no-result states. */
export function CableBrowser({ cables, settings, initialStatus }: CableBrowserProps): ReactElement {
  const { listSort, listFilters } = settings;
  const lookups = useLookups();
  const updateSettings = useUpdateSettings();
  const [status, setStatus] = useState(initialStatus);
  const [isFiltering, setIsFiltering] = useState(false);

  const sortCables = useMemo(() => createCableSorter(listSort), [listSort]);
  const filteredCables = useMemo(
    () => filterCables(sortCables(cables), status, listFilters, lookups),
    [sortCables, cables, status, listFilters, lookups],
  );
  const { query, setQuery, appliedQuery, results } = useCableSearch(filteredCables);
  const activeCount = useMemo(() => cables.filter(isActiveCable).length, [cables]);
  const statusCounts = { active: activeCount, retired: cables.length - activeCount };

  async function clearFilters(): Promise<void> {
    if (await updateSettings({ listFilters: {} })) setQuery("");
  }

  function renderEmptyState(): ReactElement {
    if (statusCounts[status] > 0) {
      return (
        <EmptyScreenView
          illustration="search-outline"
          title="No cables match"
          message="Try other words, or take a filter off."
        >
          <Button label="Clear filters" onPress={clearFilters} />
        </EmptyScreenView>
      );
    }
    return status === "retired" ? (
      <EmptyScreenView
        illustration="archive-outline"
        title="Nothing retired"
        message="Swipe a cable left when it breaks, goes missing or moves on."
      >
        <Button variant="secondary" label="See active cables" onPress={() => setStatus("active")} />
      </EmptyScreenView>
    ) : (
      <EmptyScreenView
        illustration={<CableIllustration />}
        title="No active cables"
        message="All your cables are retired. Restore one, or add another."
      >
        <Button label="Add cable" icon="add" onPress={openCableForm} />
      </EmptyScreenView>
    );
  }

  return (
    <>
      <CableListControls
        query={query}
        onQueryChange={setQuery}
        status={status}
        onStatusChange={setStatus}
        statusCounts={statusCounts}
        filters={listFilters}
        onOpenFilters={() => setIsFiltering(true)}
      />
      {results.length > 0 ? (
        <>
          <CableResults
            cables={results}
            sort={listSort}
            scrollResetKey={JSON.stringify([status, appliedQuery, listSort, listFilters])}
          />
          <FloatingButton label="Add cable" onPress={openCableForm} />
        </>
      ) : (
        renderEmptyState()
      )}
      {isFiltering && (
        <FilterSheet
          status={status}
          query={query}
          onClearSearch={() => setQuery("")}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </>
  );
}
