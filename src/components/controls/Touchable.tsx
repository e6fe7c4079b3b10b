import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { animation } from "@/theme/tokens";
import { useDoubleTapGuard } from "./DoubleTapGuard";

const SpringPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps
  extends Omit<PressableProps, "style" | "onPress" | "onPressIn" | "onPressOut"> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** Accepts a double tap as two presses. Only for a control that stays where it is. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control but list rows. It dims and shrinks while pressed. */
export function Touchable({
  label,
  role = "button",
  onPress,
  isRepeatable = false,
  style,
  ...props
}: TouchableProps): ReactElement {
  const blockSecondTap = useDoubleTapGuard();
  const isPressed = useSharedValue(false);
  const pressedScale = useReducedMotion() ? 1 : animation.pressedScale;
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: isPressed.get() ? animation.pressedOpacity : 1,
    transform: [{ scale: withSpring(isPressed.get() ? pressedScale : 1, animation.pressSpring) }],
  }));

  return (
    <SpringPressable
      role={role}
      aria-label={label}
      onPress={(event) => {
        if (!isRepeatable) blockSecondTap(event);
        onPress();
      }}
      onPressIn={() => isPressed.set(true)}
      onPressOut={() => isPressed.set(false)}
      style={[style, feedbackStyle]}
      {...props}
    />
  );
}
