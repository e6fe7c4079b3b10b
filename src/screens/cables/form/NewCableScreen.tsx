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
import { findRecord } from "@/domain/record";
import { CableForm } from "./CableForm";

interface FormStart {
  /** The number of cables saved on this screen. A new value remounts the form. */
  savedCount: number;
  initialValues: CableFormValues;
  sourceLengthCm?: number;
}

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

export function NewCableScreen(): ReactElement {
  const { cables } = useCatalogue();
  const { registry, unitSystem } = useLookups();
  const createCables = useCreateCables();
  const blankValues = useBlankFormFromRoute();
  const duplicateId = useRouteParam("duplicateId");
  const original = findRecord(cables, duplicateId);

  const [start, setStart] = useState<FormStart>(() => ({
    savedCount: 0,
    initialValues: original
      ? createPrefilledCableForm(original, registry, unitSystem)
      : blankValues,
    sourceLengthCm: original?.lengthCm,
  }));

  if (duplicateId !== undefined && !original) return <NotFoundScreen subject="Cable" />;
  return (
    <CableForm
      key={start.savedCount}
      title="Add cable"
      initialValues={start.initialValues}
      sourceLengthCm={start.sourceLengthCm}
      saveCable={(fields) => createCables({ fields, count: 1 })}
      onAddAnother={(initialValues) =>
        setStart({ savedCount: start.savedCount + 1, initialValues })
      }
    />
  );
}
