import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "@/components/controls/FloatingButton";
import { RowCard } from "@/components/list/Card";
import { type ListSection, SectionedList } from "@/components/list/SectionedList";
import { SectionHeader } from "@/components/list/SectionHeader";
import { TabSearch } from "@/components/list/TabSearch";
import { EmptyView } from "@/components/screen/EmptyView";
import { NoMatchView } from "@/components/screen/NoMatchView";
import { TabScreen } from "@/components/screen/Screen";
import { ScrollContent } from "@/components/screen/ScrollContent";
import { useCatalogue } from "@/data/catalogueQuery";
import {
  buildLocationTree,
  countCablesByLocation,
  type Location,
} from "@/domain/location/location";
import { UNASSIGNED_ID } from "@/domain/record";
import { LocationRow } from "@/entities/location/LocationRow";
import { searchLocationIds } from "@/entities/location/locationKinds";
import { useOpenLocation } from "@/entities/location/locationNavigation";
import { spacing } from "@/theme/tokens";
import { LocationEditorSheet } from "./LocationEditorSheet";

// Unassigned, and the header above it.
const FIXED_ROW_COUNT = 2;

/** Rows are location ids, with null for Unassigned. */
function buildSections(locations: readonly Location[]): ListSection<string | null>[] {
  const { rooms, containersWithoutRoom } = buildLocationTree(locations);
  const roomSections = rooms.map(({ room, containers }, index) => ({
    key: room.id,
    header: index > 0 ? <View style={styles.roomGap} /> : undefined,
    rows: [room, ...containers].map(({ id }) => id),
  }));
  const remainderSection = {
    key: UNASSIGNED_ID,
    header: rooms.length > 0 ? <SectionHeader title="Not in a room" /> : undefined,
    rows: [...containersWithoutRoom.map(({ id }) => id), null],
  };
  return [...roomSections, remainderSection];
}

export function LocationsScreen(): ReactElement {
  const { cables, locations } = useCatalogue();
  const openLocation = useOpenLocation();
  const [query, setQuery] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const cableCounts = countCablesByLocation(cables, locations);
  const matchingIds = query === "" ? undefined : searchLocationIds(locations, query);

  const renderRow = (id: string | null): ReactElement => (
    <LocationRow
      locationId={id}
      cableCount={cableCounts.get(id) ?? 0}
      onPress={() => openLocation(id)}
    />
  );

  return (
    <TabScreen title="Locations">
      {locations.length === 0 ? (
        <ScrollContent>
          {cableCounts.has(null) && <RowCard>{renderRow(null)}</RowCard>}
          <EmptyView
            illustration="cube-outline"
            title="No locations yet"
            message="Add your rooms, boxes and drawers to know where every cable is."
          >
            <Button label="Add location" icon="add" onPress={() => setIsAdding(true)} />
          </EmptyView>
        </ScrollContent>
      ) : (
        <>
          <TabSearch
            pluralNoun="locations"
            rowCount={locations.length + FIXED_ROW_COUNT}
            query={query}
            onQueryChange={setQuery}
          />
          <SectionedList
            sections={
              matchingIds ? [{ key: "matches", rows: matchingIds }] : buildSections(locations)
            }
            footer={
              matchingIds?.length === 0 ? (
                <NoMatchView pluralNoun="locations" onClear={() => setQuery("")} />
              ) : undefined
            }
            getRowKey={(id) => id ?? UNASSIGNED_ID}
            renderRow={renderRow}
            bottomPadding={FLOATING_BUTTON_CLEARANCE}
            scrollResetKey={query}
          />
          <FloatingButton label="Add location" onPress={() => setIsAdding(true)} />
        </>
      )}
      {isAdding && <LocationEditorSheet onClose={() => setIsAdding(false)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  roomGap: { height: spacing.md },
});
