import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/controls/Chip";
import { ChipScroller } from "@/components/controls/ChipScroller";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { Field, FieldError } from "@/components/form/Field";
import { InputBox } from "@/components/form/InputBox";
import { useLookups } from "@/data/lookups";
import type { LengthUnit } from "@/domain/length/length";
import {
  createLengthInput,
  INPUT_UNITS,
  PRESET_LENGTHS_CM,
  parseLength,
} from "@/domain/length/lengthInput";
import { spacing } from "@/theme/tokens";
import type { CableFieldProps } from "./cableFormControl";

const UNIT_LABELS: Record<LengthUnit, string> = { cm: "cm", m: "m", in: "in", ft: "ft" };

export function LengthField({ control }: CableFieldProps): ReactElement {
  const { unitSystem: system } = useLookups();
  const { field, fieldState } = useController({ control, name: "length" });
  const parsedLength = parseLength(field.value);

  function renderPreset(lengthCm: number): ReactElement {
    const input = createLengthInput(lengthCm, system);
    return (
      <Chip
        role="radio"
        text={`${input.text} ${input.unit}`}
        isSelected={parsedLength.isValid && parsedLength.lengthCm === lengthCm}
        onPress={() => field.onChange(input)}
      />
    );
  }

  return (
    <Field label="Length">
      <View style={styles.inputRow}>
        <View style={styles.input}>
          <InputBox
            label="Length"
            placeholder="Type, or pick below"
            inputMode="decimal"
            value={field.value.text}
            onChangeText={(text) => field.onChange({ ...field.value, text })}
            isInvalid={fieldState.invalid}
          />
        </View>
        <View style={styles.units}>
          <SegmentedControl
            label="Length unit"
            options={INPUT_UNITS[system]}
            labels={UNIT_LABELS}
            value={field.value.unit}
            onChange={(unit) => field.onChange({ ...field.value, unit })}
          />
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
      <ChipScroller items={PRESET_LENGTHS_CM[system]} getKey={String} renderChip={renderPreset} />
    </Field>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  input: { flex: 1 },
  units: { width: 120 },
});
