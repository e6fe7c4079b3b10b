import type { ReactElement } from "react";
import { Chip, ChipWrap } from "./Chip";

export interface ChoiceProps<Value extends string> {
  options: readonly Value[];
  labels: Record<Value, string>;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among a few options, as wrapping chips. */
export function ChoiceChips<Value extends string>({
  options,
  labels,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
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
  );
}
