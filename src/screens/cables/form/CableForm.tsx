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
import type { ClosingAction } from "@/components/form/useSubmitLock";
import { useUnsavedChangesGuard } from "@/components/form/useUnsavedChangesGuard";
import { navigateBack } from "@/components/screen/navigation";
import type { Mutate } from "@/data/catalogueMutation";
import { useLookups } from "@/data/lookups";
import {
  type CableFields,
  CONDITION_LABELS,
  CONDITIONS,
  MAX_PURPOSE_LENGTH,
} from "@/domain/cable/cable";
import {
  type CableFormValues,
  createBlankCableForm,
  createCableFormSchema,
} from "@/domain/cable/cableForm";
import type { CableRevision } from "@/domain/cable/cableRevision";
import { MAX_NOTES_LENGTH } from "@/domain/record";
import { StarToggle } from "@/entities/cable/FavouriteButton";
import { ColourField } from "./ColourField";
import { CategoryField, NameField } from "./DerivedFields";
import { EndsField } from "./EndsField";
import { LengthField } from "./LengthField";
import { LocationField } from "./LocationField";

interface CableFormProps {
  title: string;
  initialValues: CableFormValues;
  /** The exact length of the cable that `initialValues` came from. */
  sourceLengthCm?: number;
  saveCable: Mutate<CableFields, CableRevision[]>;
  /** Offers "Save and add another", and receives the values that the next form starts with. */
  onAddAnother?: (initialValues: CableFormValues) => void;
}

export function CableForm({
  title,
  initialValues,
  sourceLengthCm,
  saveCable,
  onAddAnother,
}: CableFormProps): ReactElement {
  const { registry, unitSystem } = useLookups();
  const form = useForm<CableFormValues, unknown, CableFields>({
    resolver: zodResolver(createCableFormSchema(registry, unitSystem, sourceLengthCm)),
    defaultValues: initialValues,
  });
  const { control } = form;
  const scroll = useFormScroll();
  const { submitForm, ...formState } = useFormSubmit(form, scroll.scrollToFirstError);
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(formState);

  const saveAndClose = (fields: CableFields): ClosingAction<CableRevision[]> => ({
    perform: () => saveCable(fields),
    getToast: () => ({ title: "Cable saved" }),
    close: () => leaveScreen(navigateBack),
  });

  const saveAndAddAnother = (fields: CableFields): ClosingAction<CableRevision[]> => ({
    perform: () => saveCable(fields),
    getToast: () => ({ title: `${fields.name} saved` }),
    close() {
      Keyboard.dismiss();
      onAddAnother?.({
        ...createBlankCableForm(unitSystem),
        locationId: fields.locationId,
        length: { text: "", unit: form.getValues("length").unit },
      });
    },
  });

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
      {onAddAnother && (
        <Button
          variant="secondary"
          label="Save and add another"
          onPress={() => submitForm(saveAndAddAnother)}
        />
      )}
      <Button label="Save" isBusy={formState.isBusy} onPress={() => submitForm(saveAndClose)} />
    </ButtonRow>
  );

  return (
    <FormScreen title={title} actions={favouriteToggle} scroll={scroll} footer={footer}>
      <EndsField control={control} />
      <View onLayout={scroll.trackField("length")}>
        <LengthField control={control} />
      </View>
      <View onLayout={scroll.trackField("colour")}>
        <ColourField control={control} />
      </View>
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
