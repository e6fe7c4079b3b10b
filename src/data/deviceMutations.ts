import { getConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { applyDeviceFields, type Device, type DeviceFields } from "@/domain/device/device";
import { createDeviceFormSchema } from "@/domain/device/deviceForm";
import { findRecord } from "@/domain/record";
import { UserError } from "@/domain/userError";
import {
  assertValidFields,
  commitChanges,
  type Mutate,
  requireRecord,
  useCatalogueMutation,
} from "./catalogueMutation";

/** Creates a device when `id` is undefined. */
export function useSaveDevice(): Mutate<{ id?: string; fields: DeviceFields }, Device> {
  return useCatalogueMutation("Couldn’t save the device", async (context, { id, fields }) => {
    const { services, catalogue, timestamp } = context;
    const existing = id ? requireRecord(findRecord(catalogue.devices, id), "device") : undefined;
    assertValidFields(createDeviceFormSchema(catalogue.devices, id), fields);
    const registry = getConnectorRegistry(catalogue.connectors);
    if (!fields.ports.every((port) => registry.hasConnector(port.connector))) {
      throw new UserError("The connector of one of its ports has been deleted.");
    }

    const stamp = { id: id ?? services.generateId(), timestamp };
    const device = applyDeviceFields(existing, fields, stamp, services.generateId);
    await commitChanges(context, { devices: { saved: [device] } });
    return device;
  });
}

export function useDeleteDevice(): Mutate<string, void> {
  return useCatalogueMutation("Couldn’t delete the device", (context, id) =>
    commitChanges(context, { devices: { deletedKeys: [id] } }),
  );
}
