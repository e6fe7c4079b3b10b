import type { ReactElement } from "react";
import { Path } from "react-native-svg";
import { getCableLineStyle } from "@/theme/cableColours";
import { palette } from "@/theme/tokens";

interface CableLineProps {
  path: string;
  width: number;
  /** A cable's `colour`, or null for a cable that the user does not own, which is dashed. */
  colour: string | null;
}

/** The line of a drawn cable.  */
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
  const { fill, addedWidth, rim, rimWidth } = getCableLineStyle(colour);
  return (
    <>
      <Path {...lineProps} stroke={rim} strokeWidth={width + addedWidth + 2 * rimWidth} />
      <Path {...lineProps} stroke={fill} strokeWidth={width + addedWidth} />
    </>
  );
}
