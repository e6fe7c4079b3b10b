import { isActiveCable } from "@/domain/cable/cable";
import type { CatalogueRecords } from "@/domain/catalogue";
import { formatCount, formatCounts } from "@/domain/format";
import { findContainers } from "@/domain/location/location";

/** Tells the user what deleting the location `locationId` does to its cables and containers. */
export function describeDeletion(
  { cables, locations }: Pick<CatalogueRecords, "cables" | "locations">,
  locationId: string,
): string {
  const ownCables = cables.filter((cable) => cable.locationId === locationId);
  const activeCount = ownCables.filter(isActiveCable).length;
  const retiredCount = ownCables.length - activeCount;
  const containerCount = findContainers(locations, locationId).length;

  const counts = formatCounts({ cable: activeCount, "retired cable": retiredCount });
  const cableSentence = `${counts || "No cables"} will become Unassigned.`;
  if (containerCount === 0) return cableSentence;

  const pronoun = containerCount === 1 ? "its" : "their";
  return `${cableSentence} The ${formatCount(containerCount, "location")} inside will stay, with ${pronoun} cables.`;
}
