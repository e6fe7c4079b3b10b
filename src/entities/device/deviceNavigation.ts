import { router } from "expo-router";
import { useOpenScreen } from "@/components/screen/navigation";

export function openDeviceForm(): void {
  router.navigate("/devices/new");
}

export function useOpenDeviceDetail(): (id: string) => void {
  const openScreen = useOpenScreen();
  return (id) => openScreen("devices/[id]/index", { id });
}
