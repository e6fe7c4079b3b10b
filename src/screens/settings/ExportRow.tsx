import type { ReactElement } from "react";
import { type SubmitOutcome, useSubmitLock } from "@/components/form/useSubmitLock";
import { MenuRow } from "@/components/list/MenuRow";
import { showErrorToast } from "@/components/overlay/toast";
import { useServices } from "@/data/services";
import { useCreateExportFile } from "@/data/transferMutations";

export function ExportRow(): ReactElement {
  const { shareFile } = useServices();
  const createExportFile = useCreateExportFile();
  // On Android, a second share throws while the first is pending.
  const { isBusy, runLocked } = useSubmitLock();

  // There is no success toast, because a cancelled share sheet resolves like a completed one.
  async function exportCatalogue(): Promise<SubmitOutcome> {
    const file = await createExportFile();
    try {
      if (file) await shareFile(file);
    } catch {
      showErrorToast(
        "Couldn’t share the export",
        "Sharing isn’t available, or the phone is out of space.",
      );
    }
    return "staying-open";
  }

  return (
    <MenuRow
      icon="share-outline"
      title="Export catalogue"
      subtitle={isBusy ? "Preparing the file…" : "Save a copy as a JSON file"}
      onPress={() => runLocked(exportCatalogue)}
    />
  );
}
