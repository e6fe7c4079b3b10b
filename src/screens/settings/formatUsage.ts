import type { ConnectorUsage } from "@/domain/connector/connectorUsage";
import { formatCount, formatList } from "@/domain/format";

/** Returns "2 cables and 1 device", without the counts that are zero. */
export function formatUsage({ cableCount, deviceCount }: ConnectorUsage): string {
  const parts: string[] = [];
  if (cableCount > 0) parts.push(formatCount(cableCount, "cable"));
  if (deviceCount > 0) parts.push(formatCount(deviceCount, "device"));
  return formatList(parts);
}
