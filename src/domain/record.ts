import { clamp } from "es-toolkit";
import { z } from "zod";
import { compareCodeUnits, compareNames } from "./text";

export const MAX_NOTES_LENGTH = 2000;

/** The id under which the cables without a location are routed. */
export const UNASSIGNED_ID = "unassigned";

// Ids are route segments, so an id must not shadow a static route.
const RESERVED_IDS = ["new", UNASSIGNED_ID];

export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, "Use 1 to 64 letters, digits, hyphens or underscores")
  .refine((id) => !RESERVED_IDS.includes(id), "This word is reserved");

const MIN_TIME_MS = Date.parse("0000-01-01T00:00:00.000Z");
const MAX_TIME_MS = Date.parse("9999-12-31T23:59:59.999Z");
const TIMESTAMP_MESSAGE = "Use a time such as 2027-01-10T09:30:00.000Z";
// An offset can carry a time into the year -1 or 10000, and schema 1 databases hold such times.
const EXPANDED_YEAR_TIMESTAMP =
  /^(-000001-12-31|\+010000-01-01)T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/;

/** Converts to UTC with a four-digit year and milliseconds, in which text order is time order. */
export const timestampSchema = z
  .union([z.iso.datetime({ offset: true }), z.string().regex(EXPANDED_YEAR_TIMESTAMP)], {
    error: (issue) => (issue.input === undefined ? undefined : TIMESTAMP_MESSAGE),
  })
  .transform((text) => new Date(clamp(Date.parse(text), MIN_TIME_MS, MAX_TIME_MS)).toISOString());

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
