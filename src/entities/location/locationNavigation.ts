import { useOpenScreen } from "@/components/screen/navigation";
import { UNASSIGNED_ID } from "@/domain/record";

/** Returns a function that opens a location, or the unassigned cables for a null `id`. */
export function useOpenLocation(): (id: string | null) => void {
  const openScreen = useOpenScreen();
  return (id) => openScreen("locations/[id]", { id: id ?? UNASSIGNED_ID });
}
