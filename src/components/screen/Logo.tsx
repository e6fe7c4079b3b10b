import { type ReactElement, useId } from "react";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { actionGradient, palette } from "@/theme/tokens";

/** The Coilbox mark, as in assets/logo.svg. */
export function Logo({ size }: { size: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Defs>
        <LinearGradient
          id={gradientId}
          x1={15}
          y1={15}
          x2={85}
          y2={85}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={actionGradient[0]} />
          <Stop offset={1} stopColor={actionGradient[1]} />
        </LinearGradient>
      </Defs>
      <Path
        d="M49 55a6.5 6.5 0 0 1 0-13a13 13 0 0 1 13 13a19.5 19.5 0 0 1-39 0a26 26 0 0 1 26-26h4"
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Rect x={52} y={21.5} width={17} height={15} rx={4} fill={palette.primary} />
      <Rect x={70.5} y={24.5} width={8} height={9} rx={2.5} fill={palette.muted} />
    </Svg>
  );
}
