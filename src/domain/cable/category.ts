export const CATEGORIES = [
  "usb-c",
  "usb-a",
  "lightning",
  "micro-usb",
  "hdmi",
  "displayport",
  "power",
  "audio",
  "network",
  "other",
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_LABELS: Record<Category, string> = {
  "usb-c": "USB-C",
  "usb-a": "USB-A",
  lightning: "Lightning",
  "micro-usb": "Micro-USB",
  hdmi: "HDMI",
  displayport: "DisplayPort",
  power: "Power",
  audio: "Audio",
  network: "Network",
  other: "Other",
};
