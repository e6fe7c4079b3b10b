import { type ReactElement, useState } from "react";
import { type SubmitOutcome, useSubmitLock } from "@/components/form/useSubmitLock";
import { MenuRow } from "@/components/list/MenuRow";
import { ConfirmDialog } from "@/components/overlay/ConfirmDialog";
import { useCatalogue } from "@/data/catalogueQuery";
import { useReadBackup, useRestoreBackup } from "@/data/transferMutations";
import { isCatalogueEmpty } from "@/domain/catalogue";
import { formatDateTime } from "@/domain/format";
import type { ImportedCatalogue } from "@/domain/transfer/importFile";
import { describeRecords } from "./describeRecords";

export function UndoImportRow(): ReactElement {
  const catalogue = useCatalogue();
  const readBackup = useReadBackup();
  const restoreBackup = useRestoreBackup();
  const { isBusy, runLocked } = useSubmitLock();
  const [backup, setBackup] = useState<ImportedCatalogue | null>(null);

  async function openDialog(): Promise<SubmitOutcome> {
    setBackup(await readBackup());
    return "staying-open";
  }

  function describeUndo({ snapshot, exportedAt }: ImportedCatalogue): string {
    const dateText = exportedAt ? ` on ${formatDateTime(exportedAt)}` : "";
    const backupText = `This brings back the ${describeRecords(snapshot)} that you had${dateText}.`;
    if (isCatalogueEmpty(catalogue)) return backupText;
    return `${backupText}\n\nIt will replace your ${describeRecords(catalogue)}. This can’t be undone.`;
  }

  return (
    <>
      <MenuRow
        icon="arrow-undo-outline"
        title="Undo last import"
        subtitle={isBusy ? "Reading the copy…" : "Bring back what it replaced"}
        onPress={() => runLocked(openDialog)}
      />
      {backup && (
        <ConfirmDialog
          title="Undo the last import?"
          message={describeUndo(backup)}
          confirmLabel="Replace"
          action={{
            perform: () => restoreBackup(backup.snapshot),
            getToast: () => ({ title: "Import undone" }),
          }}
          onClose={() => setBackup(null)}
        />
      )}
    </>
  );
}
