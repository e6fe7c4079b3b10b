import type { Lookups } from "@/data/lookups";
import {
  type Cable,
  CONDITION_LABELS,
  MAX_PURPOSE_LENGTH,
  RETIRE_REASON_LABELS,
} from "@/domain/cable/cable";
import { formatConnectorPair } from "@/domain/connector/connectorRegistry";
import { formatLength } from "@/domain/length/length";
import { formatLocationPath } from "@/domain/location/location";
import { findCableColour } from "@/theme/cableColours";
import { conditionTones, type Tone } from "@/theme/tokens";

interface CableDescription {
  /** The purpose, or else the first line of the notes. Empty when there is neither. */
  detail: string;
  /** The length and the location. */
  subtitle: string;
  /** The retirement reason, or a condition that needs attention. */
  badge: { text: string; tone: Tone } | undefined;
  /** The accessible name, which puts the thumbnail into words. */
  label: string;
}

function getBadge({ retiredReason, condition }: Cable): CableDescription["badge"] {
  if (retiredReason) return { text: RETIRE_REASON_LABELS[retiredReason], tone: "secondary" };
  if (condition === "new" || condition === "good") return undefined;
  return { text: CONDITION_LABELS[condition], tone: conditionTones[condition] };
}

export function describeCable(
  cable: Cable,
  { registry, locations, unitSystem }: Lookups,
): CableDescription {
  const ends = formatConnectorPair([cable.endA, cable.endB], registry);
  const detail =
    cable.purpose || (cable.notes.slice(0, MAX_PURPOSE_LENGTH).split(/[\r\n]/)[0] ?? "");
  const length = cable.lengthCm === null ? "" : formatLength(cable.lengthCm, unitSystem);
  const location = formatLocationPath(locations, cable.locationId);
  const badge = getBadge(cable);
  // The thumbnail cannot draw a free-text colour, so the subtitle names it.
  const freeTextColour = findCableColour(cable.colour) ? "" : cable.colour;
  return {
    detail,
    subtitle: [length, freeTextColour, location].filter(Boolean).join(" · "),
    badge,
    label: [
      cable.name,
      ends !== cable.name && ends,
      detail,
      cable.colour,
      length,
      badge?.text,
      location,
    ]
      .filter(Boolean)
      .join(", "),
  };
}
