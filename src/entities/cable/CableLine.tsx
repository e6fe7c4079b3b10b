import type { ReactElement } from "react";
import { Path } from "react-native-svg";
import { findCableColour } from "@/theme/cableColours";
import { palette } from "@/theme/tokens";

const OUTLINE_WIDTH = 0.8;

interface CableLineProps {
  path: string;
  width: number;
  /** A cable's `colour`, or null for a cable that the user does not own, which is dashed. */
  colour: string | null;
}

/** The line of a drawn cable. Its outline keeps a black cable visible on the dark page. */
export function CableLine({ path, width, colour }: CableLineProps): ReactElement {
  const lineProps = { d: path, fill: "none", strokeLinecap: "round" } as const;
  if (colour === null) {
    return (
      <Path
        {...lineProps}
        stroke={palette.outline}
        strokeWidth={width}
        strokeDasharray={[width / 2, width * 2]}
      />
    );
  }
  return (
    <>
      <Path {...lineProps} stroke={palette.outline} strokeWidth={width + 2 * OUTLINE_WIDTH} />
      <Path
        {...lineProps}
        stroke={findCableColour(colour) ?? palette.outline}
        strokeWidth={width}
      />
    </>
  );
}
