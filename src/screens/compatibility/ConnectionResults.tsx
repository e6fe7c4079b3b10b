import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Badge } from "@/components/controls/Badge";
import { Button } from "@/components/controls/Button";
import { Icon } from "@/components/controls/Icon";
import { SectionedList } from "@/components/list/SectionedList";
import { SectionHeader } from "@/components/list/SectionHeader";
import { EmptyView } from "@/components/screen/EmptyView";
import { useBottomPadding } from "@/components/screen/ScreenFooter";
import { useLookups } from "@/data/lookups";
import type { ConnectionCheck, PurposeResult } from "@/domain/compatibility/connectionCheck";
import { listFitRows } from "@/domain/compatibility/fitRows";
import { getPairWarning } from "@/domain/compatibility/pairWarnings";
import { formatConnectorPair } from "@/domain/connector/connectorRegistry";
import { openCableForm } from "@/entities/cable/cableNavigation";
import { describePurpose, PURPOSE_DISPLAY } from "@/entities/compatibility/describePurpose";
import { FitCableRow } from "@/entities/compatibility/FitCableRow";
import { FitFootnote } from "@/entities/compatibility/FitFootnote";
import { spacing } from "@/theme/tokens";
import { RouteCard } from "./RouteCard";
import { SuggestionCard } from "./SuggestionCard";

const ALSO_FITS_KEY = "also-fits";

/** The title of a purpose, followed by its routes or suggestions. Its cables are the list's rows. */
function PurposeHeader({ result }: { result: PurposeResult }): ReactElement {
  const { purpose, groups, routes, suggestions } = result;
  const { title, icon } = PURPOSE_DISPLAY[purpose];
  const { summary, tone } = describePurpose(result);
  const isAboveRows = groups.length > 0 && routes.length + suggestions.length > 0;

  return (
    <View>
      <SectionHeader
        title={title}
        leading={<Icon name={icon} size={22} tone="accent" />}
        trailing={<Badge text={summary} tone={tone} />}
      />
      <View style={[styles.cards, isAboveRows && styles.aboveRows]}>
        {routes.map((route) => (
          <RouteCard key={`${route.adapter.id}/${route.cable.id}`} route={route} />
        ))}
        {suggestions.length > 0 && <SuggestionCard pairs={suggestions} />}
      </View>
    </View>
  );
}

function AlsoFitsHeader(): ReactElement {
  return (
    <View>
      <SectionHeader title="Also fits" />
      <AppText variant="caption" tone="muted" style={styles.explanation}>
        The plugs fit, but these are unlikely to do anything here.
      </AppText>
    </View>
  );
}

function UnknownPairView(): ReactElement {
  return (
    <EmptyView
      illustration="unlink-outline"
      title="No known cable"
      message="They may need a hub, or connect wirelessly. If you have a cable for them, add it."
    >
      <Button label="Add a cable" icon="add" onPress={openCableForm} />
    </EmptyView>
  );
}

/** What connects two devices, by purpose. */
export function ConnectionResults({
  check,
  header,
}: {
  check: ConnectionCheck;
  header: ReactElement;
}): ReactElement {
  const { registry } = useLookups();
  const bottomPadding = useBottomPadding();
  const { purposes, alsoFits } = check;

  const purposeSections = purposes.map((result) => ({
    key: result.purpose,
    header: <PurposeHeader result={result} />,
    rows: listFitRows(result.groups),
  }));
  const alsoFitsSections =
    alsoFits.length > 0
      ? [{ key: ALSO_FITS_KEY, header: <AlsoFitsHeader />, rows: listFitRows(alsoFits) }]
      : [];
  const sections = [...purposeSections, ...alsoFitsSections];

  return (
    <SectionedList
      sections={sections}
      header={
        <>
          {header}
          {purposes.length === 0 && <UnknownPairView />}
        </>
      }
      footer={sections.length > 0 ? <FitFootnote /> : undefined}
      getRowKey={(row) => row.cable.id}
      renderRow={(row, sectionKey) => (
        <FitCableRow
          row={row}
          caption={
            sectionKey === ALSO_FITS_KEY ? undefined : formatConnectorPair(row.pair, registry)
          }
          warning={getPairWarning(row.pair, registry)}
        />
      )}
      bottomPadding={bottomPadding}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  aboveRows: { paddingBottom: spacing.md },
  explanation: { marginTop: -spacing.sm, paddingBottom: spacing.md - 2 },
});
