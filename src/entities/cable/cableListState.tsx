import { createContext, type ReactElement, type ReactNode, useContext, useState } from "react";
import type { CableStatus } from "@/domain/cable/cable";
import type { CableFilters } from "@/domain/cable/cableFilters";

/** What the Cables tab shows, besides the saved sort and filters. It is not stored. */
export interface CableListState {
  query: string;
  status: CableStatus;
  /** Replace the saved filters until the user removes them or next presses the tab. */
  temporaryFilters: CableFilters | null;
}

export const INITIAL_LIST_STATE: CableListState = {
  query: "",
  status: "active",
  temporaryFilters: null,
};

type UpdateListState = (changes: Partial<CableListState>) => void;

// Two contexts, so that typing in the list does not render the screens that only open it.
const StateContext = createContext(INITIAL_LIST_STATE);
const UpdateContext = createContext<UpdateListState>(() => undefined);

export function CableListProvider({ children }: { children: ReactNode }): ReactElement {
  const [state, setState] = useState(INITIAL_LIST_STATE);
  const updateState: UpdateListState = (changes) =>
    setState((current) => ({ ...current, ...changes }));

  return (
    <UpdateContext value={updateState}>
      <StateContext value={state}>{children}</StateContext>
    </UpdateContext>
  );
}

export function useCableListState(): CableListState {
  return useContext(StateContext);
}

export function useUpdateCableList(): UpdateListState {
  return useContext(UpdateContext);
}
