import { type CatalogueSnapshot, createCatalogue, EMPTY_SNAPSHOT } from "@/domain/catalogue";
import { createExportFile, type ExportFile } from "@/domain/transfer/exportFile";
import { type Mutate, useCatalogueMutation } from "./catalogueMutation";

/** Builds the export file from storage, after any pending write. */
export function useCreateExportFile(): Mutate<void, ExportFile> {
  return useCatalogueMutation("Couldn’t export the catalogue", async ({ services, repository }) => {
    const catalogue = createCatalogue(await repository.exportAll(), services.getDefaultUnit());
    return createExportFile(catalogue, services.getCurrentTime());
  });
}

export function useImportCatalogue(): Mutate<CatalogueSnapshot, boolean> {
  return useCatalogueMutation(
    "Couldn’t import the catalogue",
    async ({ services, repository, setCatalogue }, snapshot: CatalogueSnapshot) => {
      await repository.importAll(snapshot);
      setCatalogue(createCatalogue(snapshot, services.getDefaultUnit()));
      return true;
    },
  );
}

export function useEraseCatalogue(): Mutate<void, boolean> {
  return useCatalogueMutation(
    "Couldn’t erase your data",
    async ({ services, repository, setCatalogue }) => {
      // Cached exports go first: if that step fails, the catalogue is intact as the toast says.
      services.deleteCachedExports();
      await repository.eraseAll();
      setCatalogue(createCatalogue(EMPTY_SNAPSHOT, services.getDefaultUnit()));
      return true;
    },
  );
}
