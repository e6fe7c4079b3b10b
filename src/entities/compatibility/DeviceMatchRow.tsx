import type { ReactElement } from "react";
import { useLookups } from "@/data/lookups";
import type { DeviceMatch } from "@/domain/compatibility/compatibility";
import { formatList } from "@/domain/format";
import { DeviceRow } from "@/entities/device/DeviceRow";
import { useOpenDeviceDetail } from "@/entities/device/deviceNavigation";

/** A device that a cable fits, with the ports that it fits. */
export function DeviceMatchRow({ match }: { match: DeviceMatch }): ReactElement {
  const { registry } = useLookups();
  const openDeviceDetail = useOpenDeviceDetail();
  const labels = match.connectors.map((key) => registry.getConnector(key).label);
  return (
    <DeviceRow
      device={match.device}
      description={`${formatList(labels)} ${labels.length === 1 ? "port" : "ports"}`}
      onPress={() => openDeviceDetail(match.device.id)}
    />
  );
}
