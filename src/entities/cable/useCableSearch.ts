import { useEffect, useMemo, useState } from "react";
import { useDebouncedCallback } from "use-debounce";
import { useLookups } from "@/data/lookups";
import type { Cable } from "@/domain/cable/cable";
import { getCableSearch } from "@/domain/search/cableSearch";

export const SEARCH_DEBOUNCE_MS = 200;
const INDEX_CHUNK_SIZE = 250;

interface CableSearchState {
  /** The text of the search field. */
  query: string;
  setQuery: (query: string) => void;
  /** The query that `results` reflect. It follows typing after a delay, and clearing at once. */
  appliedQuery: string;
  results: readonly Cable[];
}

export function useCableSearch(cables: readonly Cable[]): CableSearchState {
  const search = getCableSearch(useLookups().registry);
  const [query, setFieldText] = useState("");
  const [appliedQuery, setAppliedQuery] = useState("");
  const scheduleSearch = useDebouncedCallback(setAppliedQuery, SEARCH_DEBOUNCE_MS);

  function setQuery(text: string): void {
    setFieldText(text);
    scheduleSearch(text);
    if (text === "") scheduleSearch.flush();
  }

  // Normalizes the text in chunks between frames, so that the first search does not have to.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleChunk(startIndex: number): void {
      if (startIndex >= cables.length) return;
      timer = setTimeout(() => {
        search.indexCables(cables.slice(startIndex, startIndex + INDEX_CHUNK_SIZE));
        scheduleChunk(startIndex + INDEX_CHUNK_SIZE);
      }, 0);
    }
    scheduleChunk(0);
    return () => clearTimeout(timer);
  }, [cables, search]);

  const results = useMemo(
    () => search.searchCables(cables, appliedQuery),
    [search, cables, appliedQuery],
  );
  return { query, setQuery, appliedQuery, results };
}
