import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useToastClearance } from "@/components/overlay/ToastProvider";
import { useTabBarHeight } from "@/components/screen/tabBar";
import { cornerRadius, shadows, sizes, spacing } from "@/theme/tokens";
import { ActionGradient } from "./ActionGradient";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** The bottom padding that lets a list scroll its last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + 2 * spacing.lg;

/** The main action of a tab. */
export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  useToastClearance(useTabBarHeight() + spacing.lg + sizes.floatingButton);

  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <ActionGradient borderRadius={cornerRadius.pill} />
      <View>
        <Icon name="add" size={28} tone="onAccent" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: sizes.gutter,
    bottom: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: cornerRadius.pill,
    boxShadow: shadows.floating,
  },
});
