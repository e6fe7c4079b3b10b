import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "@/components/controls/AppText";
import { Icon, type IconName } from "@/components/controls/Icon";
import { palette, sizes, spacing, type Tone } from "@/theme/tokens";

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
}

interface SwipeRowProps {
  /** Identifies the record shown. A recycled row resets when it changes. */
  recordId: string;
  action: SwipeAction;
  isEnabled: boolean;
  onTrigger: () => void;
  children: ReactNode;
}

/** Reveals `action` under a left swipe and triggers it on release. */
export function SwipeRow({
  recordId,
  action,
  isEnabled,
  onTrigger,
  children,
}: SwipeRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const previousRecordId = useRef(recordId);

  useLayoutEffect(() => {
    if (previousRecordId.current !== recordId) swipeableRef.current?.reset();
    previousRecordId.current = recordId;
  }, [recordId]);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      onSwipeableWillOpen={onTrigger}
      onSwipeableOpen={() => swipeableRef.current?.close()}
      renderRightActions={() => (
        // The row offers the same action to screen readers as an accessibility action.
        <View aria-hidden style={[styles.action, { backgroundColor: palette[action.tone] }]}>
          <Icon name={action.icon} tone="onAccent" />
          <AppText variant="label" tone="onAccent">
            {action.label}
          </AppText>
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: palette.surface },
  action: {
    width: sizes.swipeAction,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
});
