import { type Cable, createCable } from "@/domain/cable/cable";
import { applyDefaultFields } from "@/domain/cable/cableForm";
import type { ConnectorKey } from "@/domain/connector/connector";
import type { ConnectorRegistry } from "@/domain/connector/connectorRegistry";
import type { Device, DeviceKind } from "@/domain/device/device";
import type { Location, LocationKind } from "@/domain/location/location";

const LATEST_TIME_MS = Date.parse("2027-01-03T18:20:00.000Z");

function getSampleTimestamp(hoursAgo: number): string {
  return new Date(LATEST_TIME_MS - hoursAgo * 3_600_000).toISOString();
}

export type CableSample = Pick<Cable, "endA" | "endB" | "lengthCm"> & Partial<Cable>;

export function createSampleCable(
  id: string,
  hoursAgo: number,
  sample: CableSample,
  registry: ConnectorRegistry,
): Cable {
  const { endA, endB, lengthCm, name = "" } = sample;
  const derivedFields = applyDefaultFields({ endA, endB, name, category: null }, registry);
  const cable = createCable(
    {
      ...derivedFields,
      endA,
      endB,
      lengthCm,
      colour: "",
      purpose: "",
      condition: "good",
      locationId: null,
      notes: "",
      favourite: false,
    },
    { id, timestamp: getSampleTimestamp(hoursAgo) },
  );
  const retirement =
    sample.retiredReason && ({ status: "retired", retiredAt: getSampleTimestamp(0) } as const);
  return { ...cable, ...sample, ...derivedFields, ...retirement };
}

export function createSampleDevice(
  id: string,
  name: string,
  kind: DeviceKind,
  portCounts: Record<ConnectorKey, number>,
): Device {
  const ports = Object.entries(portCounts).map(([connector, count], index) => ({
    id: `${id}-port-${index}`,
    deviceId: id,
    connector,
    count,
  }));
  const timestamp = getSampleTimestamp(0);
  return { id, name, kind, notes: "", createdAt: timestamp, updatedAt: timestamp, ports };
}

export function createSampleLocation(
  id: string,
  name: string,
  kind: LocationKind,
  parentId: string | null = null,
): Location {
  return { id, name, kind, parentId, createdAt: getSampleTimestamp(0) };
}
