import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "@/theme/tokens";
import { MAX_FONT_SCALE } from "@/theme/typography";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface TextButtonProps {
  text: string;
  /** The accessible name, when `text` is ambiguous without its surroundings. */
  label?: string;
  onPress: () => void;
  /** Limits the growth of the text, for a header. */
  maxFontScale?: number;
}

export function TextButton({
  text,
  label = text,
  onPress,
  maxFontScale = MAX_FONT_SCALE,
}: TextButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <AppText variant="action" tone="accent" align="center" maxFontSizeMultiplier={maxFontScale}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: sizes.touchTarget, paddingVertical: spacing.md },
});
