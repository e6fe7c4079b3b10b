import type { ReactElement } from "react";
import { RecordScreen } from "@/components/screen/RecordScreen";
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

  return (
    <RecordScreen
      subject="Cable"
      record={cable}
      renderRecord={(record) => (
        <CableForm
          initialValues={createPrefilledCableForm(record, registry, unitSystem)}
          saveCables={({ fields }) => editCables({ ids: [record.id], fields })}
        />
      )}
    />
  );
}
