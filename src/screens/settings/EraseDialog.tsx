import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Field } from "@/components/form/Field";
import { InputBox } from "@/components/form/InputBox";
import { Dialog, DialogButtons } from "@/components/overlay/Dialog";
import { showSuccessToast } from "@/components/overlay/toast";
import { useCatalogue } from "@/data/catalogueQuery";
import { useEraseCatalogue } from "@/data/transferMutations";
import { isCatalogueEmpty } from "@/domain/catalogue";
import { describeRecords } from "./describeRecords";

const CONFIRMATION_WORD = "ERASE";
const PROMPT = `Type ${CONFIRMATION_WORD} to confirm`;

function EraseForm({ onClose }: { onClose: () => void }): ReactElement {
  const eraseCatalogue = useEraseCatalogue();
  const [text, setText] = useState("");

  async function confirmErase(): Promise<boolean> {
    if (!(await eraseCatalogue())) return false;
    showSuccessToast("All data erased");
    onClose();
    router.dismissTo("/");
    return true;
  }

  return (
    <>
      <Field label={PROMPT}>
        <InputBox
          label={PROMPT}
          value={text}
          onChangeText={setText}
          isRaised
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Field>
      <DialogButtons
        confirmLabel="Erase"
        isConfirmDisabled={text.trim() !== CONFIRMATION_WORD}
        onConfirm={confirmErase}
        onClose={onClose}
      />
    </>
  );
}

export function EraseDialog({ onClose }: { onClose: () => void }): ReactElement {
  const catalogue = useCatalogue();
  const subject = isCatalogueEmpty(catalogue)
    ? "settings"
    : `${describeRecords(catalogue)}, and your settings`;
  return (
    <Dialog
      title="Erase all data?"
      message={`This removes your ${subject}. It can’t be undone.`}
      onClose={onClose}
    >
      <EraseForm onClose={onClose} />
    </Dialog>
  );
}
