import { sumBy } from "es-toolkit";
import { z } from "zod";
import { groupItems } from "@/domain/collections";
import type { ConnectorKey } from "@/domain/connector/connector";
import { idSchema, MAX_NOTES_LENGTH, type RecordStamp, timestampSchema } from "@/domain/record";
import { createNameSchema, createTextSchema } from "@/domain/text";

export const DEVICE_KINDS = [
  "phone",
  "laptop",
  "tablet",
  "desktop",
  "display",
  "console",
  "camera",
  "audio",
  "charger",
  "other",
] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

export const MAX_DEVICE_NAME_LENGTH = 60;
export const MAX_PORT_COUNT = 16;

const PORT_COUNT_MESSAGE = `Use a whole number from 1 to ${MAX_PORT_COUNT}`;

const portFieldsSchema = z.object({
  connector: z.string(),
  count: z
    .int(PORT_COUNT_MESSAGE)
    .min(1, PORT_COUNT_MESSAGE)
    .max(MAX_PORT_COUNT, PORT_COUNT_MESSAGE),
});
export type PortFields = z.infer<typeof portFieldsSchema>;

export const portSchema = z.object({ id: idSchema, deviceId: idSchema, ...portFieldsSchema.shape });
export type Port = z.infer<typeof portSchema>;

export const deviceRecordSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_DEVICE_NAME_LENGTH),
  kind: z.enum(DEVICE_KINDS),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** A device as the database and the export file hold it, with its ports in a separate table. */
export type DeviceRecord = z.infer<typeof deviceRecordSchema>;

export interface Device extends DeviceRecord {
  /** At most one per connector, in the order that the user added them. */
  ports: Port[];
}

export const deviceFieldsSchema = deviceRecordSchema
  .pick({ name: true, kind: true, notes: true })
  .extend({ ports: z.array(portFieldsSchema) });
export type DeviceFields = z.infer<typeof deviceFieldsSchema>;

export function countPorts(ports: readonly PortFields[]): number {
  return sumBy(ports, (port) => port.count);
}

export function hasPort(ports: readonly PortFields[], connector: ConnectorKey): boolean {
  return ports.some((port) => port.connector === connector);
}

/** Adds a row for `connector`, or raises the count of its row up to `MAX_PORT_COUNT`. */
export function addPort(ports: readonly PortFields[], connector: ConnectorKey): PortFields[] {
  if (!hasPort(ports, connector)) return [...ports, { connector, count: 1 }];
  return ports.map((port) =>
    port.connector === connector
      ? { ...port, count: Math.min(port.count + 1, MAX_PORT_COUNT) }
      : port,
  );
}

/** Lowers the count of the row for `connector`, and removes the row at zero. */
export function removePort(ports: readonly PortFields[], connector: ConnectorKey): PortFields[] {
  return ports
    .map((port) => (port.connector === connector ? { ...port, count: port.count - 1 } : port))
    .filter((port) => port.count > 0);
}

/** Builds the device to store. A port that `existing` already has keeps its id. */
export function applyDeviceFields(
  existing: Device | undefined,
  fields: DeviceFields,
  { id, timestamp }: RecordStamp,
  generateId: () => string,
): Device {
  const ports = fields.ports.map(({ connector, count }) => ({
    id: existing?.ports.find((port) => port.connector === connector)?.id ?? generateId(),
    deviceId: id,
    connector,
    count,
  }));
  return {
    id,
    ...fields,
    ports,
    createdAt: existing?.createdAt ?? timestamp,
    updatedAt: timestamp,
  };
}

export function joinDevicePorts(
  records: readonly DeviceRecord[],
  ports: readonly Port[],
): Device[] {
  const portsByDeviceId = groupItems(ports, (port) => port.deviceId);
  return records.map((record) => ({ ...record, ports: portsByDeviceId.get(record.id) ?? [] }));
}
