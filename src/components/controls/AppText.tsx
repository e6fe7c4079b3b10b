import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";
import { palette, type Tone } from "@/theme/tokens";
import {
  fontScaleLimits,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
} from "@/theme/typography";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: TextStyle["textAlign"];
}

/** The only text component. It owns the type scale and the text colours. */
export function AppText({
  variant = "body",
  tone = "primary",
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={fontScaleLimits[variant] ?? MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: palette[tone], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
