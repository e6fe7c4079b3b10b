import { type ReactElement, type Ref, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { TextButton } from "@/components/controls/TextButton";
import {
  type ListSection,
  SectionedList,
  type SectionedListHandle,
} from "@/components/list/SectionedList";
import { SectionHeader } from "@/components/list/SectionHeader";
import { MissingNotice, Note } from "@/components/screen/Note";
import { useLookups } from "@/data/lookups";
import type { Cable } from "@/domain/cable/cable";
import { needsPowerCheck, type PortMatch } from "@/domain/compatibility/compatibility";
import type { ConnectorKey } from "@/domain/connector/connector";
import { formatCount, formatInteger } from "@/domain/format";
import { CableRow } from "@/entities/cable/CableRow";
import { openCableForm } from "@/entities/cable/cableNavigation";
import { ConnectorGlyph } from "@/entities/connector/ConnectorGlyph";
import { spacing } from "@/theme/tokens";
import { FitFootnote, PowerWarning } from "./FitFootnote";

/** The first cable of each group carries the group's `otherEnd`. */
interface PortRow {
  cable: Cable;
  otherEnd: ConnectorKey | undefined;
}

function PortHeader({ match }: { match: PortMatch }): ReactElement {
  const { port, cableCount, hasOnlyFaultyCables } = match;
  const { label } = useLookups().registry.getConnector(port.connector);
  const hasPowerWarning = cableCount > 0 && needsPowerCheck([port.connector]);
  return (
    <View>
      <SectionHeader
        title={label}
        detail={port.count > 1 ? `× ${formatInteger(port.count)}` : undefined}
        leading={<ConnectorGlyph connectorKey={port.connector} size={28} tone="accent" />}
        trailing={
          cableCount > 0 && (
            <AppText variant="caption" tone="muted">
              {formatCount(cableCount, "cable")}
            </AppText>
          )
        }
      />
      {(hasOnlyFaultyCables || hasPowerWarning) && (
        <View style={styles.warnings}>
          {hasOnlyFaultyCables && <Note tone="warning" text="Only faulty cables" />}
          {hasPowerWarning && <PowerWarning />}
        </View>
      )}
      {cableCount === 0 && (
        <MissingNotice
          text="No cable owned"
          action={
            <TextButton
              text="Add one"
              label={`Add one for ${label}`}
              onPress={() => openCableForm({ endA: port.connector })}
            />
          }
        />
      )}
    </View>
  );
}

function PortCableRow({ cable, otherEnd }: PortRow): ReactElement {
  const { registry } = useLookups();
  return (
    <>
      {otherEnd !== undefined && (
        <AppText variant="small" tone="muted" role="heading" style={styles.groupLabel}>
          To {registry.getConnector(otherEnd).label}
        </AppText>
      )}
      <CableRow cable={cable} />
    </>
  );
}

function buildSection(match: PortMatch): ListSection<PortRow> {
  const rows = match.groups.flatMap(({ otherEnd, cables }) =>
    cables.map((cable, index) => ({ cable, otherEnd: index === 0 ? otherEnd : undefined })),
  );
  return { key: match.port.connector, header: <PortHeader match={match} />, rows };
}

interface PortResultsProps {
  matches: readonly PortMatch[];
  header: ReactElement;
  bottomPadding?: number;
  /** Its section keys are the connectors of the ports. */
  ref?: Ref<SectionedListHandle>;
}

/** The ports of one device, each with the cables that fit it. */
export function PortResults({ matches, ...listProps }: PortResultsProps): ReactElement {
  const sections = useMemo(() => matches.map(buildSection), [matches]);
  return (
    <SectionedList
      sections={sections}
      getRowKey={(row) => row.cable.id}
      renderRow={(row) => <PortCableRow {...row} />}
      footer={matches.some((match) => match.cableCount > 0) ? <FitFootnote /> : undefined}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  warnings: { gap: spacing.xs, paddingBottom: spacing.md },
  groupLabel: { paddingHorizontal: spacing.md + 2, paddingTop: spacing.md - 2 },
});
