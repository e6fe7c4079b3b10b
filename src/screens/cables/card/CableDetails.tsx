import type { ReactElement } from "react";
import { View } from "react-native";
import { RowCard } from "@/components/list/Card";
import { SectionHeader } from "@/components/list/SectionHeader";
import { useLookups } from "@/data/lookups";
import type { Cable } from "@/domain/cable/cable";
import { formatDateTime } from "@/domain/format";
import { formatLocationPath } from "@/domain/location/location";
import { ColourSwatch } from "@/entities/cable/ColourSwatch";
import { useOpenLocation } from "@/entities/location/locationNavigation";
import { findCableColour } from "@/theme/cableColours";
import { DetailRow } from "./DetailRow";

export function CableDetails({ cable }: { cable: Cable }): ReactElement {
  const { locations } = useLookups();
  const openLocation = useOpenLocation();
  const colourValue = findCableColour(cable.colour);
  return (
    <View>
      <SectionHeader title="Details" />
      <RowCard>
        <DetailRow
          label="Location"
          value={formatLocationPath(locations, cable.locationId)}
          onPress={() => openLocation(cable.locationId)}
        />
        <DetailRow
          label="Colour"
          value={cable.colour}
          leading={colourValue && <ColourSwatch value={colourValue} size={16} />}
        />
        <DetailRow label="Notes" value={cable.notes} />
        <DetailRow label="Added" value={formatDateTime(cable.createdAt)} />
        <DetailRow label="Updated" value={formatDateTime(cable.updatedAt)} />
      </RowCard>
    </View>
  );
}
