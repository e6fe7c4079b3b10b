import type { z } from "zod";
import { getNameError, isSameName } from "@/domain/formNames";
import { findRecord } from "@/domain/record";
import {
  findContainers,
  getParentError,
  isRoom,
  type Location,
  type LocationFields,
  locationFieldsSchema,
  UNASSIGNED_LABEL,
} from "./location";

/** Two locations conflict when their paths would read the same. */
function getConflictMessage(
  { name, parentId }: LocationFields,
  otherLocations: readonly Location[],
): string | false {
  if (isSameName(name, UNASSIGNED_LABEL))
    return `“${UNASSIGNED_LABEL}” is for cables with no location`;
  if (!otherLocations.some((other) => other.parentId === parentId && isSameName(other.name, name)))
    return false;
  return parentId === null
    ? "You already have a location with this name"
    : "This room already has a location with this name";
}

/** `editedId` is the location being edited, if any. */
export function createLocationFormSchema(
  locations: readonly Location[],
  editedId?: string,
): z.ZodType<LocationFields, LocationFields> {
  const stored = findRecord(locations, editedId);
  const otherLocations = locations.filter((location) => location.id !== editedId);
  const hasContainers = editedId !== undefined && findContainers(locations, editedId).length > 0;
  // The form hides the parent of a room but keeps it, in case the user changes the kind back.
  const clearRoomParent = (fields: LocationFields): LocationFields =>
    isRoom(fields) ? { ...fields, parentId: null } : fields;
  return locationFieldsSchema.overwrite(clearRoomParent).superRefine((fields, context) => {
    const isPathUnchanged = fields.name === stored?.name && fields.parentId === stored.parentId;
    const nameError =
      !isPathUnchanged && getNameError(fields.name, getConflictMessage(fields, otherLocations));
    if (nameError) context.addIssue({ code: "custom", path: ["name"], message: nameError });

    if (hasContainers && !isRoom(fields)) {
      const message = "This room holds other locations, so it has to stay a room";
      context.addIssue({ code: "custom", path: ["kind"], message });
    }
    const parent = otherLocations.find((location) => location.id === fields.parentId);
    const message = getParentError(fields, parent);
    if (message) context.addIssue({ code: "custom", path: ["parentId"], message });
  });
}
