import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/controls/Chip";
import { RadioGroup } from "@/components/controls/RadioGroup";
import { Touchable } from "@/components/controls/Touchable";
import { Field } from "@/components/form/Field";
import { TextField } from "@/components/form/TextField";
import { MAX_COLOUR_LENGTH } from "@/domain/cable/cable";
import { ColourSwatch } from "@/entities/cable/ColourSwatch";
import { CABLE_COLOURS, findCableColour } from "@/theme/cableColours";
import { cornerRadius, palette, sizes, spacing } from "@/theme/tokens";
import type { CableFieldProps } from "./cableFormControl";

export function ColourField({ control }: CableFieldProps): ReactElement {
  const { field } = useController({ control, name: "colour" });
  const [isFreeText, setIsFreeText] = useState(field.value !== "" && !findCableColour(field.value));
  // The typed colour, which a swatch replaces in the form and "Other" brings back.
  const [typedColour, setTypedColour] = useState("");
  const selectedValue = isFreeText ? undefined : findCableColour(field.value);

  function selectSwatch(name: string): void {
    if (isFreeText) setTypedColour(field.value);
    setIsFreeText(false);
    field.onChange(name);
  }

  function selectFreeText(): void {
    if (!isFreeText) field.onChange(typedColour);
    setIsFreeText(true);
  }

  return (
    <Field label="Colour" hint={selectedValue ? field.value : "Optional"}>
      <RadioGroup label="Colour" style={styles.swatches}>
        {CABLE_COLOURS.map(({ name, value }) => (
          <Touchable
            key={name}
            label={name}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => selectSwatch(value === selectedValue ? "" : name)}
            style={styles.cell}
          >
            <View style={[styles.ring, value === selectedValue && styles.selectedRing]}>
              <ColourSwatch value={value} size={32} />
            </View>
          </Touchable>
        ))}
        <View style={styles.otherCell}>
          <Chip
            role="radio"
            text="Other…"
            label="Other colour"
            isSelected={isFreeText}
            onPress={selectFreeText}
          />
        </View>
      </RadioGroup>
      {isFreeText && (
        <TextField
          control={control}
          name="colour"
          label="Colour name"
          placeholder="Silver, red and black braid…"
          characterLimit={MAX_COLOUR_LENGTH}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.xs },
  cell: {
    width: "14.28%",
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: {
    padding: 3,
    borderRadius: cornerRadius.pill,
    borderWidth: 2,
    borderColor: palette.transparent,
  },
  selectedRing: { borderColor: palette.accent },
  otherCell: { paddingLeft: spacing.sm },
});
