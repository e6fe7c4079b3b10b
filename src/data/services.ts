import { createContext, useContext } from "react";
import type { UnitSystem } from "@/domain/length/length";
import type { ExportFile } from "@/domain/transfer/exportFile";
import type { CatalogueRepository } from "./repository";

export interface PickedFile {
  /** The size that the file's provider reports, or 0 when it reports none. */
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes any temporary copy that the picker made. It must be called, read or not. */
  release: () => void;
}

/** Everything that the app needs from its host. Entry points and tests supply it. */
export interface AppServices {
  openRepository: () => Promise<CatalogueRepository>;
  /** Resolves when the share sheet closes, also after a cancel. Rejects if sharing fails. */
  shareFile: (file: ExportFile) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  deleteCachedExports: () => void;
  triggerHaptic: () => void;
  getDefaultUnitSystem: () => UnitSystem;
  generateId: () => string;
  getCurrentTime: () => Date;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider");
  return services;
}
