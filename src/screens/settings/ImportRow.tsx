import { type ReactElement, useState } from "react";
import { useSubmitLock } from "@/components/controls/useSubmitLock";
import { MenuRow } from "@/components/list/MenuRow";
import { ConfirmDialog, MessageDialog } from "@/components/overlay/Dialog";
import { showSuccessToast } from "@/components/overlay/toast";
import { useCatalogue } from "@/data/catalogueQuery";
import { useServices } from "@/data/services";
import { useImportCatalogue } from "@/data/transferMutations";
import { type CatalogueSnapshot, isCatalogueEmpty } from "@/domain/catalogue";
import { assertImportSize, parseImportFile } from "@/domain/transfer/importFile";
import { UserError } from "@/domain/userError";
import { describeRecords } from "./describeRecords";

type ImportState =
  | { step: "idle" | "reading" }
  | { step: "refused"; message: string }
  | { step: "confirming"; snapshot: CatalogueSnapshot };

function ImportDialog({
  snapshot,
  onClose,
}: {
  snapshot: CatalogueSnapshot;
  onClose: () => void;
}): ReactElement {
  const catalogue = useCatalogue();
  const importCatalogue = useImportCatalogue();
  const isEmpty = isCatalogueEmpty(catalogue);
  const fileSentence = `This file has ${describeRecords(snapshot)}.`;
  return (
    <ConfirmDialog
      title={isEmpty ? "Import this catalogue?" : "Replace your catalogue?"}
      message={
        isEmpty
          ? fileSentence
          : `${fileSentence}\n\nIt will replace your ${describeRecords(catalogue)}. This can’t be undone.`
      }
      confirmLabel={isEmpty ? "Import" : "Replace"}
      variant={isEmpty ? "primary" : "destructive"}
      onClose={onClose}
      onConfirm={async () => {
        if (!(await importCatalogue(snapshot))) return false;
        showSuccessToast("Catalogue imported");
        onClose();
        return true;
      }}
    />
  );
}

export function ImportRow(): ReactElement {
  const { pickFile } = useServices();
  const runLocked = useSubmitLock();
  const [state, setState] = useState<ImportState>({ step: "idle" });
  const closeDialog = (): void => setState({ step: "idle" });

  async function chooseFile(): Promise<boolean> {
    try {
      const file = await pickFile();
      if (!file) return false;
      assertImportSize(file.byteCount);
      setState({ step: "reading" });
      setState({ step: "confirming", snapshot: parseImportFile(await file.readBytes()) });
    } catch (error) {
      const message =
        error instanceof UserError
          ? error.message
          : "The file couldn’t be read. Save it to this phone and try again.";
      setState({ step: "refused", message });
    }
    return false;
  }

  return (
    <>
      <MenuRow
        icon="download-outline"
        title="Import catalogue"
        subtitle={state.step === "reading" ? "Reading the file…" : "Bring back an exported file"}
        onPress={() => runLocked(chooseFile)}
      />
      {state.step === "confirming" && (
        <ImportDialog snapshot={state.snapshot} onClose={closeDialog} />
      )}
      {state.step === "refused" && (
        <MessageDialog title="Nothing was imported" message={state.message} onClose={closeDialog} />
      )}
    </>
  );
}
