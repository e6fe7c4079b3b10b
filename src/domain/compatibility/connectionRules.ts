import { without } from "es-toolkit";
import type { ConnectorKey } from "@/domain/connector/connector";
import { DEVICE_KINDS, type DeviceKind } from "@/domain/device/device";

/** In screen order. */
export const PURPOSES = ["picture", "charging", "data", "sound", "network", "other"] as const;
export type Purpose = (typeof PURPOSES)[number];

/** One device of a rule: its possible kinds, and the ends that may be in it, the best first. */
interface RuleSide {
  kinds: readonly DeviceKind[];
  ends: readonly ConnectorKey[];
}

export interface ConnectionRule {
  purpose: Purpose;
  source: RuleSide;
  target: RuleSide;
  /** False for a cable that counts when it is owned but is not good advice to buy. */
  isSuggested: boolean;
  unlessSourceHasPort?: ConnectorKey;
  onlyIfTargetHasPort?: ConnectorKey;
}

type KindsAndEnds = [RuleSide["kinds"], RuleSide["ends"]];

function createRule(
  purpose: Purpose,
  [sourceKinds, sourceEnds]: KindsAndEnds,
  [targetKinds, targetEnds]: KindsAndEnds,
  options?: Partial<Omit<ConnectionRule, "purpose" | "source" | "target">>,
): ConnectionRule {
  return {
    purpose,
    source: { kinds: sourceKinds, ends: sourceEnds },
    target: { kinds: targetKinds, ends: targetEnds },
    isSuggested: true,
    ...options,
  };
}

const ANY_KIND = DEVICE_KINDS;
const ANY_BUT_CHARGER = without(DEVICE_KINDS, "charger");
const COMPUTERS = ["phone", "laptop", "tablet", "desktop"] as const;
const USB_HOSTS = [...COMPUTERS, "console"] as const;
// "other" is on both sides of most rules, because it can be any device, a TV included.
const PICTURE_SOURCES = [...COMPUTERS, "console", "camera", "other"] as const;
const SCREENS = ["display", "other"] as const;
const SOUND_TARGETS = ["audio", "display", "other"] as const;

const USB_HOST_ENDS = ["usb-c", "usb-a"];
const USB_B_ENDS = ["usb-b", "usb-3-micro-b", "usb-3-b"];
const ANALOGUE_AUDIO_ENDS = ["audio-3-5mm", "audio-2-5mm", "audio-6-35mm", "rca", "xlr"];
const DISPLAYPORT_ENDS = ["displayport", "mini-displayport"];

/** Each row is a purpose, its source and its target. A cable serves the first rule that it matches. */
export const CONNECTION_RULES: readonly ConnectionRule[] = [
  createRule("picture", [PICTURE_SOURCES, ["hdmi"]], [SCREENS, ["hdmi"]]),
  createRule(
    "picture",
    [PICTURE_SOURCES, DISPLAYPORT_ENDS],
    [SCREENS, ["displayport", "mini-displayport", "hdmi"]],
  ),
  // Ahead of USB-C, which beside a small HDMI port is often for power only.
  createRule("picture", [PICTURE_SOURCES, ["mini-hdmi", "micro-hdmi"]], [SCREENS, ["hdmi"]]),
  createRule("picture", [COMPUTERS, ["usb-c"]], [["display"], ["usb-c"]]),
  createRule("picture", [COMPUTERS, ["usb-c"]], [SCREENS, ["hdmi", "displayport"]]),
  createRule("picture", [["console"], ["usb-c"]], [SCREENS, ["hdmi", "displayport"]], {
    unlessSourceHasPort: "hdmi",
  }),
  createRule("picture", [PICTURE_SOURCES, ["dvi", "lightning"]], [SCREENS, ["hdmi"]]),
  createRule("picture", [PICTURE_SOURCES, ["hdmi"]], [["display"], ["mini-hdmi", "micro-hdmi"]]),
  createRule(
    "picture",
    [PICTURE_SOURCES, ["dvi", "hdmi", "displayport", "mini-displayport"]],
    [SCREENS, ["dvi"]],
  ),
  createRule(
    "picture",
    [PICTURE_SOURCES, ["vga", "dvi", "hdmi", "displayport", "mini-displayport"]],
    [SCREENS, ["vga"]],
  ),
  createRule(
    "picture",
    [COMPUTERS, ["usb-c"]],
    [SCREENS, ["dvi", "vga", "mini-hdmi", "mini-displayport"]],
  ),
  createRule("picture", [PICTURE_SOURCES, ["scart"]], [SCREENS, ["scart"]]),
  createRule("picture", [["console", "camera", "other"], ["rca"]], [["display"], ["rca", "scart"]]),
  createRule("picture", [["console", "other"], ["coax-f"]], [SCREENS, ["coax-f"]]),
  createRule("picture", [["console", "other"], ["coax-iec"]], [SCREENS, ["coax-iec"]]),

  createRule(
    "charging",
    [["charger", "display"], ["usb-c"]],
    [
      ["laptop", "tablet"],
      ["magsafe-3", "surface-connect"],
    ],
  ),
  createRule("charging", [["charger"], ["usb-c"]], [["laptop"], ["usb-c"]]),
  // Few laptops charge from USB-A.
  createRule("charging", [["charger"], ["usb-a"]], [["laptop"], ["usb-c"]], { isSuggested: false }),
  createRule(
    "charging",
    [["charger"], USB_HOST_ENDS],
    [ANY_KIND, ["usb-c", "lightning", "micro-usb", "mini-usb"]],
  ),
  createRule("charging", [["charger"], ["usb-a"]], [ANY_KIND, ["apple-30-pin"]]),
  createRule(
    "charging",
    [["charger"], ["dc-barrel", "usb-c", "usb-a"]],
    [ANY_KIND, ["dc-barrel"]],
    { isSuggested: false },
  ),
  createRule("charging", [ANY_KIND, USB_HOST_ENDS], [["charger"], ["micro-usb"]], {
    isSuggested: false,
  }),

  createRule("sound", [ANY_BUT_CHARGER, ["hdmi"]], [["audio"], ["hdmi"]]),
  createRule("sound", [COMPUTERS, USB_HOST_ENDS], [["audio"], ["usb-b"]]),
  // With XLR it is an audio interface or a mixer. Other audio devices often only charge by USB-C.
  createRule("sound", [COMPUTERS, USB_HOST_ENDS], [["audio"], ["usb-c"]], {
    onlyIfTargetHasPort: "xlr",
  }),
  createRule("sound", [ANY_BUT_CHARGER, ["toslink"]], [SOUND_TARGETS, ["toslink"]]),
  createRule("sound", [ANY_BUT_CHARGER, ["xlr"]], [SOUND_TARGETS, ["xlr"]]),
  createRule("sound", [ANY_BUT_CHARGER, ["audio-6-35mm"]], [SOUND_TARGETS, ["audio-6-35mm"]]),
  createRule("sound", [ANY_BUT_CHARGER, ["rca"]], [SOUND_TARGETS, ["rca"]]),
  createRule("sound", [ANY_BUT_CHARGER, ["audio-3-5mm"]], [SOUND_TARGETS, ["audio-3-5mm"]]),
  createRule("sound", [ANY_BUT_CHARGER, ["speaker-wire"]], [SOUND_TARGETS, ["speaker-wire"]]),
  createRule("sound", [ANY_BUT_CHARGER, ["midi-din"]], [SOUND_TARGETS, ["midi-din"]]),
  createRule(
    "sound",
    [ANY_BUT_CHARGER, ["audio-3-5mm"]],
    [SOUND_TARGETS, ["rca", "audio-6-35mm", "audio-2-5mm"]],
  ),
  createRule(
    "sound",
    [ANY_BUT_CHARGER, ["audio-6-35mm"]],
    [SOUND_TARGETS, ["xlr", "rca", "audio-3-5mm"]],
  ),
  createRule("sound", [ANY_BUT_CHARGER, ["rca"]], [SOUND_TARGETS, ["audio-3-5mm", "audio-6-35mm"]]),
  createRule("sound", [COMPUTERS, ["usb-c", "lightning"]], [["audio", "other"], ["audio-3-5mm"]]),
  createRule("sound", [COMPUTERS, ["usb-c", "lightning"]], [["audio"], ["rca"]]),
  createRule("sound", [COMPUTERS, USB_HOST_ENDS], [["audio"], ["midi-din"]]),
  createRule(
    "sound",
    [ANY_BUT_CHARGER, ANALOGUE_AUDIO_ENDS],
    [SOUND_TARGETS, ANALOGUE_AUDIO_ENDS],
    { isSuggested: false },
  ),
  createRule(
    "sound",
    [COMPUTERS, ["lightning", "usb-c", "usb-a"]],
    [["audio"], ANALOGUE_AUDIO_ENDS],
    { isSuggested: false },
  ),

  createRule("data", [ANY_BUT_CHARGER, ["usb-c"]], [ANY_BUT_CHARGER, ["usb-c"]]),
  createRule(
    "data",
    [ANY_BUT_CHARGER, USB_HOST_ENDS],
    [ANY_BUT_CHARGER, ["lightning", "micro-usb", "mini-usb"]],
  ),
  createRule("data", [USB_HOSTS, USB_HOST_ENDS], [ANY_BUT_CHARGER, USB_B_ENDS]),
  createRule("data", [ANY_BUT_CHARGER, USB_HOST_ENDS], [ANY_BUT_CHARGER, USB_B_ENDS], {
    isSuggested: false,
  }),
  createRule(
    "data",
    [ANY_BUT_CHARGER, ["usb-a"]],
    [
      ["phone", "tablet", "camera", "audio", "other"],
      ["usb-c", "apple-30-pin"],
    ],
  ),
  createRule("data", [["laptop", "desktop"], ["usb-a"]], [["console", "display"], ["usb-c"]]),

  createRule("network", [ANY_BUT_CHARGER, ["rj45"]], [ANY_BUT_CHARGER, ["rj45"]]),
  createRule("network", [ANY_BUT_CHARGER, ["rj11"]], [ANY_BUT_CHARGER, ["rj11"]]),
  createRule("network", [USB_HOSTS, ["usb-c", "usb-a", "lightning"]], [["other"], ["rj45"]]),
];
