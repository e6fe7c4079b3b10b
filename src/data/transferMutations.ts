import { useQuery } from "@tanstack/react-query";
import {
  type CatalogueSnapshot,
  createCatalogue,
  EMPTY_SNAPSHOT,
  isCatalogueEmpty,
} from "@/domain/catalogue";
import { createExportFile, type ExportFile } from "@/domain/transfer/exportFile";
import { type ImportedCatalogue, parseExportDocument } from "@/domain/transfer/importFile";
import {
  type Mutate,
  type MutationContext,
  requireRecord,
  useCatalogueMutation,
} from "./catalogueMutation";
import { getRepository, setCachedCatalogue } from "./catalogueQuery";
import { useServices } from "./services";

const HAS_BACKUP_KEY = ["hasBackup"];

/** Reports whether there is an import to undo. */
export function useHasBackup(): boolean {
  const services = useServices();
  const { data } = useQuery({
    queryKey: HAS_BACKUP_KEY,
    queryFn: async ({ client }) => (await getRepository(client, services)).hasBackup(),
  });
  return data ?? false;
}

function replaceCache(
  { client, services }: MutationContext,
  snapshot: CatalogueSnapshot,
  backup?: string,
): void {
  setCachedCatalogue(client, createCatalogue(snapshot, services.getDefaultUnitSystem()));
  client.setQueryData(HAS_BACKUP_KEY, backup !== undefined);
}

/** Builds the export file from storage, after any pending write. */
export function useCreateExportFile(): Mutate<void, ExportFile> {
  return useCatalogueMutation("Couldn’t export the catalogue", async ({ services, repository }) => {
    const catalogue = createCatalogue(
      await repository.exportAll(),
      services.getDefaultUnitSystem(),
    );
    return createExportFile(catalogue, services.getCurrentTime());
  });
}

export function useImportCatalogue(): Mutate<CatalogueSnapshot, void> {
  return useCatalogueMutation("Couldn’t import the catalogue", async (context, snapshot) => {
    const { repository, catalogue, services } = context;
    // An empty catalogue never displaces the backup, so a second wrong import loses nothing.
    const backup = isCatalogueEmpty(catalogue)
      ? await repository.getBackup()
      : createExportFile(catalogue, services.getCurrentTime()).content;
    await repository.importAll(snapshot, backup);
    replaceCache(context, snapshot, backup);
  });
}

const UNDO_FAILURE_MESSAGE = "Couldn’t undo the import";

export function useReadBackup(): Mutate<void, ImportedCatalogue> {
  return useCatalogueMutation(UNDO_FAILURE_MESSAGE, async ({ repository }) =>
    parseExportDocument(JSON.parse(requireRecord(await repository.getBackup(), "copy"))),
  );
}

/** Takes the snapshot that `useReadBackup` returned, and deletes the backup. */
export function useRestoreBackup(): Mutate<CatalogueSnapshot, void> {
  return useCatalogueMutation(UNDO_FAILURE_MESSAGE, async (context, snapshot) => {
    await context.repository.importAll(snapshot);
    replaceCache(context, snapshot);
  });
}

export function useEraseCatalogue(): Mutate<void, void> {
  return useCatalogueMutation("Couldn’t erase your data", async (context) => {
    // Cached exports go first: if that step fails, the catalogue is intact as the toast says.
    context.services.deleteCachedExports();
    await context.repository.eraseAll();
    replaceCache(context, EMPTY_SNAPSHOT);
  });
}
