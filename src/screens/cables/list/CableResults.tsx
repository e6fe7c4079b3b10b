import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { FLOATING_BUTTON_CLEARANCE } from "@/components/controls/FloatingButton";
import { SectionedList } from "@/components/list/SectionedList";
import type { Cable } from "@/domain/cable/cable";
import type { CableSort } from "@/domain/cable/cableSort";
import { formatCount } from "@/domain/format";
import { CableOverlay, type CableRequest } from "@/entities/cable/CableOverlay";
import type { CableSelection } from "@/entities/cable/selection/useCableSelection";
import { spacing } from "@/theme/tokens";
import { SORT_DISPLAY } from "./SortSheet";
import { SwipeableCableRow } from "./SwipeableCableRow";

interface CableResultsProps extends Pick<CableSelection, "selectedIds" | "toggleCable"> {
  cables: readonly Cable[];
  sort: CableSort;
  /** Identifies the search, filters and order. The list returns to its top when it changes. */
  scrollResetKey: string;
}

export function CableResults({
  cables,
  sort,
  scrollResetKey,
  selectedIds,
  toggleCable,
}: CableResultsProps): ReactElement {
  const [request, setRequest] = useState<CableRequest | null>(null);
  const sections = [{ key: "cables", rows: cables }];

  const summary = (
    <View style={styles.summary}>
      <AppText variant="caption" tone="muted" testID="result-count">
        {formatCount(cables.length, "cable")}
      </AppText>
      <AppText variant="caption" tone="muted">
        {SORT_DISPLAY[sort].label}
      </AppText>
    </View>
  );
  return (
    <>
      <SectionedList
        sections={sections}
        header={summary}
        getRowKey={(cable) => cable.id}
        renderRow={(cable) => (
          <SwipeableCableRow
            cable={cable}
            isChecked={selectedIds?.has(cable.id)}
            onToggle={toggleCable}
            onSwipe={setRequest}
          />
        )}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        scrollResetKey={scrollResetKey}
      />
      {request && <CableOverlay request={request} onClose={() => setRequest(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: spacing.md,
    paddingTop: spacing.sm + 2,
    paddingBottom: spacing.sm,
  },
});
