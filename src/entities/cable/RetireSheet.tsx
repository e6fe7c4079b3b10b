import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { ChoiceChips } from "@/components/controls/ChoiceChips";
import { Field } from "@/components/form/Field";
import { TextField } from "@/components/form/TextField";
import { useFormSubmit } from "@/components/form/useFormSubmit";
import { Sheet } from "@/components/overlay/Sheet";
import { SheetForm } from "@/components/overlay/SheetForm";
import {
  MAX_RETIRED_NOTE_LENGTH,
  RETIRE_REASON_LABELS,
  RETIRE_REASONS,
  type Retirement,
  retirementSchema,
} from "@/domain/cable/cable";
import { type CableOverlayProps, describeCables, useCableActions } from "./cableActions";

function RetireForm({ cables, onDone, onClose }: CableOverlayProps): ReactElement {
  const { createRetireAction } = useCableActions(cables, () => {
    onClose();
    onDone?.();
  });
  const form = useForm<Retirement>({
    resolver: zodResolver(retirementSchema),
    defaultValues: { reason: undefined, note: "" },
  });
  const { field: reason } = useController({ control: form.control, name: "reason" });
  const { submitForm, ...formState } = useFormSubmit(form);

  return (
    <SheetForm
      {...formState}
      title={`Retire ${describeCables(cables)}?`}
      subtitle={
        cables.length === 1
          ? "It moves to Retired. You can restore it later."
          : "They move to Retired. You can restore them later."
      }
      endsWithInput
      isSaveDisabled={reason.value === undefined}
      onSave={() => submitForm(createRetireAction)}
      onCancel={onClose}
    >
      <Field label="Reason">
        <ChoiceChips
          label="Reason"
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
        counter="always"
        multiline
      />
    </SheetForm>
  );
}

export function RetireSheet(props: CableOverlayProps): ReactElement {
  return (
    <Sheet height="content" onClose={props.onClose}>
      <RetireForm {...props} />
    </Sheet>
  );
}
