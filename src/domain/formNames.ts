import type { z } from "zod";
import { normalizeName } from "@/domain/search/normalization";

/** Returns the message for a `name` that shows nothing, or else `conflictMessage`. */
export function getNameError(name: string, conflictMessage: string | false): string | undefined {
  return normalizeName(name) === "" ? "Enter a name" : conflictMessage || undefined;
}

export function isSameName(first: string, second: string): boolean {
  return normalizeName(first) === normalizeName(second);
}

/** Adds the form's rules to `schema`. They never refuse `storedName`, which older rules allowed. */
export function refineName(
  schema: z.ZodString,
  storedName: string | undefined,
  getConflictMessage: (name: string) => string | false,
): z.ZodString {
  return schema.superRefine((name, context) => {
    const message = name !== storedName && getNameError(name, getConflictMessage(name));
    if (message) context.addIssue(message);
  });
}
