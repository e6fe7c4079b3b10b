import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Button } from "@/components/controls/Button";
import { ListRow } from "@/components/list/ListRow";
import { SectionedList } from "@/components/list/SectionedList";
import { EmptyView } from "@/components/screen/EmptyView";
import { useBottomPadding } from "@/components/screen/Screen";
import { ScrollContent } from "@/components/screen/ScrollContent";
import { useLookups } from "@/data/lookups";
import { type DeviceLink, suggestLinks } from "@/domain/compatibility/deviceLinks";
import { CONNECTOR_FAMILY_LABELS } from "@/domain/connector/connector";
import { formatConnectorPair } from "@/domain/connector/connectorRegistry";
import type { Device } from "@/domain/device/device";
import { CableThumbnail } from "@/entities/cable/CableThumbnail";
import { openCableForm } from "@/entities/cable/cableNavigation";
import { spacing } from "@/theme/tokens";

const TITLE = "No cable connects these";

interface LinkSuggestionsProps {
  firstDevice: Device;
  secondDevice: Device;
  header: ReactElement;
  onPickSecond: () => void;
}

/** What would link two devices that none of the user's cables links. */
export function LinkSuggestions({
  firstDevice,
  secondDevice,
  header,
  onPickSecond,
}: LinkSuggestionsProps): ReactElement {
  const { registry } = useLookups();
  const bottomPadding = useBottomPadding();
  const suggestions = suggestLinks(firstDevice, secondDevice, registry);

  if (suggestions.length === 0) {
    return (
      <ScrollContent bottomPadding={bottomPadding}>
        {header}
        <EmptyView
          illustration="unlink-outline"
          title={TITLE}
          message="No common cable fits both. They may need an adapter or a hub."
        >
          <Button variant="secondary" label="Try another device" onPress={onPickSecond} />
        </EmptyView>
      </ScrollContent>
    );
  }

  function renderSuggestion({ pair, family }: DeviceLink): ReactElement {
    const [endA, endB] = pair;
    const name = formatConnectorPair(pair, registry);
    return (
      <ListRow
        title={name}
        subtitle={CONNECTOR_FAMILY_LABELS[family]}
        label={`Add ${name}`}
        leading={<CableThumbnail endA={endA} endB={endB} colour={null} />}
        actionText="Add"
        onPress={() => openCableForm({ endA, endB })}
      />
    );
  }

  const introduction = (
    <View style={styles.introduction}>
      <AppText variant="heading" role="heading" align="center">
        {TITLE}
      </AppText>
      <AppText tone="muted" align="center">
        {suggestions.length === 1 ? "This one would fit both." : "One of these would fit both."}
      </AppText>
    </View>
  );
  return (
    <SectionedList
      sections={[{ key: "suggestions", header: introduction, rows: suggestions }]}
      header={header}
      getRowKey={({ pair }) => pair.join("/")}
      renderRow={renderSuggestion}
      bottomPadding={bottomPadding}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingTop: spacing.xxl, paddingBottom: spacing.xl },
});
