import { StorageError, type StorageErrorCode } from "@/data/storageError";

// The drivers expose SQLite's result code only through its standard message.
const CODE_PATTERNS: readonly [StorageErrorCode, RegExp][] = [
  ["disk-full", /database or disk is full/i],
  ["constraint", /constraint failed/i],
  ["corrupt", /malformed|not a database/i],
];

export function convertToStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  const message = error instanceof Error ? error.message : String(error);
  const code = CODE_PATTERNS.find(([, pattern]) => pattern.test(message))?.[0] ?? "unknown";
  return new StorageError(code, message, { cause: error });
}
