import { memo, type ReactElement } from "react";
import Svg, { Rect } from "react-native-svg";
import { GlyphPaths } from "@/connectors/ConnectorGlyph";
import type { ConnectorKey } from "@/domain/connector";
import { cornerRadius, palette } from "@/theme/tokens";
import { CableLine } from "./CableLine";

const WIDTH = 68;
const HEIGHT = 56;
const GLYPH_SIZE = 24;
const LINE_PATH = "M33 14h17a7 7 0 0 1 0 14H18a7 7 0 0 0 0 14h17";

interface CableThumbnailProps {
  endA: ConnectorKey;
  endB: ConnectorKey;
  /** Null draws a cable that the user does not own. */
  colour: string | null;
}

export const CableThumbnail = memo(function CableThumbnail({
  endA,
  endB,
  colour,
}: CableThumbnailProps): ReactElement {
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Rect width={WIDTH} height={HEIGHT} rx={cornerRadius.tile} fill={palette.surfaceRaised} />
      <CableLine path={LINE_PATH} width={2.5} colour={colour} />
      <GlyphPaths connectorKey={endA} size={GLYPH_SIZE} x={6} y={2} />
      <GlyphPaths connectorKey={endB} size={GLYPH_SIZE} x={38} y={30} />
    </Svg>
  );
});
