import type { ReactElement } from "react";
import type { IconName } from "@/components/controls/Icon";
import { runClosingAction } from "@/components/form/useSubmitLock";
import { RowCard } from "@/components/list/Card";
import { ListRow } from "@/components/list/ListRow";
import { IconTile } from "@/components/list/Tile";
import { Sheet } from "@/components/overlay/Sheet";
import { SheetScrollContent } from "@/components/overlay/SheetScrollContent";
import { useUpdateSettings } from "@/data/settingsMutations";
import { CABLE_SORTS, type CableSort } from "@/domain/cable/cableSort";

export const SORT_DISPLAY: Record<CableSort, { label: string; detail: string; icon: IconName }> = {
  name: { label: "Name A–Z", detail: "Alphabetical", icon: "text-outline" },
  length: { label: "Length", detail: "Shortest first", icon: "resize-outline" },
  condition: { label: "Condition", detail: "From new to faulty", icon: "pulse-outline" },
  newest: { label: "Newest", detail: "Last added first", icon: "sparkles-outline" },
  "recently-used": { label: "Recently used", detail: "Last opened first", icon: "time-outline" },
};

export function SortSheet({
  selectedSort,
  onClose,
}: {
  selectedSort: CableSort;
  onClose: () => void;
}): ReactElement {
  const updateSettings = useUpdateSettings();

  function selectSort(listSort: CableSort): void {
    runClosingAction({ perform: () => updateSettings({ listSort }), close: onClose });
  }

  return (
    <Sheet height="content" onClose={onClose}>
      <SheetScrollContent title="Sort by">
        <RowCard>
          {CABLE_SORTS.map((sort) => {
            const { label, detail, icon } = SORT_DISPLAY[sort];
            return (
              <ListRow
                key={sort}
                title={label}
                subtitle={detail}
                label={label}
                leading={
                  <IconTile icon={icon} tone={sort === selectedSort ? "accent" : undefined} />
                }
                isSelected={sort === selectedSort}
                onPress={() => selectSort(sort)}
              />
            );
          })}
        </RowCard>
      </SheetScrollContent>
    </Sheet>
  );
}
