import { useCatalogue } from "@/data/catalogueQuery";
import { useLookups } from "@/data/lookups";
import { findCompatibleCables, type PortMatch } from "@/domain/compatibility/compatibility";
import type { Device } from "@/domain/device/device";

export function usePortMatches(device: Device): PortMatch[] {
  const { cables } = useCatalogue();
  const { registry } = useLookups();
  return findCompatibleCables(cables, device, registry);
}
