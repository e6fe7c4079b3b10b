import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { animation } from "@/theme/tokens";
import { useDoubleTapGuard } from "./DoubleTapGuard";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** Accepts a double tap as two presses. Only for a control that stays where it is. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control but list rows. It dims and shrinks while pressed, without an animated
 * style: a form has about 50 controls, and each would set up its own worklet.
 */
export function Touchable({
  label,
  role = "button",
  onPress,
  isRepeatable = false,
  style,
  ...props
}: TouchableProps): ReactElement {
  const blockSecondTap = useDoubleTapGuard();
  const isMotionReduced = useReducedMotion();

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={(event) => {
        if (!isRepeatable) blockSecondTap(event);
        onPress();
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.shrunk,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: animation.pressedOpacity },
  shrunk: { transform: [{ scale: animation.pressedScale }] },
});
