import { range } from "es-toolkit";
import {
  type Cable,
  type CableFields,
  createCable,
  editCable,
  isActiveCable,
  type Retirement,
  restoreCable,
  retireCable,
} from "@/domain/cable/cable";
import {
  type CableRevision,
  createRevisionChanges,
  hasValidReferences,
  invertRevisions,
} from "@/domain/cable/cableRevision";
import { UserError } from "@/domain/userError";
import {
  commitChanges,
  type FailureMessage,
  type Mutate,
  type MutationContext,
  requireRecord,
  useCatalogueMutation,
} from "./catalogueMutation";

/** The cables that a write applies to. */
interface CableIds {
  ids: readonly string[];
}

type ReviseCables<Input> = Mutate<Input, CableRevision[]>;

function describeFailure(verb: string, cableCount: number): string {
  return `Couldn’t ${verb} the ${cableCount === 1 ? "cable" : "cables"}`;
}

async function commitRevisions(
  context: MutationContext,
  revisions: CableRevision[],
): Promise<CableRevision[]> {
  if (revisions.some(({ after }) => after && !hasValidReferences(after, context.catalogue))) {
    throw new UserError("That location or connector has been deleted. Choose another.");
  }
  await commitChanges(context, createRevisionChanges(revisions));
  return revisions;
}

/**
 * Applies `update` to the current record of each cable, so that it cannot revert an earlier
 * mutation. `update` returns undefined to delete the cable, and its argument to skip it.
 */
function useCableUpdate<Input extends CableIds>(
  failureMessage: FailureMessage<Input>,
  update: (cable: Cable, timestamp: string, input: Input) => Cable | undefined,
): ReviseCables<Input> {
  return useCatalogueMutation(failureMessage, (context, input: Input) => {
    const ids = new Set(input.ids);
    const cables = context.catalogue.cables.filter((cable) => ids.has(cable.id));
    requireRecord(cables[0], "cable");
    const revisions = cables
      .map((cable) => ({
        id: cable.id,
        before: cable,
        after: update(cable, context.timestamp, input),
      }))
      .filter(({ before, after }) => after !== before);
    return commitRevisions(context, revisions);
  });
}

/** Saves `count` separate cables with the same `fields`. */
export function useCreateCables(): ReviseCables<{ fields: CableFields; count: number }> {
  return useCatalogueMutation(
    ({ count }) => describeFailure("save", count),
    (context, { fields, count }) => {
      const revisions = range(count).map(() => {
        const id = context.services.generateId();
        return { id, after: createCable(fields, { id, timestamp: context.timestamp }) };
      });
      return commitRevisions(context, revisions);
    },
  );
}

export function useEditCables(): ReviseCables<CableIds & { fields: CableFields }> {
  return useCableUpdate(
    ({ ids }) => describeFailure("save", ids.length),
    (cable, timestamp, { fields }) => editCable(cable, fields, timestamp),
  );
}

export function useMoveCables(): ReviseCables<CableIds & { locationId: string | null }> {
  return useCableUpdate(
    ({ ids }) => describeFailure("move", ids.length),
    (cable, timestamp, { locationId }) =>
      cable.locationId === locationId ? cable : editCable(cable, { locationId }, timestamp),
  );
}

export function useRetireCables(): ReviseCables<CableIds & { retirement: Retirement }> {
  return useCableUpdate(
    ({ ids }) => describeFailure("retire", ids.length),
    (cable, timestamp, { retirement }) =>
      isActiveCable(cable) ? retireCable(cable, retirement, timestamp) : cable,
  );
}

export function useRestoreCables(): ReviseCables<CableIds> {
  return useCableUpdate(({ ids }) => describeFailure("restore", ids.length), restoreCable);
}

export function useDeleteCables(): ReviseCables<CableIds> {
  return useCableUpdate(
    ({ ids }) => describeFailure("delete", ids.length),
    () => undefined,
  );
}

export function useToggleFavourites(): ReviseCables<CableIds> {
  return useCableUpdate("Couldn’t change the favourite", (cable, timestamp) =>
    editCable(cable, { favourite: !cable.favourite }, timestamp),
  );
}

export function useMarkCablesViewed(): ReviseCables<CableIds> {
  return useCableUpdate(null, (cable, timestamp) => ({ ...cable, lastViewedAt: timestamp }));
}

/** Resolves to the revisions that it could undo. See `invertRevisions`. */
export function useUndoRevisions(): ReviseCables<readonly CableRevision[]> {
  return useCatalogueMutation("Couldn’t undo that", (context, revisions) =>
    commitRevisions(context, invertRevisions(revisions, context.catalogue)),
  );
}
