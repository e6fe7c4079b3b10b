import { type ReactElement, useMemo, useState } from "react";
import { Button } from "@/components/controls/Button";
import { SwitchRow } from "@/components/controls/SwitchRow";
import { TextButton } from "@/components/controls/TextButton";
import { Sheet } from "@/components/overlay/Sheet";
import { SheetScrollContent } from "@/components/overlay/SheetScrollContent";
import { useCatalogue } from "@/data/catalogueQuery";
import { useLookups } from "@/data/lookups";
import { useUpdateSettings } from "@/data/settingsMutations";
import { type CableStatus, CONDITION_LABELS, CONDITIONS } from "@/domain/cable/cable";
import { type CableFilters, filterCables, normalizeFilters } from "@/domain/cable/cableFilters";
import { CATEGORY_LABELS } from "@/domain/cable/category";
import { formatCount } from "@/domain/format";
import { createLengthRangeInput, parseLengthRange } from "@/domain/length/lengthRange";
import { formatLocationPath } from "@/domain/location/location";
import { getCableSearch } from "@/domain/search/cableSearch";
import { ConnectorGlyph } from "@/entities/connector/ConnectorGlyph";
import { FilterGroup } from "./FilterGroup";
import { listFilterOptions } from "./filterOptions";
import { LengthRangeField } from "./LengthRangeField";

interface FilterSheetProps {
  /** The segment and search of the list, which the result count includes. */
  status: CableStatus;
  query: string;
  onClearSearch: () => void;
  onClose: () => void;
}

function FilterForm({ status, query, onClearSearch, onClose }: FilterSheetProps): ReactElement {
  const catalogue = useCatalogue();
  const lookups = useLookups();
  const { registry, locations, unit } = lookups;
  const updateSettings = useUpdateSettings();
  const savedFilters = catalogue.settings.listFilters;

  const [options] = useState(() => listFilterOptions(catalogue, savedFilters));
  const [draft, setDraft] = useState(savedFilters);
  const [rangeInput, setRangeInput] = useState(() => createLengthRangeInput(savedFilters, unit));
  const [isSearchCleared, setIsSearchCleared] = useState(false);
  const updateDraft = (changes: CableFilters): void =>
    setDraft((current) => ({ ...current, ...changes }));

  const searchResults = useMemo(
    () => getCableSearch(registry).searchCables(catalogue.cables, isSearchCleared ? "" : query),
    [registry, catalogue.cables, isSearchCleared, query],
  );
  const parsedRange = parseLengthRange(rangeInput, unit);
  const listFilters = normalizeFilters({ ...draft, ...(parsedRange.isValid && parsedRange.range) });
  const resultCount = filterCables(searchResults, status, listFilters, lookups).length;

  function clearDraft(): void {
    setDraft({});
    setRangeInput(createLengthRangeInput({}, unit));
    setIsSearchCleared(true);
  }

  async function applyFilters(): Promise<void> {
    if (!(await updateSettings({ listFilters }))) return;
    if (isSearchCleared) onClearSearch();
    onClose();
  }

  const applyButton = (
    <Button
      label={parsedRange.isValid ? `Show ${formatCount(resultCount, "cable")}` : "Show cables"}
      disabled={!parsedRange.isValid}
      onPress={applyFilters}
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
