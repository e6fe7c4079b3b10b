import type { ReactElement } from "react";
import { Chip, ChipWrap } from "./Chip";
import { RadioGroup } from "./RadioGroup";

export interface ChoiceProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Value[];
  labels: Record<Value, string>;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among a few options, as wrapping chips. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  labels,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <RadioGroup label={label}>
      <ChipWrap>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            text={labels[option]}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipWrap>
    </RadioGroup>
  );
}
