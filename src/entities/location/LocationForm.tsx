import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { Chip } from "@/components/controls/Chip";
import { ChipScroller } from "@/components/controls/ChipScroller";
import { IconChoiceGrid } from "@/components/controls/IconChoiceGrid";
import { Field } from "@/components/form/Field";
import { TextField } from "@/components/form/TextField";
import { useFormSubmit } from "@/components/form/useFormSubmit";
import type { ClosingAction } from "@/components/form/useSubmitLock";
import { SheetForm } from "@/components/overlay/SheetForm";
import { useSaveLocation } from "@/data/locationMutations";
import { useLookups } from "@/data/lookups";
import {
  isRoom,
  LOCATION_KINDS,
  type Location,
  type LocationFields,
  MAX_LOCATION_NAME_LENGTH,
} from "@/domain/location/location";
import { createLocationFormSchema } from "@/domain/location/locationForm";
import { LOCATION_KIND_DISPLAY } from "./locationKinds";

interface LocationFormProps {
  /** The location to edit. Without it the form creates one, named `initialName` at first. */
  location?: Location;
  initialName?: string;
  onSaved: (location: Location) => void;
  onCancel: () => void;
}

/** The sheet content that adds or edits a location. */
export function LocationForm({
  location,
  initialName = "",
  onSaved,
  onCancel,
}: LocationFormProps): ReactElement {
  const { locations } = useLookups();
  const saveLocation = useSaveLocation();
  const form = useForm<LocationFields>({
    resolver: zodResolver(createLocationFormSchema(locations, location?.id)),
    defaultValues: location ?? { name: initialName, kind: "box", parentId: null },
  });
  const kind = useController({ control: form.control, name: "kind" });
  const parent = useController({ control: form.control, name: "parentId" });
  const { submitForm, ...formState } = useFormSubmit(form);

  const createSaveAction = (fields: LocationFields): ClosingAction<Location> => ({
    perform: () => saveLocation({ id: location?.id, fields }),
    close: onSaved,
  });

  // The current parent comes first, so that it is visible without scrolling.
  const rooms = locations
    .filter((other) => isRoom(other) && other.id !== location?.id)
    .sort(
      (first, second) =>
        Number(second.id === location?.parentId) - Number(first.id === location?.parentId),
    );

  return (
    <SheetForm
      {...formState}
      title={location ? "Edit location" : "New location"}
      onSave={() => submitForm(createSaveAction)}
      onCancel={onCancel}
    >
      <TextField
        control={form.control}
        name="name"
        label="Location name"
        placeholder="Study, Drawer 2, Travel bag…"
        characterLimit={MAX_LOCATION_NAME_LENGTH}
      />
      <Field label="Kind" error={kind.fieldState.error?.message}>
        <IconChoiceGrid
          label="Kind"
          options={LOCATION_KINDS}
          display={LOCATION_KIND_DISPLAY}
          columnCount={LOCATION_KINDS.length}
          minCellWidth={59}
          value={kind.field.value}
          onChange={kind.field.onChange}
        />
      </Field>
      {kind.field.value !== "room" && rooms.length > 0 && (
        <Field label="In room" error={parent.fieldState.error?.message}>
          <ChipScroller
            items={[{ id: null, name: "No room" }, ...rooms]}
            getKey={({ id }) => id ?? ""}
            renderChip={({ id, name }) => (
              <Chip
                role="radio"
                text={name}
                isSelected={id === parent.field.value}
                onPress={() => parent.field.onChange(id)}
              />
            )}
          />
        </Field>
      )}
    </SheetForm>
  );
}
