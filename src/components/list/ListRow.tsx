import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { useDoubleTapGuard } from "@/components/controls/DoubleTapGuard";
import { Icon } from "@/components/controls/Icon";
import { cornerRadius, palette, sizes, spacing } from "@/theme/tokens";

export interface ListRowProps
  extends Pick<PressableProps, "accessibilityActions" | "onAccessibilityAction" | "onLongPress"> {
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
  /** Makes the row one option of a multiple choice, with a round box in place of the chevron. */
  isChecked?: boolean;
  /** Names the row's action, in place of the chevron. */
  actionText?: string;
  isIndented?: boolean;
}

function RowIndicator({
  isSelected,
  isChecked,
  actionText,
}: Pick<ListRowProps, "isSelected" | "isChecked" | "actionText">): ReactElement | null {
  if (isChecked !== undefined) {
    return (
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="checkmark" size={16} tone="onAccent" />}
      </View>
    );
  }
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
  isChecked,
  actionText,
  isIndented = false,
  ...pressableProps
}: ListRowProps): ReactElement {
  const blockSecondTap = useDoubleTapGuard();
  const singleChoiceRole = isSelected === undefined ? "button" : "radio";

  return (
    <View>
      <Pressable
        role={isChecked === undefined ? singleChoiceRole : "checkbox"}
        aria-label={label}
        aria-checked={isChecked ?? isSelected}
        onPress={(event) => {
          blockSecondTap(event);
          onPress();
        }}
        style={({ pressed }) => [
          styles.content,
          isIndented && styles.indented,
          accessory !== undefined && styles.besideAccessory,
          isChecked && styles.checked,
          pressed && styles.pressed,
        ]}
        {...pressableProps}
      >
        {leading}
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText variant="rowTitle" tone={isSelected ? "accent" : "primary"}>
              {title}
            </AppText>
            {badge}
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
          <RowIndicator isSelected={isSelected} isChecked={isChecked} actionText={actionText} />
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
  checked: { backgroundColor: palette.checkedSurface },
  box: {
    width: 24,
    height: 24,
    marginRight: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: cornerRadius.pill,
    borderWidth: 1.5,
    borderColor: palette.outline,
  },
  checkedBox: { borderColor: palette.accent, backgroundColor: palette.accent },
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
