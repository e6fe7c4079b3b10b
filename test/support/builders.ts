import type { Cable } from "@/domain/cable/cable";
import { type CatalogueSnapshot, createCatalogue, EMPTY_SNAPSHOT } from "@/domain/catalogue";
import type { CustomConnector } from "@/domain/connector/connector";
import { getConnectorRegistry } from "@/domain/connector/connectorRegistry";
import type { Device } from "@/domain/device/device";
import type { Location } from "@/domain/location/location";

export const TIMESTAMP = "2027-01-03T18:20:00.000Z";
export const BUILT_IN_REGISTRY = getConnectorRegistry([]);

let recordCount = 0;

function generateId(prefix: string) {
  recordCount++;
  return `${prefix}-${String(recordCount).padStart(6, "0")}`;
}

/** Returns the timestamp of midnight on `day` of January 2027. */
export function getTimestamp(day: number) {
  return new Date(Date.UTC(2027, 0, day)).toISOString();
}

export function buildCable(overrides: Partial<Cable> = {}): Cable {
  return {
    id: generateId("cable"),
    name: "Desk charger",
    category: "usb-c",
    endA: "usb-c",
    endB: "usb-c",
    lengthCm: 100,
    colour: "",
    purpose: "",
    condition: "good",
    locationId: null,
    notes: "",
    favourite: false,
    status: "active",
    retiredReason: null,
    retiredNote: null,
    retiredAt: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    lastViewedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildHdmiCable(overrides: Partial<Cable> = {}) {
  return buildCable({
    name: "HDMI TV",
    category: "hdmi",
    endA: "hdmi",
    endB: "hdmi",
    ...overrides,
  });
}

export function buildRetiredCable(overrides: Partial<Cable> = {}) {
  return buildCable({
    name: "Frayed lead",
    status: "retired",
    retiredReason: "broken",
    retiredAt: TIMESTAMP,
    ...overrides,
  });
}

/** Builds a device with one port for each of `connectors`. */
export function buildDevice(connectors: string[] = [], overrides: Partial<Device> = {}): Device {
  const id = overrides.id ?? generateId("device");
  return {
    id,
    name: "Work laptop",
    kind: "laptop",
    notes: "",
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ports: connectors.map((connector) => ({
      id: generateId("port"),
      deviceId: id,
      connector,
      count: 1,
    })),
    ...overrides,
  };
}

export function buildLocation(overrides: Partial<Location> = {}): Location {
  return {
    id: generateId("location"),
    name: "Drawer 2",
    kind: "drawer",
    parentId: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** Builds the room "Study" and the "Drawer 2" inside it. */
export function buildRoomWithDrawer() {
  const room = buildLocation({ name: "Study", kind: "room" });
  const drawer = buildLocation({ parentId: room.id });
  return { room, drawer, locations: [room, drawer] };
}

export function buildConnector(overrides: Partial<CustomConnector> = {}): CustomConnector {
  return {
    key: generateId("custom"),
    label: "Watch puck",
    family: "other",
    builtIn: false,
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<CatalogueSnapshot> = {}): CatalogueSnapshot {
  return { ...EMPTY_SNAPSHOT, ...overrides };
}

export function buildCatalogue(overrides: Partial<CatalogueSnapshot> = {}) {
  return createCatalogue(buildSnapshot(overrides), "metric");
}

/** Builds a snapshot with one record of every type, each referring to the others. */
export function buildLinkedSnapshot() {
  const { room, drawer, locations } = buildRoomWithDrawer();
  const connector = buildConnector();
  const cable = buildCable({ endB: connector.key, locationId: drawer.id });
  const device = buildDevice(["usb-c", connector.key]);
  const snapshot = buildSnapshot({
    cables: [cable],
    connectors: [connector],
    devices: [device],
    locations,
    settings: { unit: "metric", listSort: "name", listFilters: {} },
  });
  return { snapshot, room, drawer, connector, cable, device };
}

export function getNames(records: readonly { name: string }[]) {
  return records.map((record) => record.name);
}
