import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/controls/Icon";
import { cornerRadius, getTint, palette, type Tone } from "@/theme/tokens";

const DEFAULT_TILE_SIZE = 48;

/** The raised square behind the artwork of a row. */
export function Tile({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.tile}>{children}</View>;
}

interface IconTileProps {
  icon: IconName;
  size?: number;
  /** Colours the icon and tints the tile. */
  tone?: Tone;
}

export function IconTile({ icon, size = DEFAULT_TILE_SIZE, tone }: IconTileProps): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size },
        tone && { backgroundColor: getTint(tone) },
      ]}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: DEFAULT_TILE_SIZE,
    height: DEFAULT_TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: cornerRadius.tile,
    backgroundColor: palette.surfaceRaised,
  },
});
