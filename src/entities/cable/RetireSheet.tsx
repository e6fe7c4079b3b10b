import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { ChoiceChips } from "@/components/controls/ChoiceChips";
import { Field } from "@/components/form/Field";
import { TextField } from "@/components/form/TextField";
import { useFormSubmit } from "@/components/form/useFormSubmit";
import { Sheet } from "@/components/overlay/Sheet";
import { SheetForm } from "@/components/overlay/SheetForm";
import { useSheetCloseGuard } from "@/components/overlay/sheetContext";
import { showSuccessToast } from "@/components/overlay/toast";
import { useRetireCable } from "@/data/cableMutations";
import { useServices } from "@/data/services";
import {
  type Cable,
  MAX_RETIRED_NOTE_LENGTH,
  RETIRE_REASON_LABELS,
  RETIRE_REASONS,
  type Retirement,
  retirementSchema,
} from "@/domain/cable/cable";

interface RetireSheetProps {
  cable: Cable;
  onClose: () => void;
}

function RetireForm({ cable, onClose }: RetireSheetProps): ReactElement {
  const { triggerHaptic } = useServices();
  const retireCable = useRetireCable();
  const form = useForm<Retirement>({
    resolver: zodResolver(retirementSchema),
    defaultValues: { note: "" },
  });
  const { field: reason } = useController({ control: form.control, name: "reason" });
  const submitForm = useFormSubmit(form);
  useSheetCloseGuard(form.formState.dirtyFields.note === true);

  async function saveRetirement(retirement: Retirement): Promise<boolean> {
    if (!(await retireCable({ id: cable.id, retirement }))) return false;
    triggerHaptic();
    showSuccessToast("Cable retired");
    onClose();
    return true;
  }

  return (
    <SheetForm
      title={`Retire ${cable.name}?`}
      subtitle="It moves to Retired. You can restore it later."
      endsWithInput
      isSaveDisabled={reason.value === undefined}
      onSave={() => submitForm(saveRetirement)}
      onCancel={onClose}
    >
      <Field label="Reason">
        <ChoiceChips
          options={RETIRE_REASONS}
          labels={RETIRE_REASON_LABELS}
          value={reason.value}
          onChange={reason.onChange}
        />
      </Field>
      <TextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="Optional"
        characterLimit={MAX_RETIRED_NOTE_LENGTH}
        multiline
      />
    </SheetForm>
  );
}

export function RetireSheet(props: RetireSheetProps): ReactElement {
  return (
    <Sheet height="content" onClose={props.onClose}>
      <RetireForm {...props} />
    </Sheet>
  );
}
