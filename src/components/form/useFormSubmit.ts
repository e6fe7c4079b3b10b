import type { FieldErrors, FieldValues, UseFormReturn } from "react-hook-form";
import { useSubmitLock } from "@/components/controls/useSubmitLock";

/** Resolves to true when the form is closing, so that it accepts no further submission. */
type SaveHandler<Output> = (values: Output) => Promise<boolean>;

/** Returns a function that validates `form` and calls `save`, once for a double press. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onInvalid?: (errors: FieldErrors<Values>) => void,
): (save: SaveHandler<Output>) => Promise<void> {
  const runLocked = useSubmitLock();
  return (save) =>
    runLocked(async () => {
      let isClosing = false;
      await form.handleSubmit(async (values) => {
        isClosing = await save(values);
      }, onInvalid)();
      return isClosing;
    });
}
