import type { IconName } from "@/components/controls/Icon";
import {
  isServed,
  type PurposeResult,
  type PurposeStatus,
} from "@/domain/compatibility/connectionCheck";
import type { Purpose } from "@/domain/compatibility/connectionRules";
import { countWorkingCables } from "@/domain/compatibility/fitRows";
import { formatCount } from "@/domain/format";
import type { Tone } from "@/theme/tokens";

interface PurposeDisplay {
  title: string;
  icon: IconName;
}

export const PURPOSE_DISPLAY: Record<Purpose, PurposeDisplay> = {
  picture: { title: "Picture", icon: "tv-outline" },
  charging: { title: "Charging", icon: "flash-outline" },
  data: { title: "Charging and data", icon: "swap-horizontal-outline" },
  sound: { title: "Sound", icon: "volume-medium-outline" },
  network: { title: "Network", icon: "globe-outline" },
  other: { title: "Other", icon: "ellipsis-horizontal" },
};

const STATUS_DISPLAY: Record<PurposeStatus, { verdict: string; summary?: string }> = {
  direct: { verdict: "You have a cable" },
  route: { verdict: "You have an adapter and a cable", summary: "With an adapter" },
  faulty: { verdict: "Only faulty cables", summary: "Only faulty cables" },
  none: { verdict: "No cable", summary: "No cable" },
};

export interface PurposeDescription {
  /** "You have a cable for picture" */
  verdict: string;
  /** "2 cables" */
  summary: string;
  /** "Picture: 2 cables" */
  titledSummary: string;
  tone: Tone;
}

/** `result` is undefined for two devices that have no main purpose. */
export function describePurpose(result: PurposeResult | undefined): PurposeDescription {
  if (!result) {
    const summary = "No known cable";
    return {
      verdict: "Coilbox doesn’t know a cable for these two",
      summary,
      titledSummary: summary,
      tone: "muted",
    };
  }
  const { title } = PURPOSE_DISPLAY[result.purpose];
  const { verdict, summary = formatCount(countWorkingCables(result.groups), "cable") } =
    STATUS_DISPLAY[result.status];
  return {
    verdict: result.purpose === "other" ? verdict : `${verdict} for ${title.toLowerCase()}`,
    summary,
    titledSummary: `${title}: ${summary.toLowerCase()}`,
    tone: isServed(result) ? "success" : "warning",
  };
}
