import { xor } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import { Chip, ChipWrap } from "@/components/controls/Chip";
import { ChipScroller } from "@/components/controls/ChipScroller";
import { Field } from "@/components/form/Field";
import { formatInteger } from "@/domain/format";
import type { Tone } from "@/theme/tokens";

interface FilterGroupProps<Value> {
  label: string;
  options: readonly Value[];
  selectedValues: readonly Value[] | undefined;
  getText: (value: Value) => string;
  renderLeading?: (value: Value, tone: Tone) => ReactNode;
  /** "scroll" is for options whose number grows with the catalogue. */
  layout: "wrap" | "scroll";
  onChange: (values: Value[]) => void;
}

/** The chips of one filter, of which any number can be selected. */
export function FilterGroup<Value>({
  label,
  options,
  selectedValues = [],
  getText,
  renderLeading,
  layout,
  onChange,
}: FilterGroupProps<Value>): ReactElement {
  function renderChip(value: Value): ReactElement {
    const isSelected = selectedValues.includes(value);
    return (
      <Chip
        key={String(value)}
        role="checkbox"
        text={getText(value)}
        label={`${label}: ${getText(value)}`}
        leading={renderLeading?.(value, isSelected ? "accent" : "secondary")}
        isSelected={isSelected}
        onPress={() => onChange(xor(selectedValues, [value]))}
      />
    );
  }

  const hint =
    layout === "scroll" && selectedValues.length > 0
      ? `${formatInteger(selectedValues.length)} selected`
      : undefined;
  return (
    <Field label={label} hint={hint}>
      {layout === "wrap" ? (
        <ChipWrap>{options.map(renderChip)}</ChipWrap>
      ) : (
        <ChipScroller items={options} getKey={String} renderChip={renderChip} />
      )}
    </Field>
  );
}
