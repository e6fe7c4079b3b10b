import { z } from "zod";
import { normalizeName } from "@/domain/text";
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
  const isUnique = (name: string): boolean =>
    devices.every(
      (other) => other.id === editedId || normalizeName(other.name) !== normalizeName(name),
    );
  return deviceFieldsSchema.extend({
    kind: z.enum(DEVICE_KINDS).nullable().pipe(z.enum(DEVICE_KINDS, "Choose a kind")),
    name: deviceFieldsSchema.shape.name.refine(
      isUnique,
      "You already have a device with this name",
    ),
  });
}
