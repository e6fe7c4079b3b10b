import type { ReactElement } from "react";
import { ConfirmDialog } from "./ConfirmDialog";

interface DiscardDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered hasn’t been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onClose={onClose}
      action={{ perform: () => Promise.resolve(), close: onDiscard }}
    />
  );
}
