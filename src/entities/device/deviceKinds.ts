import type { IconName } from "@/components/controls/Icon";
import type { ConnectorKey } from "@/domain/connector/connector";
import { countPorts, type Device, type DeviceKind } from "@/domain/device/device";
import { formatCount } from "@/domain/format";

interface DeviceKindDisplay {
  label: string;
  groupTitle: string;
  icon: IconName;
}

export const DEVICE_KIND_DISPLAY: Record<DeviceKind, DeviceKindDisplay> = {
  phone: { label: "Phone", groupTitle: "Phones", icon: "phone-portrait-outline" },
  laptop: { label: "Laptop", groupTitle: "Laptops", icon: "laptop-outline" },
  tablet: { label: "Tablet", groupTitle: "Tablets", icon: "tablet-landscape-outline" },
  console: { label: "Console", groupTitle: "Consoles", icon: "game-controller-outline" },
  camera: { label: "Camera", groupTitle: "Cameras", icon: "camera-outline" },
  desktop: { label: "Desktop", groupTitle: "Desktops", icon: "desktop-outline" },
  audio: { label: "Audio", groupTitle: "Audio", icon: "headset-outline" },
  other: { label: "Other", groupTitle: "Other", icon: "hardware-chip-outline" },
};

/** The ports that the form offers as one-tap chips. */
export const SUGGESTED_PORTS_BY_KIND: Record<DeviceKind, readonly ConnectorKey[]> = {
  phone: ["usb-c", "lightning", "micro-usb", "audio-3-5mm"],
  laptop: ["usb-c", "usb-a", "hdmi", "audio-3-5mm", "magsafe-3", "dc-barrel", "rj45"],
  tablet: ["usb-c", "lightning", "micro-usb", "audio-3-5mm"],
  console: ["hdmi", "usb-a", "usb-c", "rj45", "iec-c7"],
  camera: ["usb-c", "micro-usb", "mini-usb", "micro-hdmi", "mini-hdmi", "audio-3-5mm"],
  desktop: ["usb-a", "usb-c", "hdmi", "displayport", "rj45", "audio-3-5mm", "iec-c13"],
  audio: ["audio-3-5mm", "usb-c", "rca", "toslink", "audio-6-35mm", "xlr"],
  other: ["hdmi", "usb-a", "usb-c", "displayport", "rj45", "toslink", "iec-c13"],
};

/** Returns "Laptop · 5 ports". */
export function describeDevice({ kind, ports }: Device): string {
  return `${DEVICE_KIND_DISPLAY[kind].label} · ${formatCount(countPorts(ports), "port")}`;
}
