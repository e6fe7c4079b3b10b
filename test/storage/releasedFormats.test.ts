import { omit } from "es-toolkit";
import fc from "fast-check";
import { createExportFile } from "@/domain/transfer/exportFile";
import { parseExportDocument, parseImportFile } from "@/domain/transfer/importFile";
import { snapshotArbitrary } from "../support/arbitraries";
import { buildCable, buildCatalogue } from "../support/builders";
import { buildExportDocument, encodeText, readFixture } from "../support/files";
import { openSqlJsRepository } from "../support/sqlJsDatabase";

// The two fixtures of a version hold the same catalogue, as its release wrote it. Never regenerate them.
describe.each([1, 2])("version %d", (version) => {
  const exportFile = readFixture(`export-v${version}.json`);
  const expectedDocument = omit(JSON.parse(exportFile.toString()), ["exportedAt", "formatVersion"]);

  it("opens a database with every record", async () => {
    const { repository } = await openSqlJsRepository(readFixture(`database-v${version}.sqlite`));

    expect(buildExportDocument(await repository.exportAll())).toMatchObject(expectedDocument);
  });

  it("imports an export file with every record", () => {
    const { snapshot } = parseImportFile(Uint8Array.from(exportFile));

    expect(buildExportDocument(snapshot)).toMatchObject(expectedDocument);
  });
});

it("restores the backup of a version 2 database", async () => {
  const { repository } = await openSqlJsRepository(readFixture("database-v2.sqlite"));

  const { snapshot } = parseExportDocument(JSON.parse(await repository.getBackup()));

  expect(snapshot.cables).toHaveLength(
    JSON.parse(readFixture("export-v1.json").toString()).cables.length,
  );
});

describe("a migrated version 1 database", () => {
  const openMigratedRepository = async () =>
    (await openSqlJsRepository(readFixture("database-v1.sqlite"))).repository;

  it("stores a null length", async () => {
    const repository = await openMigratedRepository();
    const cable = buildCable({ lengthCm: null });

    await repository.cables.save(cable);

    expect(await repository.cables.get(cable.id)).toEqual(cable);
  });

  it.each([{ locationId: "missing" }, { endA: "custom-missing" }, { endB: "custom-missing" }])(
    "still rejects the dangling reference %j",
    async (overrides) => {
      const repository = await openMigratedRepository();

      await expect(repository.cables.save(buildCable(overrides))).rejects.toMatchObject({
        code: "constraint",
      });
    },
  );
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
