import { removeRecord, upsertRecord } from "@/domain/catalogue";
import { applyDeviceFields, type Device, type DeviceFields } from "@/domain/device/device";
import { findRecord } from "@/domain/record";
import { assertRecordLimit, type Mutate, useCatalogueMutation } from "./catalogueMutation";

/** Creates a device when `id` is undefined. */
export function useSaveDevice(): Mutate<{ id?: string; fields: DeviceFields }, Device> {
  return useCatalogueMutation("Couldn’t save the device", async (context, { id, fields }) => {
    const { services, repository, catalogue, timestamp } = context;
    const stamp = { id: id ?? services.generateId(), timestamp };
    const existing = findRecord(catalogue.devices, id);
    const device = applyDeviceFields(existing, fields, stamp, services.generateId);
    const devices = upsertRecord(catalogue.devices, device);
    assertRecordLimit(devices, "devices");
    assertRecordLimit(
      devices.flatMap(({ ports }) => ports),
      "ports",
    );
    await repository.devices.save(device);
    context.setCatalogue({ ...catalogue, devices });
    return device;
  });
}

export function useDeleteDevice(): Mutate<string, boolean> {
  return useCatalogueMutation("Couldn’t delete the device", async (context, id: string) => {
    const { repository, catalogue } = context;
    await repository.devices.delete(id);
    context.setCatalogue({ ...catalogue, devices: removeRecord(catalogue.devices, id) });
    return true;
  });
}
