import { router } from "expo-router";
import type { ReactElement } from "react";
import { ConfirmDialog } from "@/components/overlay/ConfirmDialog";
import { useCatalogue } from "@/data/catalogueQuery";
import { useEraseCatalogue, useHasBackup } from "@/data/transferMutations";
import { isCatalogueEmpty } from "@/domain/catalogue";
import { describeRecords } from "./describeRecords";

export function EraseDialog({ onClose }: { onClose: () => void }): ReactElement {
  const catalogue = useCatalogue();
  const eraseCatalogue = useEraseCatalogue();
  const subject = isCatalogueEmpty(catalogue)
    ? "settings"
    : `${describeRecords(catalogue)}, and your settings`;
  const backupText = useHasBackup() ? " The copy from before your last import goes too." : "";

  return (
    <ConfirmDialog
      title="Erase all data?"
      message={`This removes your ${subject}.${backupText} It can’t be undone.`}
      confirmLabel="Erase"
      confirmationWord="ERASE"
      action={{
        perform: eraseCatalogue,
        getToast: () => ({ title: "All data erased" }),
        close: () => router.dismissTo("/"),
      }}
      onClose={onClose}
    />
  );
}
