import { readFileSync } from "node:fs";
import path from "node:path";
import type { CatalogueSnapshot } from "@/domain/catalogue";
import { createExportFile } from "@/domain/transfer/exportFile";
import { buildCatalogue, TIMESTAMP } from "./builders";

export function readFixture(name: string) {
  return readFileSync(path.join(__dirname, "../fixtures", name));
}

export function encodeText(text: string) {
  return Uint8Array.from(Buffer.from(text));
}

export function encodeJson(value: unknown) {
  return encodeText(JSON.stringify(value));
}

/** Returns the parsed export file of `records`, for a test to alter. */
export function buildExportDocument(records: Partial<CatalogueSnapshot> = {}) {
  return JSON.parse(createExportFile(buildCatalogue(records), new Date(TIMESTAMP)).content);
}

export function createPickedFile(bytes: Uint8Array, byteCount = 0) {
  return { byteCount, readBytes: jest.fn(async () => bytes), release: jest.fn() };
}

/** Returns a `pickFile` service whose file is the export of `records`. */
export function createFilePicker(records: Partial<CatalogueSnapshot> = {}) {
  return async () => createPickedFile(encodeJson(buildExportDocument(records)));
}
