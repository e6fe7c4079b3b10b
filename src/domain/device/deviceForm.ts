import { z } from "zod";
import { isSameName, refineName } from "@/domain/formNames";
import { findRecord } from "@/domain/record";
import {
  DEVICE_KINDS,
  type Device,
  type DeviceFields,
  type DeviceKind,
  deviceFieldsSchema,
} from "./device";

/** A new device has no kind until the user chooses one. */
export interface DeviceFormValues extends Omit<DeviceFields, "kind"> {
  kind: DeviceKind | null;
}

/** `editedId` is the device being edited, whose own name is no duplicate. */
export function createDeviceFormSchema(
  devices: readonly Device[],
  editedId?: string,
): z.ZodType<DeviceFields, DeviceFormValues> {
  const getConflictMessage = (name: string): string | false =>
    devices.some((other) => other.id !== editedId && isSameName(other.name, name)) &&
    "You already have a device with this name";

  return deviceFieldsSchema.extend({
    name: refineName(
      deviceFieldsSchema.shape.name,
      findRecord(devices, editedId)?.name,
      getConflictMessage,
    ),
    kind: z.enum(DEVICE_KINDS).nullable().pipe(z.enum(DEVICE_KINDS, "Choose a kind")),
  });
}
