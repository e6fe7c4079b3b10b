import { removeLocation, upsertRecord } from "@/domain/catalogue";
import type { Location, LocationFields } from "@/domain/location/location";
import { findRecord } from "@/domain/record";
import { assertRecordLimit, type Mutate, useCatalogueMutation } from "./catalogueMutation";

/** Creates a location when `id` is undefined. */
export function useSaveLocation(): Mutate<{ id?: string; fields: LocationFields }, Location> {
  return useCatalogueMutation("Couldn’t save the location", async (context, { id, fields }) => {
    const { services, repository, catalogue, timestamp } = context;
    const createdAt = findRecord(catalogue.locations, id)?.createdAt ?? timestamp;
    const location = { id: id ?? services.generateId(), ...fields, createdAt };
    const locations = upsertRecord(catalogue.locations, location);
    assertRecordLimit(locations, "locations");
    await repository.locations.save(location);
    context.setCatalogue({ ...catalogue, locations });
    return location;
  });
}

export function useDeleteLocation(): Mutate<string, boolean> {
  return useCatalogueMutation("Couldn’t delete the location", async (context, id: string) => {
    await context.repository.locations.delete(id);
    context.setCatalogue(removeLocation(context.catalogue, id));
    return true;
  });
}
