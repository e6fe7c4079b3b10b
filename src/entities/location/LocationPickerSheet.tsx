import { type ReactElement, useState } from "react";
import { TextButton } from "@/components/controls/TextButton";
import { SearchableSheetList } from "@/components/overlay/SearchableSheetList";
import { Sheet } from "@/components/overlay/Sheet";
import { useSheetCloseGuard } from "@/components/overlay/sheetContext";
import { useLookups } from "@/data/lookups";
import { UNASSIGNED_ID } from "@/domain/record";
import { LocationForm } from "./LocationForm";
import { LocationRow } from "./LocationRow";
import { searchLocationIds } from "./locationKinds";

/** A null id is Unassigned. */
interface LocationPickerProps {
  title: string;
  detail?: string;
  /** Undefined marks no row. */
  selectedId: string | null | undefined;
  /** True while the caller writes the choice. */
  isBusy?: boolean;
  onSelect: (locationId: string | null) => void;
}

function LocationPicker({
  selectedId,
  onSelect,
  isBusy = false,
  ...headerProps
}: LocationPickerProps): ReactElement {
  const { locations } = useLookups();
  const [query, setQuery] = useState("");
  const [isCreating, setIsCreating] = useState(false);

  useSheetCloseGuard({ isDirty: false, isBusy });

  if (isCreating) {
    return (
      <LocationForm
        initialName={query.trim()}
        onCancel={() => setIsCreating(false)}
        onSaved={({ id }) => {
          // The list returns, so that the new location can be chosen again if `onSelect` fails.
          setIsCreating(false);
          onSelect(id);
        }}
      />
    );
  }
  return (
    <SearchableSheetList
      {...headerProps}
      isBusy={isBusy}
      action={<TextButton text="New location" onPress={() => setIsCreating(true)} />}
      pluralNoun="locations"
      query={query}
      onQueryChange={setQuery}
      items={searchLocationIds(locations, query)}
      getKey={(id) => id ?? UNASSIGNED_ID}
      renderRow={(id) => (
        <LocationRow locationId={id} isSelected={id === selectedId} onPress={() => onSelect(id)} />
      )}
    />
  );
}

export function LocationPickerSheet({
  onClose,
  ...pickerProps
}: LocationPickerProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet height="full" onClose={onClose}>
      <LocationPicker {...pickerProps} />
    </Sheet>
  );
}
