import type { ReactElement } from "react";
import Svg, { G, Path } from "react-native-svg";
import type { ConnectorKey } from "@/domain/connector/connector";
import { palette, type Tone } from "@/theme/tokens";
import glyphs from "./glyphs.json";

const GLYPH_VIEWBOX_SIZE = 32;
const GLYPH_STROKE_WIDTH = 1.6;

const builtInGlyphs: Record<ConnectorKey, typeof glyphs.custom | undefined> = glyphs.builtIn;

interface ConnectorGlyphProps {
  connectorKey: ConnectorKey;
  size: number;
  tone?: Tone;
}

/** The face of a connector, for use inside another `Svg` at (`x`, `y`). */
export function GlyphPaths({
  connectorKey,
  size,
  tone = "primary",
  x = 0,
  y = 0,
}: ConnectorGlyphProps & { x?: number; y?: number }): ReactElement {
  const { strokePath, fillPath } = builtInGlyphs[connectorKey] ?? glyphs.custom;
  return (
    <G transform={`translate(${x} ${y}) scale(${size / GLYPH_VIEWBOX_SIZE})`}>
      <Path
        d={strokePath}
        fill="none"
        stroke={palette[tone]}
        strokeWidth={GLYPH_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {fillPath !== "" && <Path d={fillPath} fill={palette[tone]} />}
    </G>
  );
}

export function ConnectorGlyph(props: ConnectorGlyphProps): ReactElement {
  return (
    <Svg width={props.size} height={props.size} aria-hidden>
      <GlyphPaths {...props} />
    </Svg>
  );
}
