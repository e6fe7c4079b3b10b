import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { Chip, ChipWrap } from "@/components/controls/Chip";
import { ChipScroller } from "@/components/controls/ChipScroller";
import { LARGE_FONT_SCALE } from "@/theme/typography";
import { type PickerSection, SECTION_LABELS } from "./pickerRows";

interface SectionChipsProps {
  sections: readonly PickerSection[];
  selectedSection: PickerSection | null;
  onSelect: (section: PickerSection) => void;
}

export function SectionChips({
  sections,
  selectedSection,
  onSelect,
}: SectionChipsProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  function renderChip(section: PickerSection): ReactElement {
    const text = SECTION_LABELS[section];
    return (
      <Chip
        key={section}
        text={text}
        label={`Go to ${text}`}
        isSelected={section === selectedSection}
        onPress={() => onSelect(section)}
      />
    );
  }

  // With large text, wrapped chips would leave no room for the connectors.
  return fontScale > LARGE_FONT_SCALE ? (
    <ChipScroller items={sections} getKey={String} renderChip={renderChip} />
  ) : (
    <ChipWrap>{sections.map(renderChip)}</ChipWrap>
  );
}
