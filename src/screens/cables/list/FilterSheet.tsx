import { isEqual } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/controls/Button";
import { SwitchRow } from "@/components/controls/SwitchRow";
import { TextButton } from "@/components/controls/TextButton";
import { useSubmitLock } from "@/components/form/useSubmitLock";
import { Sheet } from "@/components/overlay/Sheet";
import { SheetScrollContent } from "@/components/overlay/SheetScrollContent";
import { useSheetCloseGuard } from "@/components/overlay/sheetContext";
import { useCatalogue } from "@/data/catalogueQuery";
import { useLookups } from "@/data/lookups";
import { type Cable, CONDITION_LABELS, CONDITIONS } from "@/domain/cable/cable";
import { type CableFilters, filterCables, normalizeFilters } from "@/domain/cable/cableFilters";
import { CATEGORY_LABELS } from "@/domain/cable/category";
import { formatCount } from "@/domain/format";
import { createLengthRangeInput, parseLengthRange } from "@/domain/length/lengthRange";
import { formatLocationPath } from "@/domain/location/location";
import { useCableListState, useUpdateCableList } from "@/entities/cable/cableListState";
import { ConnectorGlyph } from "@/entities/connector/ConnectorGlyph";
import { FilterGroup } from "./FilterGroup";
import { listFilterOptions } from "./filterOptions";
import { LengthRangeField } from "./LengthRangeField";
import type { ListFilters } from "./useListFilters";

interface FilterSheetProps {
  /** The cables that match the list's search, which the result count includes. */
  matches: readonly Cable[];
  listFilters: ListFilters;
  onClose: () => void;
}

function FilterForm({ matches, listFilters, onClose }: FilterSheetProps): ReactElement {
  const catalogue = useCatalogue();
  const lookups = useLookups();
  const { registry, locations, unitSystem } = lookups;
  const { query, status } = useCableListState();
  const updateList = useUpdateCableList();
  const { isBusy, runAction } = useSubmitLock();

  const [initialFilters] = useState(listFilters.filters);
  const [options] = useState(() => listFilterOptions(catalogue, initialFilters));
  const [draft, setDraft] = useState(initialFilters);
  const [rangeInput, setRangeInput] = useState(() =>
    createLengthRangeInput(initialFilters, unitSystem),
  );
  const [isSearchCleared, setIsSearchCleared] = useState(false);
  const updateDraft = (changes: CableFilters): void =>
    setDraft((current) => ({ ...current, ...changes }));

  const parsedRange = parseLengthRange(rangeInput, unitSystem, draft);
  const filters = normalizeFilters({ ...draft, ...(parsedRange.isValid && parsedRange.range) });
  const resultCount = filterCables(
    isSearchCleared ? catalogue.cables : matches,
    status,
    filters,
    lookups,
  ).length;
  useSheetCloseGuard({
    isDirty: !parsedRange.isValid || !isEqual(filters, initialFilters) || isSearchCleared,
    isBusy,
  });

  function clearDraft(): void {
    setDraft({});
    setRangeInput(createLengthRangeInput({}, unitSystem));
    setIsSearchCleared(query !== "");
  }

  function closeSheet(): void {
    if (isSearchCleared) updateList({ query: "" });
    onClose();
  }

  const applyButton = (
    <Button
      label={parsedRange.isValid ? `Show ${formatCount(resultCount, "cable")}` : "Show cables"}
      disabled={!parsedRange.isValid}
      isBusy={isBusy}
      onPress={() =>
        runAction({ perform: () => listFilters.applyFilters(filters), close: closeSheet })
      }
    />
  );

  return (
    <SheetScrollContent
      title="Filters"
      endsWithInput
      footer={applyButton}
      action={<TextButton text="Clear filters" onPress={clearDraft} />}
    >
      <SwitchRow
        label="Favourites only"
        isOn={draft.favouritesOnly === true}
        onChange={(favouritesOnly) => updateDraft({ favouritesOnly })}
      />
      <FilterGroup
        label="Category"
        layout="wrap"
        options={options.categories}
        selectedValues={draft.categories}
        getText={(category) => CATEGORY_LABELS[category]}
        onChange={(categories) => updateDraft({ categories })}
      />
      <FilterGroup
        label="Connector"
        layout="scroll"
        options={options.connectors}
        selectedValues={draft.connectors}
        getText={(key) => registry.getConnector(key).label}
        renderLeading={(key, tone) => <ConnectorGlyph connectorKey={key} size={20} tone={tone} />}
        onChange={(connectors) => updateDraft({ connectors })}
      />
      <FilterGroup
        label="Condition"
        layout="wrap"
        options={CONDITIONS}
        selectedValues={draft.conditions}
        getText={(condition) => CONDITION_LABELS[condition]}
        onChange={(conditions) => updateDraft({ conditions })}
      />
      <FilterGroup
        label="Location"
        layout="scroll"
        options={options.locationIds}
        selectedValues={draft.locationIds}
        getText={(id) => formatLocationPath(locations, id)}
        onChange={(locationIds) => updateDraft({ locationIds })}
      />
      <LengthRangeField
        input={rangeInput}
        error={parsedRange.isValid ? undefined : parsedRange.message}
        onChange={setRangeInput}
      />
    </SheetScrollContent>
  );
}

export function FilterSheet(props: FilterSheetProps): ReactElement {
  return (
    <Sheet height="content" onClose={props.onClose}>
      <FilterForm {...props} />
    </Sheet>
  );
}
