import { z } from "zod";
import { compareCodeUnits, compareNames } from "./text";

export const MAX_RECORD_COUNT = 20_000;
export const MAX_NOTES_LENGTH = 2000;

/** The id under which the cables without a location are routed. */
export const UNASSIGNED_ID = "unassigned";

// Ids are route segments, so an id must not shadow a static route.
const RESERVED_IDS = ["new", UNASSIGNED_ID];

export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, "Use 1 to 64 letters, digits, hyphens or underscores")
  .refine((id) => !RESERVED_IDS.includes(id), "This word is reserved");

const CANONICAL_TIMESTAMP = /\.\d{3}Z$/;

/** Converts to UTC with milliseconds, the form in which text order equals time order. */
export const timestampSchema = z.iso
  .datetime({ offset: true, error: "Use a time such as 2027-01-10T09:30:00.000Z" })
  .transform((text) => (CANONICAL_TIMESTAMP.test(text) ? text : new Date(text).toISOString()));

export interface NamedRecord {
  id: string;
  name: string;
}

/** The identity and time that a write gives to a record. */
export interface RecordStamp {
  id: string;
  timestamp: string;
}

/** A total order: by name, then by id. */
export function compareRecordsByName(first: NamedRecord, second: NamedRecord): number {
  return compareNames(first.name, second.name) || compareCodeUnits(first.id, second.id);
}

export function findRecord<Item extends NamedRecord>(
  records: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  return id ? records.find((record) => record.id === id) : undefined;
}
