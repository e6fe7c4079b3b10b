import type { ReactElement } from "react";
import { Grid } from "@/components/list/Grid";
import { ChoiceTile } from "./ChoiceTile";
import { Icon, type IconName } from "./Icon";
import { RadioGroup } from "./RadioGroup";

interface IconChoiceGridProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Value[];
  display: Record<Value, { label: string; icon: IconName }>;
  columnCount: number;
  /** The width that the longest label needs, as in `Grid`. */
  minCellWidth: number;
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among a few options, as a grid of icon tiles. */
export function IconChoiceGrid<Value extends string>({
  label,
  options,
  display,
  columnCount,
  minCellWidth,
  value,
  onChange,
}: IconChoiceGridProps<Value>): ReactElement {
  return (
    <RadioGroup label={label}>
      <Grid maxColumnCount={columnCount} minCellWidth={minCellWidth}>
        {options.map((option) => (
          <ChoiceTile
            key={option}
            label={display[option].label}
            isSelected={option === value}
            onPress={() => onChange(option)}
            renderArtwork={(tone) => <Icon name={display[option].icon} size={24} tone={tone} />}
          />
        ))}
      </Grid>
    </RadioGroup>
  );
}
