import type { CatalogueSnapshot } from "@/domain/catalogue";
import type { CustomConnector } from "@/domain/connector/connector";
import { getConnectorRegistry } from "@/domain/connector/connectorRegistry";
import {
  type CableSample,
  createSampleCable,
  createSampleDevice,
  createSampleLocation,
} from "./sampleRecords";

const connectors: CustomConnector[] = [
  { key: "custom-led", label: "4-pin LED", family: "other", builtIn: false },
  { key: "custom-watch", label: "Watch puck", family: "power", builtIn: false },
];

const locations = [
  createSampleLocation("study", "Study", "room"),
  createSampleLocation("drawer-2", "Drawer 2", "drawer", "study"),
  createSampleLocation("spares", "Spares", "box", "study"),
  createSampleLocation("hall", "Hall", "room"),
  createSampleLocation("grey-box", "Grey box", "box", "hall"),
  createSampleLocation("living-room", "Living room", "room"),
  createSampleLocation("tv-unit", "TV unit", "drawer", "living-room"),
  createSampleLocation("travel-bag", "Travel bag", "bag"),
  createSampleLocation("work-bag", "Work bag", "bag"),
  createSampleLocation("camping-box", "Camping box", "box"),
];

const devices = [
  createSampleDevice("phone", "My phone", "phone", { "usb-c": 1 }),
  createSampleDevice("old-phone", "Old phone", "phone", { lightning: 1, "audio-3-5mm": 1 }),
  createSampleDevice("laptop", "Work laptop", "laptop", {
    "usb-c": 2,
    "magsafe-3": 1,
    hdmi: 1,
    "audio-3-5mm": 1,
  }),
  createSampleDevice("macbook", "MacBook Air", "laptop", {
    "usb-c": 2,
    "magsafe-3": 1,
    "audio-3-5mm": 1,
  }),
  createSampleDevice("console", "Games console", "console", {
    hdmi: 1,
    rj45: 1,
    "iec-c7": 1,
    "usb-a": 3,
  }),
  createSampleDevice("camera", "Camera", "camera", { "micro-usb": 1, "micro-hdmi": 1 }),
  createSampleDevice("tv", "Lounge TV", "display", { hdmi: 3, "usb-a": 2, toslink: 1, rj45: 1 }),
  createSampleDevice("monitor", "Old monitor", "display", { dvi: 1 }),
  createSampleDevice("charger", "Wall charger", "charger", { "usb-c": 2, "usb-a": 1 }),
  createSampleDevice("speaker", "Speaker", "audio", { "audio-3-5mm": 1, "micro-usb": 1 }),
  createSampleDevice("router", "Router", "other", { rj45: 4, "dc-barrel": 1 }),
  createSampleDevice("lamp", "Desk lamp", "other", {}),
];

/** Newest first. */
const cableSamples: CableSample[] = [
  {
    name: "Desk charger",
    endA: "usb-c",
    endB: "usb-c",
    lengthCm: 200,
    colour: "White",
    locationId: "drawer-2",
    favourite: true,
    purpose: "Laptop and phone",
    condition: "new",
  },
  {
    name: "HDMI TV",
    endA: "hdmi",
    endB: "hdmi",
    lengthCm: 300,
    colour: "Black",
    locationId: "tv-unit",
  },
  {
    endA: "usb-c",
    endB: "usb-a",
    lengthCm: 50,
    colour: "Red",
    condition: "worn",
    locationId: "grey-box",
  },
  {
    name: "Projector lead",
    endA: "usb-c",
    endB: "displayport",
    lengthCm: 180,
    colour: "Grey",
    locationId: "work-bag",
    favourite: true,
    purpose: "Slides at the office",
    notes: "4K at 60 Hz",
  },
  {
    name: "Router patch lead",
    endA: "rj45",
    endB: "rj45",
    lengthCm: 500,
    colour: "Yellow",
    locationId: "drawer-2",
    favourite: true,
  },
  {
    name: "Monitor power",
    endA: "iec-c13",
    endB: "mains-uk",
    lengthCm: 180,
    colour: "Black",
    locationId: "spares",
  },
  {
    endA: "hdmi",
    endB: "hdmi",
    lengthCm: 150,
    colour: "Blue",
    condition: "faulty",
    locationId: "grey-box",
  },
  { endA: "usb-c", endB: "usb-c", lengthCm: 100, colour: "Black", locationId: "travel-bag" },
  { name: "Car aux", endA: "audio-3-5mm", endB: "audio-3-5mm", lengthCm: 120, colour: "Green" },
  {
    name: "Bedside charger",
    endA: "lightning",
    endB: "usb-a",
    lengthCm: 100,
    colour: "White",
    condition: "worn",
  },
  {
    name: "Printer lead",
    endA: "usb-a",
    endB: "usb-b",
    lengthCm: 180,
    colour: "Beige",
    locationId: "spares",
  },
  {
    name: "Console power",
    endA: "iec-c7",
    endB: "mains-uk",
    lengthCm: 150,
    colour: "Black",
    locationId: "tv-unit",
  },
  {
    name: "Soundbar optical",
    endA: "toslink",
    endB: "toslink",
    lengthCm: 100,
    colour: "Orange",
    condition: "new",
    locationId: "tv-unit",
  },
  {
    name: "Router power",
    endA: "dc-barrel",
    endB: "mains-uk",
    lengthCm: 150,
    colour: "Black",
    locationId: "hall",
  },
  {
    name: "Watch charger",
    endA: "custom-watch",
    endB: "usb-a",
    lengthCm: 100,
    colour: "Silver braid",
    locationId: "travel-bag",
  },
  { endA: "rj45", endB: "rj45", lengthCm: 1000, colour: "Purple", locationId: "spares" },
  {
    name: "Old GPS lead",
    endA: "usb-a",
    endB: "mini-usb",
    lengthCm: 75,
    colour: "Black",
    locationId: "study",
  },
  {
    name: "Frayed charger",
    endA: "lightning",
    endB: "usb-a",
    lengthCm: 100,
    colour: "White",
    condition: "faulty",
    retiredReason: "broken",
    retiredNote: "Split at the phone end",
  },
  {
    endA: "vga",
    endB: "vga",
    lengthCm: 200,
    colour: "Blue",
    locationId: "spares",
    retiredReason: "given-away",
  },
  { endA: "usb-c", endB: "hdmi-socket", lengthCm: null, colour: "Grey", locationId: "work-bag" },
  {
    endA: "hdmi",
    endB: "dvi",
    lengthCm: 200,
    colour: "Black",
    condition: "faulty",
    locationId: "spares",
  },
  {
    name: "Old iPod lead",
    endA: "usb-a",
    endB: "apple-30-pin",
    lengthCm: 100,
    colour: "Black",
    purpose: "Kitchen dock",
    locationId: "drawer-2",
  },
  ...Array<CableSample>(3).fill({
    endA: "rj45",
    endB: "rj45",
    lengthCm: 200,
    colour: "Yellow",
    locationId: "spares",
  }),
];

/** A small household's catalogue, for screenshots and for trying the app. */
export function createDemoCatalogue(): CatalogueSnapshot {
  const registry = getConnectorRegistry(connectors);
  const cables = cableSamples.map((sample, index) =>
    createSampleCable(`cable-${index}`, index * 7, sample, registry),
  );
  return { cables, connectors, devices, locations, settings: { unit: "metric" } };
}
