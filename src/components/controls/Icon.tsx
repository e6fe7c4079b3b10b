import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { palette, type Tone } from "@/theme/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative icon. The control or text beside it carries the accessible label. */
export function Icon({ name, size = 20, tone = "primary" }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={palette[tone]} aria-hidden />;
}
