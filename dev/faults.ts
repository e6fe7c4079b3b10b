import type { CatalogueRepository } from "@/data/repository";
import type { AppServices } from "@/data/services";
import { StorageError } from "@/data/storageError";

type OpenRepository = AppServices["openRepository"];

function rejectCableWrites(repository: CatalogueRepository): CatalogueRepository {
  const save = (): Promise<void> => Promise.reject(new StorageError("disk-full", "fault=write"));
  return { ...repository, cables: { ...repository.cables, save } };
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
    write: (open) => open().then(rejectCableWrites),
    render: (open) => open().then(corruptTimestamps),
  };

/** Makes the repository fail as `faultName` says, so that the preview can show the error states. */
export function injectFault(services: AppServices, faultName: string | null): AppServices {
  const fault = FAULTS[faultName ?? ""];
  return fault ? { ...services, openRepository: () => fault(services.openRepository) } : services;
}
