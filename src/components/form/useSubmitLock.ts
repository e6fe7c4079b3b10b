import { useRef, useState } from "react";
import { showSuccessToast, type ToastContent } from "@/components/overlay/toast";

/** "closing" keeps the lock, because the control stays on screen during its exit animation. */
export type SubmitOutcome = "closing" | "staying-open";

/** A write that closes its form, sheet or dialog when it succeeds. */
export interface ClosingAction<Result> {
  /** Resolves to null after a failure that has been reported. */
  perform: () => Promise<Result | null>;
  getToast?: (result: Result) => ToastContent;
  close?: (result: Result) => void;
}

export async function runClosingAction<Result>(
  action: ClosingAction<Result>,
): Promise<SubmitOutcome> {
  const result = await action.perform();
  if (result === null) return "staying-open";
  if (action.getToast) showSuccessToast(action.getToast(result));
  action.close?.(result);
  return "closing";
}

interface SubmitLock {
  isBusy: boolean;
  /** Runs `task` unless an earlier one holds the lock. */
  runLocked: (task: () => Promise<SubmitOutcome>) => Promise<void>;
  runAction: <Result>(action: ClosingAction<Result>) => Promise<void>;
}

export function useSubmitLock(): SubmitLock {
  // A ref as well, because a second press can arrive before the render that the state causes.
  const isLocked = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  function setLock(isHeld: boolean): void {
    isLocked.current = isHeld;
    setIsBusy(isHeld);
  }

  async function runLocked(task: () => Promise<SubmitOutcome>): Promise<void> {
    if (isLocked.current) return;
    setLock(true);
    const outcome = await task().catch((error: unknown) => {
      setLock(false);
      throw error;
    });
    setLock(outcome === "closing");
  }

  return { isBusy, runLocked, runAction: (action) => runLocked(() => runClosingAction(action)) };
}
