import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { useSubmitLock } from "@/components/form/useSubmitLock";
import { RowCard } from "@/components/list/Card";
import { SectionHeader } from "@/components/list/SectionHeader";
import { type Cable, RETIRE_REASON_LABELS } from "@/domain/cable/cable";
import { formatDateTime } from "@/domain/format";
import { useCableActions } from "@/entities/cable/cableActions";
import { spacing } from "@/theme/tokens";
import { DetailRow } from "./DetailRow";

export function RetirementSection({ cable }: { cable: Cable }): ReactElement {
  const { restoreAction } = useCableActions([cable]);
  const { isBusy, runAction } = useSubmitLock();
  const { retiredReason, retiredNote, retiredAt } = cable;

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
        <Button
          label="Restore"
          icon="arrow-undo-outline"
          isBusy={isBusy}
          onPress={() => runAction(restoreAction)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
