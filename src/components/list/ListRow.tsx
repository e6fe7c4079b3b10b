import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { useDoubleTapGuard } from "@/components/controls/DoubleTapGuard";
import { Icon } from "@/components/controls/Icon";
import { palette, sizes, spacing } from "@/theme/tokens";

export interface ListRowProps
  extends Pick<PressableProps, "accessibilityActions" | "onAccessibilityAction"> {
  title: string;
  /** The accessible name: everything that the row shows, in words. */
  label: string;
  onPress: () => void;
  /** One line between the title and the subtitle. */
  detail?: string;
  subtitle: ReactNode;
  badge?: ReactNode;
  leading: ReactNode;
  trailing?: ReactNode;
  /** A control of its own at the end of the row, in place of the chevron. */
  accessory?: ReactNode;
  /** Makes the row one option of a single choice, with a tick in place of the chevron. */
  isSelected?: boolean;
  /** Names the row's action, in place of the chevron. */
  actionText?: string;
  isIndented?: boolean;
}

function RowIndicator({
  isSelected,
  actionText,
}: Pick<ListRowProps, "isSelected" | "actionText">): ReactElement | null {
  if (actionText !== undefined) {
    return (
      <AppText variant="action" tone="accent">
        {actionText}
      </AppText>
    );
  }
  if (isSelected === undefined) return <Icon name="chevron-forward" size={18} tone="muted" />;
  return isSelected ? <Icon name="checkmark" size={22} tone="accent" /> : null;
}

export function ListRow({
  title,
  label,
  onPress,
  detail = "",
  subtitle,
  badge,
  leading,
  trailing,
  accessory,
  isSelected,
  actionText,
  isIndented = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const blockSecondTap = useDoubleTapGuard();

  return (
    <View>
      <Pressable
        role={isSelected === undefined ? "button" : "radio"}
        aria-label={label}
        aria-checked={isSelected}
        onPress={(event) => {
          blockSecondTap(event);
          onPress();
        }}
        style={({ pressed }) => [
          styles.content,
          isIndented && styles.indented,
          accessory !== undefined && styles.besideAccessory,
          pressed && styles.pressed,
        ]}
        {...accessibilityProps}
      >
        {leading}
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText variant="rowTitle" tone={isSelected ? "accent" : "primary"}>
              {title}
            </AppText>
            {badge}{" "}
          </View>
          {detail !== "" && (
            <AppText variant="caption" tone="secondary" numberOfLines={1}>
              {detail}
            </AppText>
          )}
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        </View>
        {trailing}
        {accessory === undefined && (
          <RowIndicator isSelected={isSelected} actionText={actionText} />
        )}
      </Pressable>
      {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.row,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  indented: { paddingLeft: spacing.xl + spacing.xs },
  besideAccessory: { paddingRight: sizes.touchTarget + spacing.xs },
  pressed: { backgroundColor: palette.border },
  text: { flex: 1 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  accessory: { position: "absolute", top: 0, bottom: 0, right: 2, justifyContent: "center" },
});
