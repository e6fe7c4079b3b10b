import { type ReactElement, useState } from "react";
import { Button, ButtonRow, type ButtonVariant } from "@/components/controls/Button";
import { Field } from "@/components/form/Field";
import { InputBox } from "@/components/form/InputBox";
import { type ClosingAction, useSubmitLock } from "@/components/form/useSubmitLock";
import { Dialog, type DialogProps } from "./Dialog";

interface ConfirmControlsProps {
  confirmLabel: string;
  cancelLabel?: string;
  variant?: ButtonVariant;
  /** The word that the user must type before confirming. */
  confirmationWord?: string;
  isBusy: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

function ConfirmControls({
  confirmLabel,
  cancelLabel = "Cancel",
  variant = "destructive",
  confirmationWord,
  isBusy,
  onConfirm,
  onClose,
}: ConfirmControlsProps): ReactElement {
  const [text, setText] = useState("");
  const prompt = `Type ${confirmationWord} to confirm`;

  return (
    <>
      {confirmationWord && (
        <Field label={prompt}>
          <InputBox
            label={prompt}
            value={text}
            onChangeText={setText}
            isRaised
            readOnly={isBusy}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Field>
      )}
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel} disabled={isBusy} onPress={onClose} />
        <Button
          variant={variant}
          label={confirmLabel}
          disabled={confirmationWord !== undefined && text.trim() !== confirmationWord}
          isBusy={isBusy}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );
}

interface ConfirmDialogProps<Result>
  extends Omit<DialogProps, "children">,
    Omit<ConfirmControlsProps, "isBusy" | "onConfirm"> {
  /** The dialog calls `onClose` when this succeeds. Nothing dismisses it while this runs. */
  action: ClosingAction<Result>;
}

export function ConfirmDialog<Result>({
  title,
  message,
  action,
  onClose,
  ...controlProps
}: ConfirmDialogProps<Result>): ReactElement {
  const { isBusy, runAction } = useSubmitLock();

  function closeDialog(result: Result): void {
    onClose();
    action.close?.(result);
  }

  function requestClose(): void {
    if (!isBusy) onClose();
  }

  return (
    <Dialog title={title} message={message} onClose={requestClose}>
      <ConfirmControls
        {...controlProps}
        isBusy={isBusy}
        onConfirm={() => runAction({ ...action, close: closeDialog })}
        onClose={requestClose}
      />
    </Dialog>
  );
}
