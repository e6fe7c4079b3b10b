import type { ReactElement } from "react";
import { useState } from "react";
import { SearchableSheetList } from "@/components/overlay/SearchableSheetList";
import { Sheet } from "@/components/overlay/Sheet";
import { useCatalogue } from "@/data/catalogueQuery";
import { type Cable, isActiveCable } from "@/domain/cable/cable";
import { sortCables } from "@/domain/cable/cableSort";
import { CableRow } from "@/entities/cable/CableRow";
import { useCableSearch } from "@/entities/cable/useCableSearch";

interface CablePickerProps {
  selectedId: string | undefined;
  onSelect: (cable: Cable) => void;
}

function CablePicker({ selectedId, onSelect }: CablePickerProps): ReactElement {
  const { cables } = useCatalogue();
  const [query, setQuery] = useState("");
  const { matches } = useCableSearch(sortCables(cables, "name").filter(isActiveCable), query);
  return (
    <SearchableSheetList
      title="Choose a cable"
      pluralNoun="cables"
      query={query}
      onQueryChange={setQuery}
      items={matches}
      getKey={(cable) => cable.id}
      renderRow={(cable) => (
        <CableRow
          cable={cable}
          isSelected={cable.id === selectedId}
          onPress={() => onSelect(cable)}
        />
      )}
    />
  );
}

export function CablePickerSheet({
  onClose,
  ...pickerProps
}: CablePickerProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet height="full" onClose={onClose}>
      <CablePicker {...pickerProps} />
    </Sheet>
  );
}
