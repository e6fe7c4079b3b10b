import type { CatalogueRecords } from "@/domain/catalogue";
import { formatCounts } from "@/domain/format";

/** Returns "42 cables, 8 devices and 1 location". */
export function describeRecords(records: CatalogueRecords): string {
  const counts = formatCounts({
    cable: records.cables.length,
    device: records.devices.length,
    location: records.locations.length,
    "custom connector": records.connectors.length,
  });
  return counts || "no cables, devices or locations";
}
