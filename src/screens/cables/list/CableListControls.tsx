import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/controls/Chip";
import { ChipScroller } from "@/components/controls/ChipScroller";
import { IconButton } from "@/components/controls/IconButton";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { SELECTED_SURFACE } from "@/components/controls/selectionStyle";
import { SearchField } from "@/components/form/SearchField";
import { useLookups } from "@/data/lookups";
import { CABLE_STATUSES, type Cable, isActiveCable } from "@/domain/cable/cable";
import { formatInteger } from "@/domain/format";
import { useCableListState, useUpdateCableList } from "@/entities/cable/cableListState";
import { cornerRadius, sizes, spacing } from "@/theme/tokens";
import { listAppliedFilters } from "./appliedFilters";
import type { ListFilters } from "./useListFilters";

interface CableListControlsProps {
  /** The cables of either status that match the search, which the segments count. */
  matches: readonly Cable[];
  listFilters: ListFilters;
  onOpenFilters: () => void;
}

/** The search field, the segments and the chips of the applied filters. */
export function CableListControls({
  matches,
  listFilters,
  onOpenFilters,
}: CableListControlsProps): ReactElement {
  const { query, status } = useCableListState();
  const updateList = useUpdateCableList();
  const appliedFilters = listAppliedFilters(listFilters.filters, useLookups());
  const activeCount = matches.filter(isActiveCable).length;
  const hasFilters = appliedFilters.length > 0;

  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField
            label="Search cables"
            value={query}
            onChangeText={(text) => updateList({ query: text })}
          />
        </View>
        <IconButton
          icon="options-outline"
          tone={hasFilters ? "accent" : "primary"}
          label={
            hasFilters ? `Filters, ${formatInteger(appliedFilters.length)} applied` : "Filters"
          }
          onPress={onOpenFilters}
          style={[styles.filterButton, hasFilters && SELECTED_SURFACE]}
        />
      </View>
      <SegmentedControl
        label="Status"
        options={CABLE_STATUSES}
        labels={{
          active: `Active ${formatInteger(activeCount)}`,
          retired: `Retired ${formatInteger(matches.length - activeCount)}`,
        }}
        value={status}
        onChange={(nextStatus) => updateList({ status: nextStatus })}
      />
      {hasFilters && (
        <ChipScroller
          items={appliedFilters}
          getKey={({ key }) => key}
          renderChip={({ text, removeFrom }) => (
            <Chip
              text={text}
              label={`Remove filter ${text}`}
              isSelected
              trailingIcon="close"
              onPress={() => listFilters.removeFilter(removeFrom)}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingBottom: spacing.xs },
  searchRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  search: { flex: 1 },
  filterButton: { width: sizes.input, height: sizes.input, borderRadius: cornerRadius.input },
});
