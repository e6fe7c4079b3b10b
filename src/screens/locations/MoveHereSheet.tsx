import { type ReactElement, useState } from "react";
import { Button } from "@/components/controls/Button";
import { useSubmitLock } from "@/components/form/useSubmitLock";
import { SearchableSheetList } from "@/components/overlay/SearchableSheetList";
import { Sheet } from "@/components/overlay/Sheet";
import { useSheetCloseGuard } from "@/components/overlay/sheetContext";
import { useCatalogue } from "@/data/catalogueQuery";
import { isActiveCable } from "@/domain/cable/cable";
import { formatCount } from "@/domain/format";
import type { Location } from "@/domain/location/location";
import { useCableActions } from "@/entities/cable/cableActions";
import { SelectableCableRow } from "@/entities/cable/selection/SelectableCableRow";
import { SelectAllButton } from "@/entities/cable/selection/SelectionHeader";
import { useCableSelection } from "@/entities/cable/selection/useCableSelection";
import { useCableSearch } from "@/entities/cable/useCableSearch";

interface MoveHereSheetProps {
  location: Location;
  onClose: () => void;
}

function MoveHerePicker({ location, onClose }: MoveHereSheetProps): ReactElement {
  const { cables } = useCatalogue();
  const [query, setQuery] = useState("");
  const { matches } = useCableSearch(cables.filter(isActiveCable), query);
  const selection = useCableSelection(matches);
  const { selectedCables, selectedIds, toggleCable } = selection;
  const { createMoveAction } = useCableActions(selectedCables, onClose);
  const { isBusy, runAction } = useSubmitLock();
  const isEmpty = selectedCables.length === 0;
  useSheetCloseGuard({ isDirty: (selectedIds?.size ?? 0) > 0, isBusy });

  return (
    <SearchableSheetList
      title="Move here"
      action={<SelectAllButton selection={selection} />}
      pluralNoun="cables"
      query={query}
      onQueryChange={setQuery}
      items={matches}
      getKey={(cable) => cable.id}
      renderRow={(cable) => (
        <SelectableCableRow
          cable={cable}
          isChecked={selectedIds?.has(cable.id) ?? false}
          onToggle={toggleCable}
        />
      )}
      footer={
        <Button
          label={isEmpty ? "Move" : `Move ${formatCount(selectedCables.length, "cable")}`}
          icon="cube-outline"
          disabled={isEmpty}
          isBusy={isBusy}
          onPress={() => runAction(createMoveAction(location.id))}
        />
      }
    />
  );
}

export function MoveHereSheet(props: MoveHereSheetProps): ReactElement {
  return (
    <Sheet height="full" onClose={props.onClose}>
      <MoveHerePicker {...props} />
    </Sheet>
  );
}
