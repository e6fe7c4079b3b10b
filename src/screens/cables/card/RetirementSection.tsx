import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { RowCard } from "@/components/list/Card";
import { SectionHeader } from "@/components/list/SectionHeader";
import { showSuccessToast } from "@/components/overlay/toast";
import { useRestoreCable } from "@/data/cableMutations";
import { useServices } from "@/data/services";
import { type Cable, RETIRE_REASON_LABELS } from "@/domain/cable/cable";
import { formatDateTime } from "@/domain/format";
import { spacing } from "@/theme/tokens";
import { DetailRow } from "./DetailRow";

export function RetirementSection({ cable }: { cable: Cable }): ReactElement {
  const { triggerHaptic } = useServices();
  const restoreCable = useRestoreCable();
  const { retiredReason, retiredNote, retiredAt } = cable;

  async function handleRestore(): Promise<void> {
    if (!(await restoreCable({ id: cable.id }))) return;
    triggerHaptic();
    showSuccessToast("Cable restored");
  }

  return (
    <View>
      <SectionHeader title="Retired" />
      <View style={styles.content}>
        <RowCard>
          {retiredReason !== null && (
            <DetailRow label="Reason" value={RETIRE_REASON_LABELS[retiredReason]} />
          )}
          {retiredNote !== null && <DetailRow label="Note" value={retiredNote} />}
          {retiredAt !== null && <DetailRow label="Date" value={formatDateTime(retiredAt)} />}
        </RowCard>
        <Button label="Restore" icon="arrow-undo-outline" onPress={handleRestore} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
