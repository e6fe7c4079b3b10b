import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Button } from "@/components/controls/Button";
import { IconChoiceGrid } from "@/components/controls/IconChoiceGrid";
import { Field } from "@/components/form/Field";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { useFormScroll } from "@/components/form/useFormScroll";
import { useFormSubmit } from "@/components/form/useFormSubmit";
import type { ClosingAction } from "@/components/form/useSubmitLock";
import { useUnsavedChangesGuard } from "@/components/form/useUnsavedChangesGuard";
import { ConfirmDialog } from "@/components/overlay/ConfirmDialog";
import { navigateBack } from "@/components/screen/navigation";
import { useCatalogue } from "@/data/catalogueQuery";
import { useDeleteDevice, useSaveDevice } from "@/data/deviceMutations";
import {
  DEVICE_KINDS,
  type Device,
  type DeviceFields,
  MAX_DEVICE_NAME_LENGTH,
} from "@/domain/device/device";
import { createDeviceFormSchema, type DeviceFormValues } from "@/domain/device/deviceForm";
import { MAX_NOTES_LENGTH } from "@/domain/record";
import { DEVICE_KIND_DISPLAY } from "@/entities/device/deviceKinds";
import { PortsField } from "./PortsField";

function getInitialValues(device: Device | undefined): DeviceFormValues {
  if (!device) return { name: "", kind: null, notes: "", ports: [] };
  const ports = device.ports.map(({ connector, count }) => ({ connector, count }));
  return { name: device.name, kind: device.kind, notes: device.notes, ports };
}

interface DeviceFormProps {
  /** The device to edit. Without it the form creates one. */
  device?: Device;
  /** Leaves the form after a save. */
  onSaved?: (device: Device) => void;
}

export function DeviceForm({ device, onSaved = navigateBack }: DeviceFormProps): ReactElement {
  const { devices } = useCatalogue();
  const saveDevice = useSaveDevice();
  const deleteDevice = useDeleteDevice();
  const [isDeleting, setIsDeleting] = useState(false);

  const form = useForm<DeviceFormValues, unknown, DeviceFields>({
    resolver: zodResolver(createDeviceFormSchema(devices, device?.id)),
    defaultValues: getInitialValues(device),
  });
  const { field: kind, fieldState: kindState } = useController({
    control: form.control,
    name: "kind",
  });
  const { field: ports } = useController({ control: form.control, name: "ports" });
  const scroll = useFormScroll();
  const { submitForm, ...formState } = useFormSubmit(form, scroll.scrollToFirstError);
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(formState);

  const createSaveAction = (fields: DeviceFields): ClosingAction<Device> => ({
    perform: () => saveDevice({ id: device?.id, fields }),
    getToast: () => ({ title: "Device saved" }),
    close: (savedDevice) => leaveScreen(() => onSaved(savedDevice)),
  });

  return (
    <FormScreen
      title={device ? "Edit device" : "Add device"}
      scroll={scroll}
      footer={
        <Button
          label="Save"
          isBusy={formState.isBusy}
          onPress={() => submitForm(createSaveAction)}
        />
      }
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Work laptop, Lounge TV…"
        characterLimit={MAX_DEVICE_NAME_LENGTH}
      />
      <Field label="Kind" error={kindState.error?.message}>
        <IconChoiceGrid
          label="Kind"
          options={DEVICE_KINDS}
          display={DEVICE_KIND_DISPLAY}
          columnCount={5}
          minCellWidth={66}
          value={kind.value}
          onChange={kind.onChange}
        />
        <AppText variant="caption" tone="muted">
          {kind.value
            ? DEVICE_KIND_DISPLAY[kind.value].hint
            : "The kind tells Coilbox what a cable is for."}
        </AppText>
      </Field>
      <PortsField kind={kind.value} ports={ports.value} onChange={ports.onChange} />
      <View onLayout={scroll.trackField("notes")}>
        <TextField
          control={form.control}
          name="notes"
          label="Notes"
          placeholder="Model, charger wattage…"
          characterLimit={MAX_NOTES_LENGTH}
          hint="Optional"
          multiline
        />
      </View>
      {device && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Delete device"
          onPress={() => setIsDeleting(true)}
        />
      )}
      {device && isDeleting && (
        <ConfirmDialog
          title={`Delete ${device.name}?`}
          message="The device and its ports will be removed. Your cables stay as they are."
          confirmLabel="Delete"
          onClose={() => setIsDeleting(false)}
          action={{
            perform: () => deleteDevice(device.id),
            getToast: () => ({ title: "Device deleted" }),
            close: () => leaveScreen(() => router.dismissTo("/devices")),
          }}
        />
      )}
      {discardDialog}
    </FormScreen>
  );
}
