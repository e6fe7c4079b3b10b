import {
  type Cable,
  type CableFields,
  createCable,
  editCable,
  type Retirement,
  restoreCable,
  retireCable,
} from "@/domain/cable/cable";
import { removeRecord, upsertRecord } from "@/domain/catalogue";
import { findRecord } from "@/domain/record";
import { UserError } from "@/domain/userError";
import {
  assertRecordLimit,
  type Mutate,
  type MutationContext,
  useCatalogueMutation,
} from "./catalogueMutation";

async function saveCable(context: MutationContext, cable: Cable): Promise<Cable> {
  const cables = upsertRecord(context.catalogue.cables, cable);
  assertRecordLimit(cables, "cables");
  await context.repository.cables.save(cable);
  context.setCatalogue({ ...context.catalogue, cables });
  return cable;
}

/** Applies `update` to the current record, so that it cannot undo an earlier mutation. */
function useCableUpdate<Input extends { id: string }>(
  failureMessage: string | null,
  update: (cable: Cable, timestamp: string, input: Input) => Cable,
): Mutate<Input, Cable> {
  return useCatalogueMutation(failureMessage, (context, input: Input) => {
    const cable = findRecord(context.catalogue.cables, input.id);
    if (!cable) throw new UserError("This cable has been deleted.");
    return saveCable(context, update(cable, context.timestamp, input));
  });
}

export function useCreateCable(): Mutate<CableFields, Cable> {
  return useCatalogueMutation("Couldn’t save the cable", (context, fields: CableFields) => {
    const stamp = { id: context.services.generateId(), timestamp: context.timestamp };
    return saveCable(context, createCable(fields, stamp));
  });
}

export function useEditCable(): Mutate<{ id: string; fields: CableFields }, Cable> {
  return useCableUpdate("Couldn’t save the cable", (cable, timestamp, { fields }) =>
    editCable(cable, fields, timestamp),
  );
}

export function useMoveCable(): Mutate<{ id: string; locationId: string | null }, Cable> {
  return useCableUpdate("Couldn’t move the cable", (cable, timestamp, { locationId }) =>
    editCable(cable, { locationId }, timestamp),
  );
}

export function useToggleFavourite(): Mutate<{ id: string }, Cable> {
  return useCableUpdate("Couldn’t change the favourite", (cable, timestamp) =>
    editCable(cable, { favourite: !cable.favourite }, timestamp),
  );
}

export function useRetireCable(): Mutate<{ id: string; retirement: Retirement }, Cable> {
  return useCableUpdate("Couldn’t retire the cable", (cable, timestamp, { retirement }) =>
    retireCable(cable, retirement, timestamp),
  );
}

export function useRestoreCable(): Mutate<{ id: string }, Cable> {
  return useCableUpdate("Couldn’t restore the cable", restoreCable);
}

export function useMarkCableViewed(): Mutate<{ id: string }, Cable> {
  return useCableUpdate(null, (cable, timestamp) => ({ ...cable, lastViewedAt: timestamp }));
}

export function useDeleteCable(): Mutate<string, boolean> {
  return useCatalogueMutation(
    "Couldn’t delete the cable",
    async ({ repository, catalogue, setCatalogue }, id: string) => {
      await repository.cables.delete(id);
      setCatalogue({ ...catalogue, cables: removeRecord(catalogue.cables, id) });
      return true;
    },
  );
}
