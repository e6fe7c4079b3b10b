import { type ReactElement, useState } from "react";
import { IconButton } from "@/components/controls/IconButton";
import { ConfirmDialog } from "@/components/overlay/ConfirmDialog";
import { MessageDialog } from "@/components/overlay/Dialog";
import { Sheet } from "@/components/overlay/Sheet";
import { showSuccessToast } from "@/components/overlay/toast";
import { useDeleteConnector } from "@/data/connectorMutations";
import type { CustomConnector } from "@/domain/connector/connector";
import type { ConnectorUsage } from "@/domain/connector/connectorUsage";
import { ConnectorForm } from "@/entities/connector/ConnectorForm";
import { formatUsage } from "./formatUsage";

interface ConnectorEditorSheetProps {
  /** The connector to edit. Without it the sheet creates one. */
  connector?: CustomConnector;
  /** Undefined when nothing refers to `connector`. */
  usage?: ConnectorUsage;
  onClose: () => void;
}

export function ConnectorEditorSheet({
  connector,
  usage,
  onClose,
}: ConnectorEditorSheetProps): ReactElement {
  const deleteConnector = useDeleteConnector();
  const [isDeleting, setIsDeleting] = useState(false);

  function renderDeleteDialog({ key, label }: CustomConnector): ReactElement {
    if (usage) {
      return (
        <MessageDialog
          title={`${label} is in use`}
          message={`It’s used by ${formatUsage(usage)}, counting any retired cables. You can delete it once nothing uses it.`}
          onClose={() => setIsDeleting(false)}
        />
      );
    }
    return (
      <ConfirmDialog
        title={`Delete ${label}?`}
        message="No cable or device uses it."
        confirmLabel="Delete"
        onClose={() => setIsDeleting(false)}
        action={{
          perform: () => deleteConnector(key),
          getToast: () => ({ title: "Connector deleted" }),
          close: onClose,
        }}
      />
    );
  }

  return (
    <>
      <Sheet height="content" onClose={onClose}>
        <ConnectorForm
          connector={connector}
          action={
            connector && (
              <IconButton
                variant="plain"
                icon="trash-outline"
                tone="danger"
                label="Delete connector"
                onPress={() => setIsDeleting(true)}
              />
            )
          }
          onCancel={onClose}
          onSaved={() => {
            showSuccessToast({ title: "Connector saved" });
            onClose();
          }}
        />
      </Sheet>
      {isDeleting && connector && renderDeleteDialog(connector)}
    </>
  );
}
