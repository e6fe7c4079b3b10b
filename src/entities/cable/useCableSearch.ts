import { useEffect } from "react";
import { useDebounce } from "use-debounce";
import { useLookups } from "@/data/lookups";
import type { Cable } from "@/domain/cable/cable";

const SEARCH_DEBOUNCE_MS = 200;
const INDEX_CHUNK_SIZE = 250;

interface CableSearchResult {
  /** The query that `matches` reflect. It follows typing after a delay, and clearing at once. */
  appliedQuery: string;
  matches: readonly Cable[];
}

export function useCableSearch(cables: readonly Cable[], query: string): CableSearchResult {
  const search = useLookups().cableSearch;
  const [debouncedQuery, { flush }] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const appliedQuery = query === "" ? "" : debouncedQuery;

  // Otherwise the cleared query would return when typing resumes within the delay.
  useEffect(() => {
    if (query === "") flush();
  }, [query, flush]);

  // Builds the search text in chunks between frames, so that the first search does not have to.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleChunk(startIndex: number): void {
      timer = setTimeout(() => {
        if (startIndex >= cables.length) return search.indexList(cables);
        search.indexCables(cables.slice(startIndex, startIndex + INDEX_CHUNK_SIZE));
        scheduleChunk(startIndex + INDEX_CHUNK_SIZE);
      }, 0);
    }
    scheduleChunk(0);
    return () => clearTimeout(timer);
  }, [cables, search]);

  return { appliedQuery, matches: search.searchCables(cables, appliedQuery) };
}
