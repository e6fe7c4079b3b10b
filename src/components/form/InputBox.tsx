import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useState } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { useControlSurface, useSheetControls } from "@/components/overlay/sheetContext";
import { cornerRadius, palette, sizes, spacing } from "@/theme/tokens";
import { MAX_FONT_SCALE, textVariants } from "@/theme/typography";

// Android paints this colour behind the text as it is. iOS dims it, and also uses it for the cursor.
const SELECTION_COLOUR = Platform.OS === "android" ? palette.textSelection : palette.accent;

// `maxLength` is omitted because it silently truncates a paste.
export interface InputBoxProps
  extends Omit<TextInputProps, "style" | "maxLength" | "onFocus" | "onBlur"> {
  /** The accessible name. */
  label: string;
  isInvalid?: boolean;
  /** Lightens the box for a dialog, whose background it would otherwise share. */
  isRaised?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A bordered text input, which works on a screen and inside a sheet. */
export function InputBox({
  label,
  isInvalid = false,
  isRaised = false,
  leading,
  trailing,
  ...props
}: InputBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const surface = useControlSurface();
  const Input = useSheetControls() ? BottomSheetTextInput : TextInput;
  return (
    <View
      style={[
        styles.box,
        surface,
        isRaised && styles.raised,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {leading}
      <Input
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={palette.muted}
        selectionColor={SELECTION_COLOUR}
        cursorColor={palette.accent}
        selectionHandleColor={palette.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: cornerRadius.input,
    borderWidth: 1,
  },
  raised: { backgroundColor: palette.surfaceRaised },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
  input: {
    ...textVariants.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: palette.primary,
  },
  multiline: {
    minHeight: 2 * sizes.input,
    maxHeight: 4 * sizes.input,
    paddingTop: spacing.md,
    textAlignVertical: "top",
  },
});
