import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { Button, ButtonRow } from "@/components/controls/Button";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { Field } from "@/components/form/Field";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { useFormScroll } from "@/components/form/useFormScroll";
import { useFormSubmit } from "@/components/form/useFormSubmit";
import { useUnsavedChangesGuard } from "@/components/form/useUnsavedChangesGuard";
import type { ToastContent } from "@/components/overlay/toast";
import { navigateBack } from "@/components/screen/navigation";
import type { Mutate } from "@/data/catalogueMutation";
import { useLookups } from "@/data/lookups";
import { CONDITION_LABELS, CONDITIONS, MAX_PURPOSE_LENGTH } from "@/domain/cable/cable";
import {
  type CableFormOutput,
  type CableFormValues,
  createBlankCableForm,
  createCableFormSchema,
} from "@/domain/cable/cableForm";
import type { CableRevision } from "@/domain/cable/cableRevision";
import { formatLength, NOT_MEASURED_LABEL } from "@/domain/length/length";
import { createBlankLength } from "@/domain/length/lengthField";
import { MAX_NOTES_LENGTH } from "@/domain/record";
import { StarToggle } from "@/entities/cable/FavouriteButton";
import { describeCableWrite, useUndoToast } from "@/entities/cable/useUndoToast";
import { ColourField } from "./ColourField";
import { CountField } from "./CountField";
import { CategoryField, NameField } from "./DerivedFields";
import { EndsField } from "./EndsField";
import { LengthField } from "./LengthField";
import { LocationField } from "./LocationField";

interface CableFormProps {
  initialValues: CableFormValues;
  saveCables: Mutate<CableFormOutput, CableRevision[]>;
  /** Leaves the form after Save. */
  onSaved?: (revisions: CableRevision[]) => void;
  /** Makes this the form of a new cable, and receives the values that the next form starts with. */
  onAddAnother?: (initialValues: CableFormValues) => void;
}

export function CableForm({
  initialValues,
  saveCables,
  onSaved = navigateBack,
  onAddAnother,
}: CableFormProps): ReactElement {
  const { registry, unitSystem } = useLookups();
  const createUndoToast = useUndoToast();
  const form = useForm<CableFormValues, unknown, CableFormOutput>({
    resolver: zodResolver(createCableFormSchema(registry)),
    defaultValues: initialValues,
  });
  const { control } = form;
  const scroll = useFormScroll();
  const { submitForm, ...formState } = useFormSubmit(form, scroll.scrollToFirstError);
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(formState);
  const isNew = onAddAnother !== undefined;

  function createToast(
    { fields, count }: CableFormOutput,
    revisions: CableRevision[],
  ): ToastContent {
    const title = describeCableWrite(count, "saved");
    const length =
      fields.lengthCm === null ? NOT_MEASURED_LABEL : formatLength(fields.lengthCm, unitSystem);
    return {
      ...(count > 1 ? createUndoToast(title, revisions) : { title }),
      detail: `${fields.name} · ${length}`,
    };
  }

  function saveForm(close: (revisions: CableRevision[]) => void): void {
    submitForm<CableRevision[]>((output) => ({
      perform: () => saveCables(output),
      getToast: (revisions) => createToast(output, revisions),
      close,
    }));
  }

  function startNextForm(): void {
    const { locationId, length } = form.getValues();
    Keyboard.dismiss();
    onAddAnother?.({
      ...createBlankCableForm(unitSystem),
      locationId,
      length: createBlankLength(unitSystem, length.chosenUnit),
    });
  }

  const favouriteToggle = (
    <Controller
      control={control}
      name="favourite"
      render={({ field }) => (
        <StarToggle
          label="Favourite"
          variant="round"
          isFavourite={field.value}
          onToggle={() => field.onChange(!field.value)}
        />
      )}
    />
  );
  const footer = (
    <ButtonRow sizing="content">
      {isNew && (
        <Button
          variant="secondary"
          label="Save and add another"
          onPress={() => saveForm(startNextForm)}
        />
      )}
      <Button
        label="Save"
        isBusy={formState.isBusy}
        onPress={() => saveForm((revisions) => leaveScreen(() => onSaved(revisions)))}
      />
    </ButtonRow>
  );

  return (
    <FormScreen
      title={isNew ? "Add cable" : "Edit cable"}
      actions={favouriteToggle}
      scroll={scroll}
      footer={footer}
    >
      <EndsField control={control} />
      <View onLayout={scroll.trackField("length")}>
        <LengthField control={control} />
      </View>
      <View onLayout={scroll.trackField("colour")}>
        <ColourField control={control} />
      </View>
      {isNew && (
        <View onLayout={scroll.trackField("count")}>
          <CountField control={control} />
        </View>
      )}
      <Field label="Condition">
        <Controller
          control={control}
          name="condition"
          render={({ field }) => (
            <SegmentedControl
              label="Condition"
              options={CONDITIONS}
              labels={CONDITION_LABELS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <LocationField control={control} />
      <View onLayout={scroll.trackField("name")}>
        <NameField control={control} />
      </View>
      <View onLayout={scroll.trackField("purpose")}>
        <TextField
          control={control}
          name="purpose"
          label="Purpose"
          placeholder="What you use it for"
          characterLimit={MAX_PURPOSE_LENGTH}
          hint="Optional"
        />
      </View>
      <CategoryField control={control} />
      <View onLayout={scroll.trackField("notes")}>
        <TextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Speed, wattage, where it came from…"
          characterLimit={MAX_NOTES_LENGTH}
          hint="Optional"
          multiline
        />
      </View>
      {discardDialog}
    </FormScreen>
  );
}
