import { z } from "zod";
import { cableSchema } from "@/domain/cable/cable";
import type { CatalogueSnapshot } from "@/domain/catalogue";
import { customConnectorSchema } from "@/domain/connector/connector";
import { deviceRecordSchema, joinDevicePorts, portSchema } from "@/domain/device/device";
import { formatInteger } from "@/domain/format";
import { locationSchema } from "@/domain/location/location";
import { timestampSchema } from "@/domain/record";
import { settingsSchema } from "@/domain/settings";
import { UserError } from "@/domain/userError";
import { EXPORT_FORMAT, type ExportTable } from "./exportFile";
import {
  EXPORT_FORMAT_VERSION,
  type ExportDocument,
  upgradeExportDocument,
} from "./exportUpgrades";
import { createFieldError, createRecordError } from "./importErrors";
import { assertIntegrity } from "./importIntegrity";
import { assertImportSize, MAX_RECORD_COUNT } from "./limits";

const TYPE_DESCRIPTIONS: Record<string, string> = {
  string: "text",
  number: "a number",
  boolean: "true or false",
  array: "a list",
  object: "a set of fields",
};

const formatSchema = z.looseObject({ format: z.literal(EXPORT_FORMAT) });
const versionSchema = z.object({ formatVersion: z.int().min(1) });

// Arrays are counted before their records are validated, so that an overlong one fails quickly.
const tableSchema = z.custom<unknown[]>(Array.isArray, "It is missing or isn’t a list");
const documentSchema = z.object({
  cables: tableSchema,
  connectors: tableSchema,
  devices: tableSchema,
  ports: tableSchema,
  locations: tableSchema,
  settings: settingsSchema,
});

/** Supplies the message of an issue whose schema defines none. */
const describeIssue: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined) return "It is missing";
  if (issue.code === "invalid_type") {
    return `It should be ${TYPE_DESCRIPTIONS[issue.expected] ?? issue.expected}`;
  }
  if (issue.code === "invalid_value") return `It should be one of: ${issue.values.join(", ")}`;
  return "Its value isn’t allowed";
};

function parseValue<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  createError: (field: string, problem: string) => UserError,
): Output {
  const result = schema.safeParse(value, { error: describeIssue });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw createError(issue?.path.join(".") ?? "", issue?.message ?? result.error.message);
}

function createDocumentError(field: string, problem: string): UserError {
  return createFieldError("This file", field, problem);
}

function parseTable<Output>(
  table: ExportTable,
  records: unknown[],
  schema: z.ZodType<Output>,
): Output[] {
  return records.map((record, index) =>
    parseValue(schema, record, (field, problem) =>
      createRecordError({ table, index, record }, field, problem),
    ),
  );
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new UserError(
      "This file isn’t complete JSON text in UTF-8. Choose a file that Coilbox exported.",
      { cause },
    );
  }
}

/** Returns `json` as a document of the current format. */
function upgradeDocument(json: unknown): ExportDocument {
  const { data: document } = formatSchema.safeParse(json);
  if (!document) {
    throw new UserError(
      "This file isn’t a Coilbox catalogue. Choose a file that Coilbox exported.",
    );
  }
  const { formatVersion } = parseValue(versionSchema, document, createDocumentError);
  if (formatVersion > EXPORT_FORMAT_VERSION) {
    throw new UserError(
      "This file is from a newer version of Coilbox. Update the app to import it.",
    );
  }
  return upgradeExportDocument(document, formatVersion);
}

export interface ImportedCatalogue {
  snapshot: CatalogueSnapshot;
  /** Undefined when the file has no valid time, which is no reason to refuse its records. */
  exportedAt: string | undefined;
}

/** Validates a whole export document. Throws a `UserError` that names the first fault. */
export function parseExportDocument(json: unknown): ImportedCatalogue {
  const document = upgradeDocument(json);
  const { settings, ...tables } = parseValue(documentSchema, document, createDocumentError);
  for (const [table, records] of Object.entries(tables)) {
    if (records.length > MAX_RECORD_COUNT) {
      throw new UserError(
        `This file has more than ${formatInteger(MAX_RECORD_COUNT)} ${table}, the most Coilbox can import.`,
      );
    }
  }

  const cables = parseTable("cables", tables.cables, cableSchema);
  const connectors = parseTable("connectors", tables.connectors, customConnectorSchema);
  const devices = parseTable("devices", tables.devices, deviceRecordSchema);
  const ports = parseTable("ports", tables.ports, portSchema);
  const locations = parseTable("locations", tables.locations, locationSchema);
  assertIntegrity({ cables, connectors, devices, ports, locations });
  return {
    snapshot: { cables, connectors, devices: joinDevicePorts(devices, ports), locations, settings },
    exportedAt: timestampSchema.safeParse(document.exportedAt).data,
  };
}

export function parseImportFile(bytes: Uint8Array): ImportedCatalogue {
  assertImportSize(bytes.byteLength);
  return parseExportDocument(parseJson(bytes));
}
