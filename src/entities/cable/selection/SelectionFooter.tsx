import { type ReactElement, useState } from "react";
import { Button, ButtonRow } from "@/components/controls/Button";
import { useSubmitLock } from "@/components/form/useSubmitLock";
import { ScreenFooter } from "@/components/screen/ScreenFooter";
import type { CableStatus } from "@/domain/cable/cable";
import { CableOverlay, type CableRequest } from "@/entities/cable/CableOverlay";
import { useCableActions } from "@/entities/cable/cableActions";
import type { CableSelection } from "./useCableSelection";

/** The actions on the selected cables, all of which have `status`. */
export function SelectionFooter({
  selection,
  status,
}: {
  selection: CableSelection;
  status: CableStatus;
}): ReactElement {
  const { selectedCables, stopSelecting } = selection;
  const { restoreAction } = useCableActions(selectedCables, stopSelecting);
  const { isBusy, runAction } = useSubmitLock();
  const [request, setRequest] = useState<CableRequest | null>(null);
  const requestAction = (action: CableRequest["action"]): void =>
    setRequest({ action, cables: selectedCables });
  const isEmpty = selectedCables.length === 0;

  return (
    <ScreenFooter>
      {status === "active" ? (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="archive-outline"
            label="Retire"
            disabled={isEmpty}
            onPress={() => requestAction("retire")}
          />
          <Button
            icon="cube-outline"
            label="Move"
            disabled={isEmpty}
            onPress={() => requestAction("move")}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            variant="destructive"
            icon="trash-outline"
            label="Delete"
            disabled={isEmpty}
            onPress={() => requestAction("delete")}
          />
          <Button
            icon="arrow-undo-outline"
            label="Restore"
            disabled={isEmpty}
            isBusy={isBusy}
            onPress={() => runAction(restoreAction)}
          />
        </ButtonRow>
      )}
      {request && (
        <CableOverlay request={request} onDone={stopSelecting} onClose={() => setRequest(null)} />
      )}
    </ScreenFooter>
  );
}
