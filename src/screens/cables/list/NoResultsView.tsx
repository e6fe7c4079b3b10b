import type { ReactElement } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyScreenView } from "@/components/screen/EmptyView";
import { useLookups } from "@/data/lookups";
import type { Cable } from "@/domain/cable/cable";
import { CableIllustration } from "@/entities/cable/CableThumbnail";
import { useCableListState, useUpdateCableList } from "@/entities/cable/cableListState";
import { openCableForm } from "@/entities/cable/cableNavigation";
import { findHiddenMatches } from "./hiddenMatches";
import type { ListFilters } from "./useListFilters";

interface NoResultsViewProps {
  cables: readonly Cable[];
  /** The cables of either status that match the search. Undefined while there is no search. */
  matches: readonly Cable[] | undefined;
  listFilters: ListFilters;
}

/** Explains an empty list, and offers the matches that its segment or its filters hide. */
export function NoResultsView({ cables, matches, listFilters }: NoResultsViewProps): ReactElement {
  const { status } = useCableListState();
  const updateList = useUpdateCableList();
  const lookups = useLookups();
  const hiddenMatches = findHiddenMatches(matches ?? [], status, listFilters.filters, lookups);

  async function clearFilters(): Promise<void> {
    if ((await listFilters.applyFilters({})) !== null) updateList({ query: "" });
  }

  if (hiddenMatches.length > 0 || cables.some((cable) => cable.status === status)) {
    return (
      <EmptyScreenView
        illustration="search-outline"
        title="No cables match"
        message={
          hiddenMatches.length > 0
            ? "Your search does find cables outside this list."
            : "Try other words, or take a filter off."
        }
      >
        {hiddenMatches.map(({ text, listState }, index) => (
          <Button
            key={text}
            variant={index === 0 ? "primary" : "secondary"}
            label={text}
            onPress={() => updateList(listState)}
          />
        ))}
        <Button
          variant={hiddenMatches.length > 0 ? "secondary" : "primary"}
          label="Clear filters"
          onPress={clearFilters}
        />
      </EmptyScreenView>
    );
  }

  return status === "retired" ? (
    <EmptyScreenView
      illustration="archive-outline"
      title="Nothing retired"
      message="Swipe a cable left when it breaks, goes missing or moves on."
    >
      <Button
        variant="secondary"
        label="See active cables"
        onPress={() => updateList({ status: "active" })}
      />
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
