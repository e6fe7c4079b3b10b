import type { ReactElement } from "react";
import { useSubmitLock } from "@/components/controls/useSubmitLock";
import { MenuRow } from "@/components/list/MenuRow";
import { showErrorToast } from "@/components/overlay/toast";
import { useServices } from "@/data/services";
import { useCreateExportFile } from "@/data/transferMutations";

export function ExportRow(): ReactElement {
  const { shareFile } = useServices();
  const createExportFile = useCreateExportFile();
  // On Android, a second share throws while the first is pending.
  const runLocked = useSubmitLock();

  // There is no success toast, because a cancelled share sheet resolves like a completed one.
  async function exportCatalogue(): Promise<boolean> {
    const file = await createExportFile();
    try {
      if (file) await shareFile(file);
    } catch {
      showErrorToast(
        "Couldn’t share the export",
        "Sharing isn’t available, or the phone is out of space.",
      );
    }
    return false;
  }

  return (
    <MenuRow
      icon="share-outline"
      title="Export catalogue"
      subtitle="Save a copy as a JSON file"
      onPress={() => runLocked(exportCatalogue)}
    />
  );
}
