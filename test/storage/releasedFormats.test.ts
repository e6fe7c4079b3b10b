import fc from "fast-check";
import { createExportFile } from "@/domain/transfer/exportFile";
import { parseImportFile } from "@/domain/transfer/importFile";
import { snapshotArbitrary } from "../support/arbitraries";
import { buildCatalogue } from "../support/builders";
import { buildExportDocument, encodeText, readFixture } from "../support/files";
import { openSqlJsRepository } from "../support/sqlJsDatabase";

// Both fixtures hold the same catalogue, as version 1.0.0 wrote it. Never regenerate them.
const {
  exportedAt: _exportedAt,
  formatVersion: _formatVersion,
  ...releasedCatalogue
} = JSON.parse(readFixture("export-v1.json").toString());

it("opens a version 1 database whole", async () => {
  const { repository } = await openSqlJsRepository(readFixture("database-v1.sqlite"));

  expect(buildExportDocument(await repository.exportAll())).toMatchObject(releasedCatalogue);
});

it("imports a version 1 export file whole", () => {
  const { snapshot } = parseImportFile(Uint8Array.from(readFixture("export-v1.json")));

  expect(buildExportDocument(snapshot)).toMatchObject(releasedCatalogue);
});

it("reproduces any valid catalogue through export, import and SQLite", async () => {
  const { repository } = await openSqlJsRepository();

  await fc.assert(
    fc.asyncProperty(snapshotArbitrary, async (snapshot) => {
      const catalogue = buildCatalogue(snapshot);

      await repository.importAll(
        parseImportFile(encodeText(createExportFile(catalogue, new Date()).content)).snapshot,
      );

      expect(buildCatalogue(await repository.exportAll())).toEqual(catalogue);
    }),
  );
});
