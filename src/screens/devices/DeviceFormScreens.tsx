import { type ReactElement, useState } from "react";
import { NotFoundScreen } from "@/components/screen/NotFoundScreen";
import { useRouteParam } from "@/components/screen/useRouteParam";
import { useCatalogue } from "@/data/catalogueQuery";
import { findRecord } from "@/domain/record";
import { DeviceForm } from "./DeviceForm";

export function NewDeviceScreen(): ReactElement {
  return <DeviceForm />;
}

export function EditDeviceScreen(): ReactElement {
  const { devices } = useCatalogue();
  const id = useRouteParam("id");
  // Read once: the form must stay mounted to navigate away after it has deleted the device.
  const [device] = useState(() => findRecord(devices, id));
  return device ? <DeviceForm device={device} /> : <NotFoundScreen subject="Device" />;
}
