import type { ReactElement } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { formatInteger } from "@/domain/format";
import { countCharacters, sanitizeText } from "@/domain/text";
import { Field } from "./Field";
import { InputBox, type InputBoxProps } from "./InputBox";

const COUNTER_THRESHOLD_RATIO = 0.8;

interface TextFieldProps<Values extends FieldValues, Output> extends InputBoxProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  characterLimit: number;
  /** Shown until the counter replaces it. */
  hint?: string;
  counter?: "near-limit" | "always";
}

/** A labelled text field of a form, with its counter and its error. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  characterLimit,
  hint,
  counter = "near-limit",
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const characterCount = countCharacters(sanitizeText(field.value));
  const isCounterVisible =
    counter === "always" || characterCount > characterLimit * COUNTER_THRESHOLD_RATIO;
  const counterText = `${formatInteger(characterCount)} / ${formatInteger(characterLimit)}`;
  return (
    <Field
      label={inputProps.label}
      hint={isCounterVisible ? counterText : hint}
      error={fieldState.error?.message}
    >
      <InputBox
        value={field.value}
        onChangeText={field.onChange}
        isInvalid={fieldState.invalid || characterCount > characterLimit}
        {...inputProps}
      />
    </Field>
  );
}
