import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/controls/Badge";
import { SectionedList } from "@/components/list/SectionedList";
import { SectionHeader } from "@/components/list/SectionHeader";
import { useBottomPadding } from "@/components/screen/Screen";
import { useLookups } from "@/data/lookups";
import { needsPowerCheck } from "@/domain/compatibility/compatibility";
import type { CableLink } from "@/domain/compatibility/deviceLinks";
import { CONNECTOR_FAMILY_LABELS } from "@/domain/connector/connector";
import { formatConnectorPair } from "@/domain/connector/connectorRegistry";
import { CableRow } from "@/entities/cable/CableRow";
import { FitFootnote, PowerWarning } from "@/entities/compatibility/FitFootnote";
import { spacing } from "@/theme/tokens";

function LinkHeader({ link }: { link: CableLink }): ReactElement {
  const { registry } = useLookups();
  return (
    <View>
      <SectionHeader
        title={formatConnectorPair(link.pair, registry)}
        trailing={<Badge text={CONNECTOR_FAMILY_LABELS[link.family]} />}
      />
      {needsPowerCheck(link.pair) && (
        <View style={styles.warning}>
          <PowerWarning />
        </View>
      )}
    </View>
  );
}

/** The cables that link two devices, by connector pair. */
export function LinkResults({
  links,
  header,
}: {
  links: readonly CableLink[];
  header: ReactElement;
}): ReactElement {
  const bottomPadding = useBottomPadding();
  const sections = useMemo(
    () =>
      links.map((link) => ({
        key: link.pair.join("/"),
        header: <LinkHeader link={link} />,
        rows: link.cables,
      })),
    [links],
  );
  return (
    <SectionedList
      sections={sections}
      header={header}
      footer={<FitFootnote />}
      getRowKey={(cable) => cable.id}
      renderRow={(cable) => <CableRow cable={cable} />}
      bottomPadding={bottomPadding}
    />
  );
}

const styles = StyleSheet.create({
  warning: { paddingBottom: spacing.md },
});
