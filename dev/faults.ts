import type { CatalogueRepository } from "@/data/repository";
import type { AppServices } from "@/data/services";
import { StorageError } from "@/data/storageError";

type OpenRepository = AppServices["openRepository"];

function rejectWrites(repository: CatalogueRepository): CatalogueRepository {
  return {
    ...repository,
    applyChanges: () => Promise.reject(new StorageError("disk-full", "fault=write")),
  };
}

function stallWrites(repository: CatalogueRepository): CatalogueRepository {
  const stallWrite = (): Promise<void> => new Promise(() => undefined);
  return { ...repository, importAll: stallWrite, eraseAll: stallWrite };
}

/** An invalid timestamp makes the Cable card throw while it renders. */
function corruptTimestamps(repository: CatalogueRepository): CatalogueRepository {
  return {
    ...repository,
    async exportAll() {
      const snapshot = await repository.exportAll();
      return { ...snapshot, cables: snapshot.cables.map((cable) => ({ ...cable, updatedAt: "" })) };
    },
  };
}

const FAULTS: Record<string, ((open: OpenRepository) => Promise<CatalogueRepository>) | undefined> =
  {
    startup: () => new Promise(() => undefined),
    open: () => Promise.reject(new StorageError("corrupt", "fault=open")),
    write: (open) => open().then(rejectWrites),
    busy: (open) => open().then(stallWrites),
    render: (open) => open().then(corruptTimestamps),
  };

/** Makes the repository fail as `faultName` says, so that the preview can show the error states. */
export function injectFault(services: AppServices, faultName: string | null): AppServices {
  const fault = FAULTS[faultName ?? ""];
  return fault ? { ...services, openRepository: () => fault(services.openRepository) } : services;
}
