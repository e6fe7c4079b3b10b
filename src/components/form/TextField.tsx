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
  /** Shown until the text nears `characterLimit`. Without a hint, the counter always shows. */
  hint?: string;
}

/** A labelled text field of a form, with its counter and its error. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  characterLimit,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const characterCount = countCharacters(sanitizeText(field.value));
  const isCounterVisible =
    hint === undefined || characterCount > characterLimit * COUNTER_THRESHOLD_RATIO;
  const counter = `${formatInteger(characterCount)} / ${formatInteger(characterLimit)}`;
  return (
    <Field
      label={inputProps.label}
      hint={isCounterVisible ? counter : hint}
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
