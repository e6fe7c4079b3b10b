import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyView } from "@/components/screen/EmptyView";
import type { Device } from "@/domain/device/device";
import { ConnectorGlyph } from "@/entities/connector/ConnectorGlyph";

export function NoPortsView({ device }: { device: Device }): ReactElement {
  return (
    <EmptyView
      illustration={<ConnectorGlyph connectorKey="usb-c" size={80} tone="accent" />}
      title="No ports yet"
      message={`Add the ports on ${device.name} to see which cables fit.`}
    >
      <Button
        label="Add ports"
        icon="add"
        onPress={() => router.navigate(`/devices/${device.id}/edit`)}
      />
    </EmptyView>
  );
}
