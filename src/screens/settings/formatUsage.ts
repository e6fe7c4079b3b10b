import type { ConnectorUsage } from "@/domain/connector/connectorUsage";
import { formatCounts } from "@/domain/format";

export function formatUsage({ cableCount, deviceCount }: ConnectorUsage): string {
  return formatCounts({ cable: cableCount, device: deviceCount });
}
