import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "@/components/controls/FloatingButton";
import { type ListSection, SectionedList } from "@/components/list/SectionedList";
import { SectionHeader } from "@/components/list/SectionHeader";
import { EmptyScreenView } from "@/components/screen/EmptyView";
import { TabScreen } from "@/components/screen/Screen";
import { useCatalogue } from "@/data/catalogueQuery";
import {
  buildLocationTree,
  countCablesByLocation,
  type Location,
} from "@/domain/location/location";
import { UNASSIGNED_ID } from "@/domain/record";
import { LocationRow } from "@/entities/location/LocationRow";
import { useOpenLocation } from "@/entities/location/locationNavigation";
import { spacing } from "@/theme/tokens";
import { LocationEditorSheet } from "./LocationEditorSheet";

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
  const [isAdding, setIsAdding] = useState(false);
  const sections = useMemo(() => buildSections(locations), [locations]);
  const cableCounts = useMemo(() => countCablesByLocation(cables, locations), [cables, locations]);

  return (
    <TabScreen title="Locations">
      {locations.length === 0 ? (
        <EmptyScreenView
          illustration="cube-outline"
          title="No locations yet"
          message="Add your rooms, boxes and drawers to know where every cable is."
        >
          <Button label="Add location" icon="add" onPress={() => setIsAdding(true)} />
        </EmptyScreenView>
      ) : (
        <>
          <SectionedList
            sections={sections}
            getRowKey={(id) => id ?? UNASSIGNED_ID}
            renderRow={(id) => (
              <LocationRow
                locationId={id}
                cableCount={cableCounts.get(id) ?? 0}
                onPress={() => openLocation(id)}
              />
            )}
            bottomPadding={FLOATING_BUTTON_CLEARANCE}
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
