import { formatInteger } from "@/domain/format";
import { UserError } from "@/domain/userError";
import type { ExportTable } from "./exportFile";

const RECORD_NOUNS: Record<ExportTable, string> = {
  cables: "Cable",
  connectors: "Connector",
  devices: "Device",
  ports: "Port",
  locations: "Location",
};
const MAX_QUOTED_NAME_LENGTH = 40;

/** The position and raw content of one record in an import file. */
export interface RecordReference {
  table: ExportTable;
  index: number;
  record: unknown;
}

function formatRecordName(record: unknown): string {
  const { name, label } = Object(record);
  const text: unknown = name ?? label;
  if (typeof text !== "string" || text.trim() === "") return "";
  const characters = Array.from(text.slice(0, MAX_QUOTED_NAME_LENGTH * 2 + 1));
  const ellipsis = characters.length > MAX_QUOTED_NAME_LENGTH ? "…" : "";
  return ` (“${characters.slice(0, MAX_QUOTED_NAME_LENGTH).join("")}${ellipsis}”)`;
}

export function createFieldError(subject: string, field: string, problem: string): UserError {
  const fieldText = field === "" ? "" : ` in “${field}”`;
  return new UserError(`${subject} has a problem${fieldText}. ${problem}.`);
}

export function createRecordError(
  { table, index, record }: RecordReference,
  field: string,
  problem: string,
): UserError {
  const subject = `${RECORD_NOUNS[table]} ${formatInteger(index + 1)}${formatRecordName(record)}`;
  return createFieldError(subject, field, problem);
}
