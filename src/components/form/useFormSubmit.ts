import {
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import {
  type ClosingAction,
  runClosingAction,
  type SubmitOutcome,
  useSubmitLock,
} from "./useSubmitLock";

export interface FormSubmission<Output> {
  isDirty: boolean;
  isBusy: boolean;
  /** Validates the form and runs the action for its values, once for a double press. */
  submitForm: <Result>(createAction: (values: Output) => ClosingAction<Result>) => Promise<void>;
}

export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onInvalid?: (errors: FieldErrors<Values>) => void,
): FormSubmission<Output> {
  const { isDirty } = useFormState({ control: form.control });
  const { isBusy, runLocked } = useSubmitLock();

  const submitForm: FormSubmission<Output>["submitForm"] = (createAction) =>
    runLocked(async () => {
      let outcome: SubmitOutcome = "staying-open";
      await form.handleSubmit(async (values) => {
        outcome = await runClosingAction(createAction(values));
      }, onInvalid)();
      return outcome;
    });
  return { isDirty, isBusy, submitForm };
}
