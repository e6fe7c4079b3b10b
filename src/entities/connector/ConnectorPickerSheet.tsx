import { partition } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Button } from "@/components/controls/Button";
import { ChoiceTile } from "@/components/controls/ChoiceTile";
import { TextButton } from "@/components/controls/TextButton";
import { SearchField } from "@/components/form/SearchField";
import { Sheet } from "@/components/overlay/Sheet";
import type { SheetHeaderProps } from "@/components/overlay/SheetHeader";
import { SheetList } from "@/components/overlay/SheetList";
import { EmptyView } from "@/components/screen/EmptyView";
import { Note } from "@/components/screen/Note";
import { useCatalogue } from "@/data/catalogueQuery";
import { useLookups } from "@/data/lookups";
import type { ConnectorDefinition, ConnectorKey } from "@/domain/connector/connector";
import { findRecentConnectors } from "@/domain/connector/connectorUsage";
import { rankConnectors } from "@/domain/search/connectorRanking";
import { spacing } from "@/theme/tokens";
import { LARGE_FONT_SCALE } from "@/theme/typography";
import { ConnectorForm } from "./ConnectorForm";
import { ConnectorGlyph } from "./ConnectorGlyph";
import {
  buildPickerRows,
  getPickerSection,
  listPickerGroups,
  listPickerSections,
  type PickerRow,
} from "./pickerRows";
import { SectionChips } from "./SectionChips";

interface ConnectorPickerProps extends Pick<SheetHeaderProps, "title" | "detail"> {
  /** A sentence above the connectors. */
  hint?: string;
  /** "port" omits the connectors that no device has as a port. */
  target: "cable-end" | "port";
  selectedKey?: ConnectorKey;
  onSelect: (key: ConnectorKey) => void;
}

function ConnectorPicker({
  hint,
  target,
  selectedKey,
  onSelect,
  ...headerProps
}: ConnectorPickerProps): ReactElement {
  const { cables } = useCatalogue();
  const { registry } = useLookups();
  const columnCount = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? 2 : 3;
  const [query, setQuery] = useState("");
  const [isCreating, setIsCreating] = useState(false);
  const [firstSection, setFirstSection] = useState(
    selectedKey ? getPickerSection(registry.getConnector(selectedKey)) : null,
  );

  const isOffered = (connector: ConnectorDefinition): boolean =>
    target === "cable-end" || connector.isPortType;
  // The current choice leads its section, so that it is in view on any phone.
  const connectors = partition(
    registry.definitions.filter(isOffered),
    ({ key }) => key === selectedKey,
  ).flat();
  const hasQuery = query.trim() !== "";
  const groups = hasQuery
    ? [{ heading: "Best matches", connectors: rankConnectors(registry, query).filter(isOffered) }]
    : listPickerGroups(connectors, findRecentConnectors(cables), firstSection);

  if (isCreating) {
    return (
      <ConnectorForm
        initialLabel={query.trim()}
        alternatives={{ connectors, onSelect }}
        onSaved={({ key }) => onSelect(key)}
        onCancel={() => setIsCreating(false)}
      />
    );
  }

  function renderRow({ heading, connectors }: PickerRow): ReactElement {
    return (
      <View testID="list-row">
        {heading !== undefined && (
          <AppText variant="label" tone="secondary" role="heading" style={styles.heading}>
            {heading}
          </AppText>
        )}
        <View style={styles.tiles}>
          {connectors.map(({ key, label }) => (
            <View key={key} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <ChoiceTile
                label={label}
                isSelected={key === selectedKey}
                onPress={() => onSelect(key)}
                renderArtwork={(tone) => (
                  <ConnectorGlyph connectorKey={key} size={42} tone={tone} />
                )}
              />
            </View>
          ))}
        </View>
      </View>
    );
  }

  return (
    <SheetList
      {...headerProps}
      action={<TextButton text="Add your own" onPress={() => setIsCreating(true)} />}
      controls={
        <>
          <SearchField label="Search connectors" value={query} onChangeText={setQuery} />
          {!hasQuery && (
            <SectionChips
              sections={listPickerSections(connectors)}
              selectedSection={firstSection}
              onSelect={setFirstSection}
            />
          )}
        </>
      }
      items={buildPickerRows(groups, columnCount)}
      listHeader={hint && !hasQuery ? <Note text={hint} /> : undefined}
      scrollResetKey={`${firstSection}/${query}`}
      getKey={(row) => row.key}
      renderItem={renderRow}
      emptyView={
        <EmptyView
          illustration="search-outline"
          title="No connectors match"
          message="Try another name, or add your own."
        >
          <Button label="Add this connector" icon="add" onPress={() => setIsCreating(true)} />
        </EmptyView>
      }
    />
  );
}

/** A new `title` starts a new choice in the same sheet, with an empty search. */
export function ConnectorPickerSheet({
  onClose,
  ...pickerProps
}: ConnectorPickerProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet height="full" onClose={onClose}>
      <ConnectorPicker key={pickerProps.title} {...pickerProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  tiles: { flexDirection: "row", marginHorizontal: -spacing.xs },
  cell: { padding: spacing.xs },
});
