import type { ReactElement } from "react";
import { Button, ButtonRow } from "@/components/controls/Button";
import { SheetScrollContent, type SheetScrollContentProps } from "./SheetScrollContent";
import { type SheetContentState, useSheetCloseGuard, useSheetControls } from "./sheetContext";

interface SheetFormProps
  extends Omit<SheetScrollContentProps, "footer" | "isBusy">,
    SheetContentState {
  isSaveDisabled?: boolean;
  onSave: () => void;
  onCancel: () => void;
}

/** The content of a sheet that holds a few fields above Cancel and Save. */
export function SheetForm({
  isDirty,
  isBusy,
  isSaveDisabled,
  onSave,
  onCancel,
  ...contentProps
}: SheetFormProps): ReactElement {
  const controls = useSheetControls();
  useSheetCloseGuard({ isDirty, isBusy });

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label="Cancel"
        onPress={() => controls?.confirmDiscard(onCancel)}
      />
      <Button label="Save" disabled={isSaveDisabled} isBusy={isBusy} onPress={onSave} />
    </ButtonRow>
  );
  return <SheetScrollContent footer={footer} {...contentProps} />;
}
