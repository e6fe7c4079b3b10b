import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { NotFoundScreen } from "@/components/screen/NotFoundScreen";
import { useRouteParam } from "@/components/screen/useRouteParam";
import { useCreateCables } from "@/data/cableMutations";
import { useCatalogue } from "@/data/catalogueQuery";
import { useLookups } from "@/data/lookups";
import {
  type CableFormValues,
  createBlankCableForm,
  createPrefilledCableForm,
} from "@/domain/cable/cableForm";
import type { CableRevision } from "@/domain/cable/cableRevision";
import { findRecord } from "@/domain/record";
import { CableForm } from "./CableForm";

/** Returns a blank form with the ends and location of the route, where those exist. */
function useBlankFormFromRoute(): CableFormValues {
  const { registry, locations, unitSystem } = useLookups();
  const resolveEnd = (key = ""): string => (registry.hasConnector(key) ? key : "");
  return {
    ...createBlankCableForm(unitSystem),
    endA: resolveEnd(useRouteParam("endA")),
    endB: resolveEnd(useRouteParam("endB")),
    locationId: findRecord(locations, useRouteParam("locationId"))?.id ?? null,
  };
}

function openSavedCard([revision]: CableRevision[]): void {
  if (revision) router.replace(`/cables/${revision.id}`);
}

export function NewCableScreen(): ReactElement {
  const { cables } = useCatalogue();
  const { registry, unitSystem } = useLookups();
  const createCables = useCreateCables();
  const blankValues = useBlankFormFromRoute();
  const duplicateId = useRouteParam("duplicateId");

  // A new `key` remounts the form. `initialValues` is undefined when the original does not exist.
  const [{ key, initialValues }, setFormInstance] = useState(() => {
    const original = findRecord(cables, duplicateId);
    const copiedValues = original && createPrefilledCableForm(original, registry, unitSystem);
    return { key: 0, initialValues: duplicateId === undefined ? blankValues : copiedValues };
  });

  if (!initialValues) return <NotFoundScreen subject="Cable" />;

  return (
    <CableForm
      key={key}
      initialValues={initialValues}
      saveCables={createCables}
      // Going back would show the original's card, which the user would take for the copy's.
      onSaved={duplicateId === undefined ? undefined : openSavedCard}
      onAddAnother={(nextValues) => setFormInstance({ key: key + 1, initialValues: nextValues })}
    />
  );
}
