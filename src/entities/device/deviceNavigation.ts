import { router } from "expo-router";

export function openDeviceForm(): void {
  router.navigate("/devices/new");
}
