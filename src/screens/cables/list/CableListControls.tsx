import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/controls/Chip";
import { ChipScroller } from "@/components/controls/ChipScroller";
import { IconButton } from "@/components/controls/IconButton";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { SELECTED_SURFACE } from "@/components/controls/selectionStyle";
import { SearchField } from "@/components/form/SearchField";
import { useLookups } from "@/data/lookups";
import { useUpdateSettings } from "@/data/settingsMutations";
import { CABLE_STATUSES, type CableStatus } from "@/domain/cable/cable";
import type { CableFilters } from "@/domain/cable/cableFilters";
import { formatInteger } from "@/domain/format";
import { cornerRadius, sizes, spacing } from "@/theme/tokens";
import { listAppliedFilters } from "./appliedFilters";

interface CableListControlsProps {
  query: string;
  onQueryChange: (query: string) => void;
  status: CableStatus;
  onStatusChange: (status: CableStatus) => void;
  statusCounts: Record<CableStatus, number>;
  filters: CableFilters;
  onOpenFilters: () => void;
}

/** The search field, the segments and the chips of the applied filters. */
export function CableListControls({
  query,
  onQueryChange,
  status,
  onStatusChange,
  statusCounts,
  filters,
  onOpenFilters,
}: CableListControlsProps): ReactElement {
  const updateSettings = useUpdateSettings();
  const appliedFilters = listAppliedFilters(filters, useLookups());
  const hasFilters = appliedFilters.length > 0;

  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField label="Search cables" value={query} onChangeText={onQueryChange} />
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
          active: `Active ${formatInteger(statusCounts.active)}`,
          retired: `Retired ${formatInteger(statusCounts.retired)}`,
        }}
        value={status}
        onChange={onStatusChange}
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
              onPress={() =>
                updateSettings(({ listFilters }) => ({ listFilters: removeFrom(listFilters) }))
              }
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
