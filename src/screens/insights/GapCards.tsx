import { type ReactElement, useState } from "react";
import { useLookups } from "@/data/lookups";
import type { Catalogue } from "@/domain/catalogue";
import {
  findUncoveredPorts,
  findUnusedEnds,
  type UncoveredPort,
} from "@/domain/compatibility/collectionGaps";
import type { Device } from "@/domain/device/device";
import { formatCount, formatInteger, formatList } from "@/domain/format";
import { useOpenCableList } from "@/entities/cable/cableNavigation";
import { DevicePickerSheet } from "@/entities/device/DevicePickerSheet";
import { useOpenDeviceDetail } from "@/entities/device/deviceNavigation";
import { ConnectorListCard } from "./ConnectorListCard";

const MAX_NAMED_DEVICE_COUNT = 3;

function describeDevices(devices: readonly Device[]): string {
  const names = devices.slice(0, MAX_NAMED_DEVICE_COUNT).map((device) => device.name);
  const otherCount = devices.length - names.length;
  return formatList(otherCount > 0 ? [...names, `${formatInteger(otherCount)} more`] : names);
}

export function UnusedEndsCard({ catalogue }: { catalogue: Catalogue }): ReactElement {
  const { registry } = useLookups();
  const openCableList = useOpenCableList();
  const items = findUnusedEnds(catalogue, registry).map(({ connector, cableCount }) => ({
    connector,
    subtitle: formatCount(cableCount, "cable"),
    onPress: () => openCableList({ connectors: [connector] }),
  }));

  return (
    <ConnectorListCard
      title="Might not need"
      explanation="These ends fit none of the devices you’ve added."
      items={items}
    />
  );
}

export function UncoveredPortsCard({ catalogue }: { catalogue: Catalogue }): ReactElement {
  const { registry } = useLookups();
  const openDeviceDetail = useOpenDeviceDetail();
  const [pickedPort, setPickedPort] = useState<UncoveredPort | null>(null);

  function openDevice({ id }: Device): void {
    setPickedPort(null);
    openDeviceDetail(id);
  }

  function openPort(port: UncoveredPort): void {
    const [device, otherDevice] = port.devices;
    if (device && !otherDevice) openDevice(device);
    else setPickedPort(port);
  }

  const items = findUncoveredPorts(catalogue, registry).map((port) => ({
    connector: port.connector,
    subtitle: describeDevices(port.devices),
    onPress: () => openPort(port),
  }));

  return (
    <>
      <ConnectorListCard title="No cable owned" items={items} />
      {pickedPort && (
        <DevicePickerSheet
          title={registry.getConnector(pickedPort.connector).label}
          detail={formatCount(pickedPort.devices.length, "device")}
          devices={pickedPort.devices}
          onSelect={openDevice}
          onClose={() => setPickedPort(null)}
        />
      )}
    </>
  );
}
