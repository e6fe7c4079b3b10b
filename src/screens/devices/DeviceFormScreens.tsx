import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { NotFoundScreen } from "@/components/screen/NotFoundScreen";
import { useRouteParam } from "@/components/screen/useRouteParam";
import { useCatalogue } from "@/data/catalogueQuery";
import type { Device } from "@/domain/device/device";
import { findRecord } from "@/domain/record";
import { DeviceForm } from "./DeviceForm";

/** With the parameter `connectToId`, saving opens the check of that device and the new one. */
export function NewDeviceScreen(): ReactElement {
  const deviceId = useRouteParam("connectToId");

  function openCheck({ id }: Device): void {
    router.dismissTo({ pathname: "/compatibility", params: { deviceId, otherDeviceId: id } });
  }

  return <DeviceForm onSaved={deviceId ? openCheck : undefined} />;
}

export function EditDeviceScreen(): ReactElement {
  const { devices } = useCatalogue();
  const id = useRouteParam("id");
  // Read once: the form must stay mounted to navigate away after it has deleted the device.
  const [device] = useState(() => findRecord(devices, id));
  return device ? <DeviceForm device={device} /> : <NotFoundScreen subject="Device" />;
}
