import type { CatalogueRecords } from "@/domain/catalogue";
import { formatCount, formatList } from "@/domain/format";

/** Returns "42 cables, 8 devices and 1 location", without the counts that are zero. */
export function describeRecords({
  cables,
  devices,
  locations,
  connectors,
}: CatalogueRecords): string {
  const counts: [number, string][] = [
    [cables.length, "cable"],
    [devices.length, "device"],
    [locations.length, "location"],
    [connectors.length, "custom connector"],
  ];
  const parts = counts
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun));
  return formatList(parts) || "no cables, devices or locations";
}
