import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { animation } from "@/theme/tokens";

const SpringPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps
  extends Omit<PressableProps, "style" | "onPress" | "onPressIn" | "onPressOut"> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control but list rows. It dims and shrinks while pressed. */
export function Touchable({
  label,
  role = "button",
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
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
      onPress={() => onPress()}
      onPressIn={() => isPressed.set(true)}
      onPressOut={() => isPressed.set(false)}
      style={[style, feedbackStyle]}
      {...props}
    />
  );
}
