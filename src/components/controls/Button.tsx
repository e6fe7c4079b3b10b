import { Children, type ReactElement, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { cornerRadius, getTint, palette, sizes, spacing, type Tone } from "@/theme/tokens";
import { ActionGradient } from "./ActionGradient";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export type ButtonVariant = "primary" | "secondary" | "destructive";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner in place of the label. */
  isBusy?: boolean;
}

const TONES: Record<ButtonVariant | "disabled", Tone> = {
  primary: "onAccent",
  secondary: "primary",
  destructive: "danger",
  disabled: "muted",
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  disabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const appearance = disabled ? "disabled" : variant;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[appearance]]}
    >
      {appearance === "primary" && <ActionGradient borderRadius={cornerRadius.card} />}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} tone={TONES[appearance]} />}
        <AppText variant="button" tone={TONES[appearance]} align="center">
          {label}
        </AppText>
      </View>
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={palette[TONES[appearance]]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

interface ButtonRowProps {
  /** "content" gives a long label more of the row. */
  sizing?: "equal" | "content";
  children: ReactNode;
}

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ sizing = "equal", children }: ButtonRowProps): ReactElement {
  const minWidth = sizing === "equal" ? "44%" : "27%";
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) => button && <View style={[styles.cell, { minWidth }]}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius.card,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  primary: {},
  secondary: {
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.borderStrong,
  },
  destructive: { backgroundColor: getTint("danger") },
  disabled: { backgroundColor: palette.surfaceRaised },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
