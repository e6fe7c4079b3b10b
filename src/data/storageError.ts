export type StorageErrorCode = "disk-full" | "constraint" | "corrupt" | "newer-schema" | "unknown";

export class StorageError extends Error {
  override name = "StorageError";
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function getStorageErrorCode(error: unknown): StorageErrorCode {
  return error instanceof StorageError ? error.code : "unknown";
}
