import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Touchable } from "@/components/controls/Touchable";
import { Grid } from "@/components/list/Grid";
import { useLookups } from "@/data/lookups";
import type { PortMatch } from "@/domain/compatibility/compatibility";
import { countWorkingCables } from "@/domain/compatibility/fitRows";
import type { ConnectorKey } from "@/domain/connector/connector";
import { formatCount } from "@/domain/format";
import { ConnectorGlyph } from "@/entities/connector/ConnectorGlyph";
import { cornerRadius, palette, spacing, type Tone } from "@/theme/tokens";

function describePortStatus({ status, groups }: PortMatch): { text: string; tone: Tone } {
  if (status === "none") return { text: "No cable", tone: "warning" };
  if (status === "faulty") return { text: "Only faulty", tone: "danger" };
  return { text: formatCount(countWorkingCables(groups), "cable"), tone: "success" };
}

interface PortTilesProps {
  matches: readonly PortMatch[];
  onSelect: (connectorKey: ConnectorKey) => void;
}

/** One tile per port type, with its number of working cables. */
export function PortTiles({ matches, onSelect }: PortTilesProps): ReactElement {
  const { registry } = useLookups();
  return (
    <Grid maxColumnCount={Math.min(matches.length, 4)} minCellWidth={88}>
      {matches.map((match) => {
        const { key, label } = registry.getConnector(match.port.connector);
        const { text, tone } = describePortStatus(match);
        return (
          <Touchable
            key={key}
            label={`${label}, ${text}`}
            onPress={() => onSelect(key)}
            style={[styles.tile, match.status !== "working" && styles.flaggedTile]}
          >
            <ConnectorGlyph connectorKey={key} size={34} />
            <AppText variant="small" align="center">
              {label}
            </AppText>
            <AppText variant="small" tone={tone} align="center">
              {text}
            </AppText>
          </Touchable>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm + 2,
    paddingBottom: spacing.md,
    borderRadius: cornerRadius.tile,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  flaggedTile: { borderStyle: "dashed", borderColor: palette.warningBorder },
});
