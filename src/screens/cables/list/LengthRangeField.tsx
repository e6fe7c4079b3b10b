import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Field } from "@/components/form/Field";
import { InputBox } from "@/components/form/InputBox";
import { useLookups } from "@/data/lookups";
import { INPUT_UNITS } from "@/domain/length/lengthInput";
import type { LengthRangeInput } from "@/domain/length/lengthRange";
import { spacing } from "@/theme/tokens";

interface LengthRangeFieldProps {
  input: LengthRangeInput;
  error: string | undefined;
  onChange: (input: LengthRangeInput) => void;
}

export function LengthRangeField({ input, error, onChange }: LengthRangeFieldProps): ReactElement {
  const [unit] = INPUT_UNITS[useLookups().unitSystem];

  function renderBound(bound: keyof LengthRangeInput, label: string): ReactElement {
    return (
      <View style={styles.bound}>
        <InputBox
          label={`${label} in ${unit}`}
          placeholder="Any"
          inputMode="decimal"
          value={input[bound]}
          onChangeText={(text) => onChange({ ...input, [bound]: text })}
          isInvalid={error !== undefined && input[bound] !== ""}
          trailing={<AppText tone="muted">{unit}</AppText>}
        />
      </View>
    );
  }

  return (
    <Field label="Length" error={error}>
      <View style={styles.row}>
        {renderBound("minLengthCm", "Shortest length")}
        <AppText tone="muted">to</AppText>
        {renderBound("maxLengthCm", "Longest length")}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  bound: { flex: 1 },
});
