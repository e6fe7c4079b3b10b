import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { AppText } from "@/components/controls/AppText";
import { Icon, type IconName } from "@/components/controls/Icon";
import { animation, palette, sizes, spacing, type Tone } from "@/theme/tokens";

const ACTIVATION_DISTANCE = 10;
const ACTION_WIDTH = sizes.swipeAction;
const RETURN_CONFIG = { duration: animation.slideMs };

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
}

interface SwipeRowProps {
  action: SwipeAction;
  isEnabled: boolean;
  onTrigger: () => void;
  children: ReactNode;
}

/**
 * Reveals `action` under a left swipe, triggers it on release, and slides back. It never stays
 * open, so it needs neither the state nor the six animated views of `ReanimatedSwipeable`.
 */
export function SwipeRow({ action, isEnabled, onTrigger, children }: SwipeRowProps): ReactElement {
  const offset = useSharedValue(0);
  const [hasMoved, setHasMoved] = useState(false);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onStart(() => {
      "worklet";
      scheduleOnRN(setHasMoved, true);
    })
    .onUpdate(({ translationX }) => {
      "worklet";
      offset.set(Math.min(0, Math.max(translationX, -ACTION_WIDTH)));
    })
    .onEnd((_event, isCompleted) => {
      "worklet";
      if (isCompleted && offset.get() < -ACTION_WIDTH / 2) scheduleOnRN(onTrigger);
      offset.set(withTiming(0, RETURN_CONFIG));
    });

  return (
    <>
      {/* The row offers the same action to screen readers as an accessibility action. */}
      {hasMoved && (
        <View aria-hidden style={[styles.action, { backgroundColor: palette[action.tone] }]}>
          <Icon name={action.icon} tone="onAccent" />
          <AppText variant="label" tone="onAccent">
            {action.label}
          </AppText>
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.row, offsetStyle]}>{children}</Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: palette.surface },
  action: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
});
