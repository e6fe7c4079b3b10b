import type { IconName } from "@/components/controls/Icon";
import type { ConnectorKey } from "@/domain/connector/connector";
import { countPorts, type Device, type DeviceKind } from "@/domain/device/device";
import { formatCount } from "@/domain/format";
import { searchItems } from "@/domain/search/searchItems";

interface DeviceKindDisplay {
  label: string;
  groupTitle: string;
  icon: IconName;
  /** Says which devices are of this kind. */
  hint: string;
  /** The ports that the form offers as one-tap chips. */
  suggestedPorts: readonly ConnectorKey[];
}

export const DEVICE_KIND_DISPLAY: Record<DeviceKind, DeviceKindDisplay> = {
  phone: {
    label: "Phone",
    groupTitle: "Phones",
    icon: "phone-portrait-outline",
    hint: "A mobile phone.",
    suggestedPorts: ["usb-c", "lightning", "micro-usb", "audio-3-5mm"],
  },
  laptop: {
    label: "Laptop",
    groupTitle: "Laptops",
    icon: "laptop-outline",
    hint: "A laptop or Chromebook.",
    suggestedPorts: ["usb-c", "usb-a", "hdmi", "audio-3-5mm", "magsafe-3", "dc-barrel", "rj45"],
  },
  tablet: {
    label: "Tablet",
    groupTitle: "Tablets",
    icon: "tablet-landscape-outline",
    hint: "A tablet or e-reader.",
    suggestedPorts: ["usb-c", "lightning", "micro-usb", "audio-3-5mm"],
  },
  desktop: {
    label: "Desktop",
    groupTitle: "Desktops",
    icon: "desktop-outline",
    hint: "A computer that stays on the desk. Its monitor is a Screen.",
    suggestedPorts: ["usb-a", "usb-c", "hdmi", "displayport", "rj45", "audio-3-5mm", "iec-c13"],
  },
  display: {
    label: "Screen",
    groupTitle: "Screens",
    icon: "tv-outline",
    hint: "A TV, monitor or projector.",
    suggestedPorts: [
      "hdmi",
      "displayport",
      "usb-c",
      "usb-a",
      "vga",
      "toslink",
      "audio-3-5mm",
      "rj45",
      "iec-c13",
    ],
  },
  console: {
    label: "Console",
    groupTitle: "Consoles",
    icon: "game-controller-outline",
    hint: "A games console, handheld or streaming box.",
    suggestedPorts: ["hdmi", "usb-a", "usb-c", "rj45", "iec-c7"],
  },
  camera: {
    label: "Camera",
    groupTitle: "Cameras",
    icon: "camera-outline",
    hint: "A camera or camcorder.",
    suggestedPorts: ["usb-c", "micro-usb", "mini-usb", "micro-hdmi", "mini-hdmi", "audio-3-5mm"],
  },
  audio: {
    label: "Audio",
    groupTitle: "Audio",
    icon: "headset-outline",
    hint: "Headphones, a speaker, soundbar, amplifier or instrument.",
    suggestedPorts: ["audio-3-5mm", "usb-c", "hdmi", "rca", "toslink", "audio-6-35mm", "xlr"],
  },
  charger: {
    label: "Charger",
    groupTitle: "Chargers",
    icon: "flash-outline",
    hint: "A wall charger, power bank or power supply with ports.",
    suggestedPorts: ["usb-c", "usb-a", "micro-usb"],
  },
  other: {
    label: "Other",
    groupTitle: "Other",
    icon: "hardware-chip-outline",
    hint: "A router, printer, hard drive or anything else.",
    suggestedPorts: ["usb-c", "usb-a", "micro-usb", "usb-b", "hdmi", "rj45", "dc-barrel"],
  },
};

/** Returns "Laptop · 5 ports". */
export function describeDevice({ kind, ports }: Device): string {
  return `${DEVICE_KIND_DISPLAY[kind].label} · ${formatCount(countPorts(ports), "port")}`;
}

export function searchDevices(devices: readonly Device[], query: string): readonly Device[] {
  return searchItems(devices, query, ({ name, kind, notes }) => [
    name,
    DEVICE_KIND_DISPLAY[kind].label,
    notes,
  ]);
}
