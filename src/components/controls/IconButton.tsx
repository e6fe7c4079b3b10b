import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { cornerRadius, palette, sizes, type Tone } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  tone?: Tone;
  /** "round" is the bordered header button. */
  variant?: "round" | "plain";
}

export function IconButton({
  icon,
  tone,
  variant = "round",
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable style={[styles.button, variant === "round" && styles.round, style]} {...props}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  round: {
    borderRadius: cornerRadius.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
});
