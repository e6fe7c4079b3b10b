import type { ReactElement, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { TextButton } from "@/components/controls/TextButton";
import { SectionedList, type SectionedListHandle } from "@/components/list/SectionedList";
import { SectionHeader } from "@/components/list/SectionHeader";
import { MissingNotice, Note } from "@/components/screen/Note";
import { useLookups } from "@/data/lookups";
import type { PortMatch } from "@/domain/compatibility/compatibility";
import { countWorkingCables, listFitRows } from "@/domain/compatibility/fitRows";
import { needsPowerCheck } from "@/domain/compatibility/pairWarnings";
import { formatCount, formatInteger } from "@/domain/format";
import { openCableForm } from "@/entities/cable/cableNavigation";
import { ConnectorGlyph } from "@/entities/connector/ConnectorGlyph";
import { spacing } from "@/theme/tokens";
import { FitCableRow } from "./FitCableRow";
import { FitFootnote, WarningNote } from "./FitFootnote";

function PortHeader({ match }: { match: PortMatch }): ReactElement {
  const { port, status, groups } = match;
  const { label } = useLookups().registry.getConnector(port.connector);
  const hasPowerWarning = status !== "none" && needsPowerCheck([port.connector]);
  return (
    <View>
      <SectionHeader
        title={label}
        detail={port.count > 1 ? `× ${formatInteger(port.count)}` : undefined}
        leading={<ConnectorGlyph connectorKey={port.connector} size={28} tone="accent" />}
        trailing={
          status === "working" && (
            <AppText variant="caption" tone="muted">
              {formatCount(countWorkingCables(groups), "cable")}
            </AppText>
          )
        }
      />
      {(status === "faulty" || hasPowerWarning) && (
        <View style={styles.warnings}>
          {status === "faulty" && <Note tone="warning" text="Only faulty cables" />}
          {hasPowerWarning && <WarningNote warning="power" />}
        </View>
      )}
      {status === "none" && (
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

interface PortResultsProps {
  matches: readonly PortMatch[];
  header: ReactElement;
  bottomPadding?: number;
  /** Its section keys are the connectors of the ports. */
  ref?: Ref<SectionedListHandle>;
}

/** The ports of one device, each with the cables that fit it. */
export function PortResults({ matches, ...listProps }: PortResultsProps): ReactElement {
  const { registry } = useLookups();
  const sections = matches.map((match) => ({
    key: match.port.connector,
    header: <PortHeader match={match} />,
    rows: listFitRows(match.groups),
  }));
  return (
    <SectionedList
      sections={sections}
      getRowKey={(row) => row.cable.id}
      renderRow={(row) => (
        <FitCableRow row={row} caption={`To ${registry.getConnector(row.pair[1]).label}`} />
      )}
      footer={matches.some((match) => match.status !== "none") ? <FitFootnote /> : undefined}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  warnings: { gap: spacing.xs, paddingBottom: spacing.md },
});
