import type { ReactElement } from "react";
import { View } from "react-native";
import { RowCard } from "@/components/list/Card";
import { SectionHeader } from "@/components/list/SectionHeader";
import type { Cable } from "@/domain/cable/cable";
import { formatDateTime } from "@/domain/format";
import { ColourSwatch } from "@/entities/cable/ColourSwatch";
import { findCableColour } from "@/theme/cableColours";
import { DetailRow } from "./DetailRow";

export function CableDetails({ cable }: { cable: Cable }): ReactElement {
  const colourValue = findCableColour(cable.colour);
  return (
    <View>
      <SectionHeader title="Details" />
      <RowCard>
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
