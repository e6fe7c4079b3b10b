import type { CatalogueRepository } from "@/data/repository";
import type { AppServices, PickedFile } from "@/data/services";
import type { CatalogueSnapshot } from "@/domain/catalogue";
import type { ExportFile } from "@/domain/transfer/exportFile";
import { openDatabase } from "@/platform/database";
import { openSqliteRepository } from "@/storage/sqliteRepository";
import { injectFault } from "./faults";
import { createDemoCatalogue } from "./samples/demoCatalogue";
import { generateCatalogue } from "./samples/generatedCatalogue";

const SAMPLES: Record<string, (() => CatalogueSnapshot) | undefined> = {
  demo: createDemoCatalogue,
  large: () => generateCatalogue(10_000),
};

async function downloadFile({ name, content }: ExportFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: "application/json" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement("input"), { type: "file" });
  return new Promise((resolve) => {
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      resolve({
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        release: () => undefined,
      });
    });
    input.click();
  });
}

async function openSampleRepository(snapshot: CatalogueSnapshot): Promise<CatalogueRepository> {
  const repository = await openSqliteRepository(() => openDatabase(":memory:"));
  await repository.importAll(snapshot);
  return repository;
}

/** Replaces the services that a browser lacks, and applies `?sample=` and `?fault=`. */
export function createBrowserServices(nativeServices: AppServices): AppServices {
  const parameters = new URLSearchParams(window.location.search);
  const createSample = SAMPLES[parameters.get("sample") ?? ""];
  const services: AppServices = {
    ...nativeServices,
    openRepository: createSample
      ? () => openSampleRepository(createSample())
      : nativeServices.openRepository,
    shareFile: downloadFile,
    pickFile,
    // A download leaves no cached file, and a browser has no haptics.
    deleteCachedExports: () => undefined,
    triggerHaptic: () => undefined,
  };
  return injectFault(services, parameters.get("fault"));
}
