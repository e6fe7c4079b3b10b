import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { AppText } from "@/components/controls/AppText";
import { Icon } from "@/components/controls/Icon";
import { Touchable } from "@/components/controls/Touchable";
import { Card } from "@/components/list/Card";
import { useLookups } from "@/data/lookups";
import type { ConnectorKey } from "@/domain/connector/connector";
import { ConnectorGlyph } from "@/entities/connector/ConnectorGlyph";
import { cornerRadius, palette, sizes, spacing } from "@/theme/tokens";
import { CableLine } from "./CableLine";

export type CableEnd = "endA" | "endB";
export const CABLE_END_LETTERS: Record<CableEnd, string> = { endA: "A", endB: "B" };

// The diagram is drawn 324 wide and scales to the width of its card.
const DESIGN_WIDTH = 324;
const TILE_SIZE = 84;
const LINE_HEIGHT = 94;
const LINE_PATH = "M84 46h46c48 0 62 42 32 42s-16-42 32-42h46";

interface CableDiagramProps {
  /** An empty key is an end that has not been chosen. */
  endA: ConnectorKey;
  endB: ConnectorKey;
  colour: string;
  /** Shown under the loop of the cable. */
  caption: ReactNode;
  /** Makes the tiles the pickers of the form. */
  onPressEnd?: (end: CableEnd) => void;
  invalidEnds?: readonly CableEnd[];
  /** A row across the bottom of the card. */
  footer?: ReactNode;
}

/** The large drawing of a cable: two connector faces joined by a line in its colour. */
export function CableDiagram({
  colour,
  caption,
  onPressEnd,
  invalidEnds = [],
  footer,
  ...ends
}: CableDiagramProps): ReactElement {
  const { registry } = useLookups();

  function renderEnd(end: CableEnd): ReactElement {
    const isEmpty = ends[end] === "";
    const letter = CABLE_END_LETTERS[end];
    const text = isEmpty ? `Choose end ${letter}` : registry.getConnector(ends[end]).label;
    const label = isEmpty ? text : `End ${letter}, ${text}`;
    const content = (
      <>
        <View
          style={[
            styles.tile,
            isEmpty && styles.emptyTile,
            invalidEnds.includes(end) && styles.invalidTile,
          ]}
        >
          {isEmpty ? (
            <Icon name="add" size={28} tone="accent" />
          ) : (
            <ConnectorGlyph connectorKey={ends[end]} size={56} />
          )}
        </View>
        <AppText
          variant="label"
          tone={isEmpty ? "accent" : "primary"}
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.endLabel}
        >
          {text}
        </AppText>
      </>
    );
    return onPressEnd ? (
      <Touchable label={label} onPress={() => onPressEnd(end)} style={styles.end}>
        {content}
      </Touchable>
    ) : (
      <View accessible aria-label={label} style={styles.end}>
        {content}
      </View>
    );
  }

  const hasLine = colour !== "" || (ends.endA !== "" && ends.endB !== "");
  return (
    <Card style={styles.card}>
      <View style={styles.diagram}>
        <View style={styles.line}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${DESIGN_WIDTH} ${LINE_HEIGHT}`}
            aria-hidden
          >
            <CableLine path={LINE_PATH} width={hasLine ? 6 : 3} colour={hasLine ? colour : null} />
          </Svg>
        </View>
        {renderEnd("endA")}
        <View style={styles.middle}>
          <View style={styles.loopSpacer} />
          <View style={styles.caption}>{caption}</View>
        </View>
        {renderEnd("endB")}
      </View>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  diagram: { flexDirection: "row", marginHorizontal: spacing.lg, marginTop: spacing.lg },
  line: {
    position: "absolute",
    width: "100%",
    aspectRatio: DESIGN_WIDTH / LINE_HEIGHT,
    pointerEvents: "none",
  },
  end: { width: `${(100 * TILE_SIZE) / DESIGN_WIDTH}%` },
  tile: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: cornerRadius.card + 2,
    borderWidth: 1,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surfaceRaised,
  },
  emptyTile: {
    borderStyle: "dashed",
    borderColor: palette.accent,
    backgroundColor: palette.surface,
  },
  invalidTile: { borderColor: palette.danger },
  endLabel: { marginHorizontal: -spacing.md, paddingVertical: spacing.md + 1 },
  middle: { flex: 1 },
  loopSpacer: { aspectRatio: (DESIGN_WIDTH - 2 * TILE_SIZE) / TILE_SIZE },
  caption: {
    minHeight: sizes.touchTarget,
    alignItems: "center",
    paddingTop: 1,
    paddingHorizontal: spacing.md,
  },
});
