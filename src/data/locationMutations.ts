import type { Location, LocationFields } from "@/domain/location/location";
import { createLocationFormSchema } from "@/domain/location/locationForm";
import { findRecord } from "@/domain/record";
import {
  assertValidFields,
  commitChanges,
  type Mutate,
  requireRecord,
  useCatalogueMutation,
} from "./catalogueMutation";

/** Creates a location when `id` is undefined. */
export function useSaveLocation(): Mutate<{ id?: string; fields: LocationFields }, Location> {
  return useCatalogueMutation("Couldn’t save the location", async (context, { id, fields }) => {
    const { services, catalogue, timestamp } = context;
    const existing = id
      ? requireRecord(findRecord(catalogue.locations, id), "location")
      : undefined;
    assertValidFields(createLocationFormSchema(catalogue.locations, id), fields);

    const location = {
      id: id ?? services.generateId(),
      ...fields,
      createdAt: existing?.createdAt ?? timestamp,
    };
    await commitChanges(context, { locations: { saved: [location] } });
    return location;
  });
}

export function useDeleteLocation(): Mutate<string, void> {
  return useCatalogueMutation("Couldn’t delete the location", (context, id) =>
    commitChanges(context, { locations: { deletedKeys: [id] } }),
  );
}
