import type { IconName } from "@/components/controls/Icon";
import {
  formatLocationPath,
  getLocation,
  type Location,
  type LocationKind,
  listLocationsByRoom,
} from "@/domain/location/location";
import { searchItems } from "@/domain/search/searchItems";

export const LOCATION_KIND_DISPLAY: Record<LocationKind, { label: string; icon: IconName }> = {
  box: { label: "Box", icon: "cube-outline" },
  drawer: { label: "Drawer", icon: "file-tray-outline" },
  room: { label: "Room", icon: "home-outline" },
  bag: { label: "Bag", icon: "bag-outline" },
  other: { label: "Other", icon: "location-outline" },
};

/** Returns the icon of `location`, or that of Unassigned. */
export function getLocationIcon(location: Location | undefined): IconName {
  return location ? LOCATION_KIND_DISPLAY[location.kind].icon : "help-circle-outline";
}

/** Returns "Drawer in Study", "Bag", or the description of Unassigned. */
export function describeLocation(
  location: Location | undefined,
  locations: readonly Location[],
): string {
  if (!location) return "Cables with no location";
  const { label } = LOCATION_KIND_DISPLAY[location.kind];
  const parent = getLocation(locations, location.parentId);
  if (!parent) return label;
  return location.kind === "other" ? `In ${parent.name}` : `${label} in ${parent.name}`;
}

/** Searches the paths of Unassigned, whose id is null, and of the locations in room order. */
export function searchLocationIds(
  locations: readonly Location[],
  query: string,
): readonly (string | null)[] {
  const ids = [null, ...listLocationsByRoom(locations).map(({ id }) => id)];
  return searchItems(ids, query, (id) => [formatLocationPath(locations, id)]);
}
