import { type ReactElement, useState } from "react";
import { type SubmitOutcome, useSubmitLock } from "@/components/form/useSubmitLock";
import { MenuRow } from "@/components/list/MenuRow";
import { ConfirmDialog } from "@/components/overlay/ConfirmDialog";
import { MessageDialog } from "@/components/overlay/Dialog";
import { useCatalogue } from "@/data/catalogueQuery";
import { type PickedFile, useServices } from "@/data/services";
import { useImportCatalogue } from "@/data/transferMutations";
import { isCatalogueEmpty } from "@/domain/catalogue";
import { formatDateTime } from "@/domain/format";
import { type ImportedCatalogue, parseImportFile } from "@/domain/transfer/importFile";
import { assertImportSize } from "@/domain/transfer/limits";
import { UserError } from "@/domain/userError";
import { describeRecords } from "./describeRecords";

type ImportState =
  | { step: "idle" | "reading" }
  | { step: "refused"; message: string }
  | { step: "confirming"; file: ImportedCatalogue };

async function readImportFile(file: PickedFile): Promise<ImportedCatalogue> {
  try {
    assertImportSize(file.byteCount);
    return parseImportFile(await file.readBytes());
  } finally {
    file.release();
  }
}

function describeReadFailure(error: unknown): string {
  return error instanceof UserError
    ? error.message
    : "The file couldn’t be read. Save it to this phone and try again.";
}

function ImportDialog({
  file,
  onClose,
}: {
  file: ImportedCatalogue;
  onClose: () => void;
}): ReactElement {
  const catalogue = useCatalogue();
  const importCatalogue = useImportCatalogue();
  const isEmpty = isCatalogueEmpty(catalogue);
  const dateText = file.exportedAt ? ` It was exported on ${formatDateTime(file.exportedAt)}.` : "";
  const fileText = `This file has ${describeRecords(file.snapshot)}.${dateText}`;

  return (
    <ConfirmDialog
      title={isEmpty ? "Import this catalogue?" : "Replace your catalogue?"}
      message={
        isEmpty
          ? fileText
          : `${fileText}\n\nIt will replace your ${describeRecords(catalogue)}. You can undo this in Settings.`
      }
      confirmLabel={isEmpty ? "Import" : "Replace"}
      variant={isEmpty ? "primary" : "destructive"}
      action={{
        perform: () => importCatalogue(file.snapshot),
        getToast: () => ({ title: "Catalogue imported" }),
      }}
      onClose={onClose}
    />
  );
}

export function ImportRow(): ReactElement {
  const { pickFile } = useServices();
  const { runLocked } = useSubmitLock();
  const [state, setState] = useState<ImportState>({ step: "idle" });
  const closeDialog = (): void => setState({ step: "idle" });

  async function chooseFile(): Promise<SubmitOutcome> {
    try {
      const pickedFile = await pickFile();
      if (pickedFile) {
        setState({ step: "reading" });
        setState({ step: "confirming", file: await readImportFile(pickedFile) });
      }
    } catch (error) {
      setState({ step: "refused", message: describeReadFailure(error) });
    }
    return "staying-open";
  }

  return (
    <>
      <MenuRow
        icon="download-outline"
        title="Import catalogue"
        subtitle={state.step === "reading" ? "Reading the file…" : "Bring back an exported file"}
        onPress={() => runLocked(chooseFile)}
      />
      {state.step === "confirming" && <ImportDialog file={state.file} onClose={closeDialog} />}
      {state.step === "refused" && (
        <MessageDialog title="Nothing was imported" message={state.message} onClose={closeDialog} />
      )}
    </>
  );
}
