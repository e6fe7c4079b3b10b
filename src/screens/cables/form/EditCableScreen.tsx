import type { ReactElement } from "react";
import { NotFoundScreen } from "@/components/screen/NotFoundScreen";
import { useRouteParam } from "@/components/screen/useRouteParam";
import { useEditCables } from "@/data/cableMutations";
import { useCatalogue } from "@/data/catalogueQuery";
import { useLookups } from "@/data/lookups";
import { createPrefilledCableForm } from "@/domain/cable/cableForm";
import { findRecord } from "@/domain/record";
import { CableForm } from "./CableForm";

export function EditCableScreen(): ReactElement {
  const cable = findRecord(useCatalogue().cables, useRouteParam("id"));
  const { registry, unitSystem } = useLookups();
  const editCables = useEditCables();

  if (!cable) return <NotFoundScreen subject="Cable" />;
  return (
    <CableForm
      title="Edit cable"
      initialValues={createPrefilledCableForm(cable, registry, unitSystem)}
      sourceLengthCm={cable.lengthCm}
      saveCable={(fields) => editCables({ ids: [cable.id], fields })}
    />
  );
}
