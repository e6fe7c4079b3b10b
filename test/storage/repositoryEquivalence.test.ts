import fc from "fast-check";
import { StorageError } from "@/data/storageError";
import { createRevisionChanges, invertRevisions } from "@/domain/cable/cableRevision";
import { findRecord } from "@/domain/record";
import {
  buildCable,
  buildCatalogue,
  buildConnector,
  buildDevice,
  buildLinkedSnapshot,
  buildLocation,
} from "../support/builders";
import { createFakeRepository, findDanglingReferences } from "../support/fakeRepository";
import { openSqlJsRepository } from "../support/sqlJsDatabase";

const { snapshot } = buildLinkedSnapshot();

it("leaves the fake and SQLite identical, with no dangling reference, after any operations", async () => {
  const id = fc.constantFrom("1", "2", "3");
  const optionalId = fc.option(id, { freq: 2 });
  const customKey = id.map((value) => `custom-${value}`);
  const connectorKey = fc.oneof(fc.constantFrom("usb-c", "hdmi"), customKey);
  const createSave = (table, recordArbitrary) =>
    recordArbitrary.map((record) => (repository) => repository[table].save(record));
  const createDelete = (table, keyArbitrary) =>
    keyArbitrary.map((key) => (repository) => repository[table].delete(key));
  const cableArbitrary = fc
    .record({ id, endA: connectorKey, locationId: optionalId })
    .map(buildCable);
  const batchArbitrary = fc.record({
    cables: fc
      .record({
        saved: fc.uniqueArray(cableArbitrary, { selector: (cable) => cable.id }),
        deletedKeys: fc.uniqueArray(id),
      })
      .map(({ saved, deletedKeys }) => ({
        saved: saved.filter((cable) => !deletedKeys.includes(cable.id)),
        deletedKeys,
      })),
    connectors: fc.record({
      saved: fc.array(fc.record({ key: customKey }).map(buildConnector), { maxLength: 1 }),
    }),
  });
  const createUndoneBatch = (changes) => async (repository) => {
    const previous = buildCatalogue(await repository.exportAll());
    await repository.applyChanges(changes);
    const current = buildCatalogue(await repository.exportAll());
    const revisions = ["1", "2", "3"].map((cableId) => ({
      id: cableId,
      before: findRecord(previous.cables, cableId),
      after: findRecord(current.cables, cableId),
    }));
    await repository.applyChanges(createRevisionChanges(invertRevisions(revisions, current)));
    expect(buildCatalogue(await repository.exportAll()).cables).toEqual(previous.cables);
  };
  const operation = fc.oneof(
    batchArbitrary.map((changes) => (repository) => repository.applyChanges(changes)),
    batchArbitrary.map(createUndoneBatch),
    createSave("cables", cableArbitrary),
    createSave("connectors", fc.record({ key: customKey }).map(buildConnector)),
    createSave(
      "devices",
      fc
        .tuple(fc.uniqueArray(connectorKey), id)
        .map(([keys, deviceId]) => buildDevice(keys, { id: deviceId })),
    ),
    createSave("locations", fc.record({ id, parentId: optionalId }).map(buildLocation)),
    createSave("settings", fc.constantFrom({ unit: "imperial" }, { listSort: "name" })),
    createDelete("cables", id),
    createDelete("connectors", customKey),
    createDelete("devices", id),
    createDelete("locations", id),
    fc.constantFrom(
      (repository) => repository.eraseAll(),
      (repository) => repository.importAll(snapshot, "backup"),
    ),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(operation, { minLength: 40 }), async (operations) => {
      const repositories = [createFakeRepository(), (await openSqlJsRepository()).repository];
      for (const runOperation of operations) {
        const [fakeOutcome, sqliteOutcome] = await Promise.all(
          repositories.map(async (repository) => ({
            errorCode: await runOperation(repository).catch((error) => {
              if (!(error instanceof StorageError)) throw error;
              return error.code;
            }),
            catalogue: buildCatalogue(await repository.exportAll()),
            backup: await repository.getBackup(),
          })),
        );
        expect(sqliteOutcome).toEqual(fakeOutcome);
        expect(findDanglingReferences(sqliteOutcome.catalogue)).toEqual([]);
      }
    }),
    { numRuns: 30 },
  );
});
