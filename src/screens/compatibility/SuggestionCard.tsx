import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RowCard } from "@/components/list/Card";
import { ListRow } from "@/components/list/ListRow";
import { useLookups } from "@/data/lookups";
import type { ConnectorPair } from "@/domain/connector/connector";
import { formatConnectorPair } from "@/domain/connector/connectorRegistry";
import { CableThumbnail } from "@/entities/cable/CableThumbnail";
import { openCableForm } from "@/entities/cable/cableNavigation";
import { palette } from "@/theme/tokens";

/** The cables that would fit, each of which opens a prefilled form. */
export function SuggestionCard({ pairs }: { pairs: readonly ConnectorPair[] }): ReactElement {
  const { registry } = useLookups();

  return (
    <RowCard style={styles.card}>
      {pairs.map(([endA, endB]) => {
        const name = formatConnectorPair([endA, endB], registry);
        return (
          <ListRow
            key={`${endA}/${endB}`}
            title={name}
            subtitle="Would fit both"
            label={`Add ${name}`}
            leading={<CableThumbnail endA={endA} endB={endB} colour={null} />}
            actionText="Add"
            onPress={() => openCableForm({ endA, endB })}
          />
        );
      })}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  card: {
    borderStyle: "dashed",
    borderColor: palette.borderStrong,
    backgroundColor: palette.transparent,
  },
});
