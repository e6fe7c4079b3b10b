import type { ReactElement } from "react";
import { IconButton } from "@/components/controls/IconButton";
import { TextButton } from "@/components/controls/TextButton";
import { useAnnouncement } from "@/components/controls/useAnnouncement";
import { useBackButton } from "@/components/controls/useBackButton";
import { HeaderBar } from "@/components/screen/Screen";
import { formatInteger } from "@/domain/format";
import { MAX_HEADER_FONT_SCALE } from "@/theme/typography";
import type { CableSelection } from "./useCableSelection";

const SIDE_WIDTH = 76;

export function SelectButton({ selection }: { selection: CableSelection }): ReactElement {
  return (
    <TextButton text="Select" maxFontScale={MAX_HEADER_FONT_SCALE} onPress={selection.selectNone} />
  );
}

export function SelectAllButton({ selection }: { selection: CableSelection }): ReactElement {
  const { isAllSelected, selectAll, selectNone } = selection;
  return (
    <TextButton
      text={isAllSelected ? "Select none" : "Select all"}
      maxFontScale={MAX_HEADER_FONT_SCALE}
      onPress={isAllSelected ? selectNone : selectAll}
    />
  );
}

/** The header of selection mode. While it is mounted, Android's back button leaves that mode. */
export function SelectionHeader({ selection }: { selection: CableSelection }): ReactElement {
  const title = `${formatInteger(selection.selectedCables.length)} selected`;
  useAnnouncement(title);
  useBackButton(selection.stopSelecting);

  return (
    <HeaderBar
      leading={<IconButton icon="close" label="Stop selecting" onPress={selection.stopSelecting} />}
      title={title}
      actions={<SelectAllButton selection={selection} />}
      sideWidth={SIDE_WIDTH}
    />
  );
}
