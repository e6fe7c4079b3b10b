import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { TextButton } from "@/components/controls/TextButton";
import { Card } from "@/components/list/Card";
import { ListRow } from "@/components/list/ListRow";
import { Tile } from "@/components/list/Tile";
import { useLookups } from "@/data/lookups";
import type { ConnectorKey } from "@/domain/connector/connector";
import { ConnectorGlyph } from "@/entities/connector/ConnectorGlyph";
import { palette, spacing } from "@/theme/tokens";

const FOLDED_ROW_COUNT = 5;

export interface ConnectorListItem {
  connector: ConnectorKey;
  subtitle: string;
  onPress: () => void;
}

interface ConnectorListCardProps {
  title: string;
  explanation?: string;
  items: readonly ConnectorListItem[];
}

/** Absent while `items` is empty. */
export function ConnectorListCard({
  title,
  explanation,
  items,
}: ConnectorListCardProps): ReactElement | null {
  const { registry } = useLookups();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {explanation !== undefined && (
          <AppText variant="caption" tone="muted">
            {explanation}
          </AppText>
        )}
      </View>
      {(isExpanded ? items : items.slice(0, FOLDED_ROW_COUNT)).map(
        ({ connector, subtitle, onPress }, index) => {
          const { label } = registry.getConnector(connector);
          return (
            <View key={connector} style={index > 0 && styles.divider}>
              <ListRow
                title={label}
                subtitle={subtitle}
                label={`${label}, ${subtitle}`}
                leading={
                  <Tile>
                    <ConnectorGlyph connectorKey={connector} size={32} />
                  </Tile>
                }
                onPress={onPress}
              />
            </View>
          );
        },
      )}
      {!isExpanded && items.length > FOLDED_ROW_COUNT && (
        <View style={styles.divider}>
          <TextButton
            text="See all"
            label={`See all under ${title}`}
            onPress={() => setIsExpanded(true)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  heading: { padding: spacing.lg, paddingBottom: spacing.xs },
  divider: { borderTopWidth: 1, borderColor: palette.border },
});
