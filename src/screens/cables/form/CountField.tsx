import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import type { IconName } from "@/components/controls/Icon";
import { IconButton } from "@/components/controls/IconButton";
import { Field } from "@/components/form/Field";
import { InputBox } from "@/components/form/InputBox";
import { MAX_CABLES_PER_SAVE, parseCount } from "@/domain/cable/cableForm";
import { formatCount } from "@/domain/format";
import { spacing } from "@/theme/tokens";
import type { CableFieldProps } from "./cableFormControl";

export function CountField({ control }: CableFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: "count" });
  const count = parseCount(field.value) || 0;

  function renderStepButton(icon: IconName, label: string, step: number): ReactElement {
    const nextCount = clamp(count + step, 1, MAX_CABLES_PER_SAVE);
    const isAtLimit = nextCount === count;

    function applyStep(): void {
      field.onChange(String(nextCount));
      AccessibilityInfo.announceForAccessibility(formatCount(nextCount, "cable"));
    }
    return (
      <IconButton
        icon={icon}
        label={label}
        tone={isAtLimit ? "muted" : "primary"}
        disabled={isAtLimit}
        isRepeatable
        onPress={applyStep}
      />
    );
  }

  return (
    <Field
      label="How many"
      hint={count > 1 ? "Saved as separate cables" : undefined}
      error={fieldState.error?.message}
    >
      <View style={styles.row}>
        <View style={styles.input}>
          <InputBox
            label="How many"
            inputMode="numeric"
            selectTextOnFocus
            value={field.value}
            onChangeText={field.onChange}
            isInvalid={fieldState.invalid}
          />
        </View>
        {renderStepButton("remove", "One fewer", -1)}
        {renderStepButton("add", "One more", 1)}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  input: { flex: 1 },
});
