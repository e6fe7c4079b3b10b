import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface TextButtonProps {
  text: string;
  /** The accessible name, when `text` is ambiguous without its surroundings. */
  label?: string;
  onPress: () => void;
}

export function TextButton({ text, label = text, onPress }: TextButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <AppText variant="action" tone="accent" align="center">
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: sizes.touchTarget, paddingVertical: spacing.md },
});
