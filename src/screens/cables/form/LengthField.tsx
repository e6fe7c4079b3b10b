import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Chip, ChipWrap } from "@/components/controls/Chip";
import { RadioGroup } from "@/components/controls/RadioGroup";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { Field, FieldError } from "@/components/form/Field";
import { InputBox } from "@/components/form/InputBox";
import { useLookups } from "@/data/lookups";
import { type LengthUnit, NOT_MEASURED_LABEL } from "@/domain/length/length";
import { setExactLength, setLengthUnit, setTypedLength } from "@/domain/length/lengthField";
import { INPUT_UNITS, PRESET_LENGTHS_CM, parseLength } from "@/domain/length/lengthInput";
import { spacing } from "@/theme/tokens";
import type { CableFieldProps } from "./cableFormControl";

const UNIT_LABELS: Record<LengthUnit, string> = { cm: "cm", m: "m", in: "in", ft: "ft" };

export function LengthField({ control }: CableFieldProps): ReactElement {
  const { unitSystem: system } = useLookups();
  const { field, fieldState } = useController({ control, name: "length" });
  const parsedLength = parseLength(field.value);

  const typedLengthCm = parsedLength.isValid ? parsedLength.lengthCm : undefined;
  const { exactLengthCm = typedLengthCm } = field.value;

  function renderPreset(lengthCm: number | null): ReactElement {
    const preset = setExactLength(field.value, lengthCm, system);
    return (
      <Chip
        key={lengthCm}
        role="radio"
        text={lengthCm === null ? NOT_MEASURED_LABEL : `${preset.text} ${preset.unit}`}
        isSelected={lengthCm === exactLengthCm}
        onPress={() => field.onChange(preset)}
      />
    );
  }

  return (
    <Field label="Length">
      <View style={styles.inputRow}>
        <View style={styles.input}>
          <InputBox
            label="Length"
            placeholder={exactLengthCm === null ? NOT_MEASURED_LABEL : "Type, or pick below"}
            inputMode="decimal"
            value={field.value.text}
            onChangeText={(text) => field.onChange(setTypedLength(field.value, text))}
            isInvalid={fieldState.invalid}
          />
        </View>
        <View style={styles.units}>
          <SegmentedControl
            label="Length unit"
            options={INPUT_UNITS[system]}
            labels={UNIT_LABELS}
            value={field.value.unit}
            onChange={(unit) => field.onChange(setLengthUnit(field.value, unit))}
          />
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
      <RadioGroup label="Length presets">
        <ChipWrap>{[null, ...PRESET_LENGTHS_CM[system]].map(renderPreset)}</ChipWrap>
      </RadioGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  input: { flex: 1 },
  units: { width: 120 },
});
