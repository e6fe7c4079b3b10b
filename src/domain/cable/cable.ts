import { z } from "zod";
import type { ConnectorKey } from "@/domain/connector/connector";
import { lengthCmSchema } from "@/domain/length/length";
import { idSchema, MAX_NOTES_LENGTH, type RecordStamp, timestampSchema } from "@/domain/record";
import { createNameSchema, createTextSchema } from "@/domain/text";
import { CATEGORIES } from "./category";

export const CONDITIONS = ["new", "good", "worn", "faulty"] as const;
export type Condition = (typeof CONDITIONS)[number];

export const CONDITION_LABELS: Record<Condition, string> = {
  new: "New",
  good: "Good",
  worn: "Worn",
  faulty: "Faulty",
};

export const RETIRE_REASONS = ["broken", "lost", "replaced", "given-away", "other"] as const;
export type RetireReason = (typeof RETIRE_REASONS)[number];

export const RETIRE_REASON_LABELS: Record<RetireReason, string> = {
  broken: "Broken",
  lost: "Lost",
  replaced: "Replaced",
  "given-away": "Gave away",
  other: "Other",
};

export const CABLE_STATUSES = ["active", "retired"] as const;
export type CableStatus = (typeof CABLE_STATUSES)[number];

export const MAX_CABLE_NAME_LENGTH = 80;
export const MAX_COLOUR_LENGTH = 40;
export const MAX_PURPOSE_LENGTH = 120;
export const MAX_RETIRED_NOTE_LENGTH = 200;

/** The fields that the cable form edits. */
export const cableFieldsSchema = z.object({
  name: createNameSchema(MAX_CABLE_NAME_LENGTH),
  category: z.enum(CATEGORIES),
  endA: z.string().min(1, "Choose a connector for end A"),
  endB: z.string().min(1, "Choose a connector for end B"),
  /** Null is "Not measured". */
  lengthCm: lengthCmSchema.nullable(),
  colour: createTextSchema(MAX_COLOUR_LENGTH),
  purpose: createTextSchema(MAX_PURPOSE_LENGTH),
  condition: z.enum(CONDITIONS),
  locationId: idSchema.nullable(),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  favourite: z.boolean(),
});
export type CableFields = z.infer<typeof cableFieldsSchema>;

export const retirementSchema = z.object({
  reason: z.enum(RETIRE_REASONS),
  note: createTextSchema(MAX_RETIRED_NOTE_LENGTH),
});
export type Retirement = z.infer<typeof retirementSchema>;

export const cableSchema = z.object({
  id: idSchema,
  ...cableFieldsSchema.shape,
  status: z.enum(CABLE_STATUSES),
  retiredReason: retirementSchema.shape.reason.nullable(),
  retiredNote: retirementSchema.shape.note.nullable(),
  retiredAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  lastViewedAt: timestampSchema,
});
export type Cable = z.infer<typeof cableSchema>;

const ACTIVE_STATE = {
  status: "active",
  retiredReason: null,
  retiredNote: null,
  retiredAt: null,
} as const;

export function isActiveCable(cable: Cable): boolean {
  return cable.status === "active";
}

export function hasConnector(cable: Cable, connectorKey: ConnectorKey): boolean {
  return cable.endA === connectorKey || cable.endB === connectorKey;
}

export function createCable(fields: CableFields, { id, timestamp }: RecordStamp): Cable {
  return {
    id,
    ...fields,
    ...ACTIVE_STATE,
    createdAt: timestamp,
    updatedAt: timestamp,
    lastViewedAt: timestamp,
  };
}

export function editCable(cable: Cable, fields: Partial<CableFields>, timestamp: string): Cable {
  return { ...cable, ...fields, updatedAt: timestamp };
}

export function retireCable(cable: Cable, { reason, note }: Retirement, timestamp: string): Cable {
  return {
    ...cable,
    status: "retired",
    retiredReason: reason,
    retiredNote: note || null,
    retiredAt: timestamp,
    updatedAt: timestamp,
  };
}

export function restoreCable(cable: Cable, timestamp: string): Cable {
  return { ...cable, ...ACTIVE_STATE, updatedAt: timestamp };
}
