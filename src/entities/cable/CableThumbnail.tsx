import type { ReactElement } from "react";
import Svg, { Rect } from "react-native-svg";
import type { ConnectorKey } from "@/domain/connector/connector";
import { GlyphPaths } from "@/entities/connector/ConnectorGlyph";
import { cornerRadius, palette } from "@/theme/tokens";
import { CableLine } from "./CableLine";

const WIDTH = 68;
const HEIGHT = 56;
const GLYPH_SIZE = 24;
const ILLUSTRATION_SCALE = 1.6;
const LINE_PATH = "M33 14h17a7 7 0 0 1 0 14H18a7 7 0 0 0 0 14h17";

interface CableThumbnailProps {
  endA: ConnectorKey;
  endB: ConnectorKey;
  /** Null draws a cable that the user does not own. */
  colour: string | null;
}

function CableDrawing({ endA, endB, colour }: CableThumbnailProps): ReactElement {
  return (
    <>
      <CableLine path={LINE_PATH} width={2.5} colour={colour} />
      <GlyphPaths connectorKey={endA} size={GLYPH_SIZE} x={6} y={2} />
      <GlyphPaths connectorKey={endB} size={GLYPH_SIZE} x={38} y={30} />
    </>
  );
}

/** The artwork of the empty states that are about cables. */
export function CableIllustration(): ReactElement {
  return (
    <Svg
      width={WIDTH * ILLUSTRATION_SCALE}
      height={HEIGHT * ILLUSTRATION_SCALE}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      aria-hidden
    >
      <CableDrawing endA="usb-c" endB="hdmi" colour="Orange" />
    </Svg>
  );
}

export function CableThumbnail(props: CableThumbnailProps): ReactElement {
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Rect width={WIDTH} height={HEIGHT} rx={cornerRadius.tile} fill={palette.surfaceRaised} />
      <CableDrawing {...props} />
    </Svg>
  );
}
