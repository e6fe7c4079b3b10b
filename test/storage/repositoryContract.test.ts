import { StorageError } from "@/data/storageError";
import { EMPTY_SNAPSHOT } from "@/domain/catalogue";
import {
  buildCable,
  buildCatalogue,
  buildConnector,
  buildDevice,
  buildLinkedSnapshot,
  buildLocation,
  buildRetiredCable,
  buildSnapshot,
} from "../support/builders";
import { createFakeRepository } from "../support/fakeRepository";
import { openSqlJsRepository } from "../support/sqlJsDatabase";

describe.each([
  ["the fake repository", async () => createFakeRepository()],
  ["the SQLite repository", async () => (await openSqlJsRepository()).repository],
])("%s", (_name, openRepository) => {
  let repository: Awaited<ReturnType<typeof openRepository>>;

  beforeEach(async () => {
    repository = await openRepository();
  });

  it("starts empty", async () => {
    expect(await repository.exportAll()).toEqual(EMPTY_SNAPSHOT);
  });

  describe.each([
    [
      "cables",
      buildRetiredCable({
        favourite: true,
        lengthCm: 100.076,
        notes: "'); DROP TABLE cables; --\n🔌",
      }),
      { name: "007" },
    ],
    ["connectors", buildConnector(), { label: "Band clip" }],
    ["devices", buildDevice(["usb-c", "hdmi", "dvi"]), { ports: [] }],
    ["locations", buildLocation(), { name: "Loft" }],
  ])("its %s", (table, record, changes) => {
    const key = record.id ?? record.key;

    beforeEach(() => repository[table].save(record));

    it("return a saved record with every field", async () => {
      expect(await repository[table].get(key)).toEqual(record);
    });

    it("return null for an unknown key", async () => {
      expect(await repository[table].get("unknown")).toBeNull();
    });

    it("replace the record that has the same key", async () => {
      await repository[table].save({ ...record, ...changes });

      expect(await repository[table].list()).toEqual([{ ...record, ...changes }]);
    });

    it("no longer list a deleted record", async () => {
      await repository[table].delete(key);

      expect(await repository[table].list()).toEqual([]);
    });
  });

  it("merges saved settings", async () => {
    await repository.settings.save({ unit: "imperial" });
    await repository.settings.save({ listFilters: { locationIds: [null] } });

    expect(await repository.settings.get()).toEqual({
      unit: "imperial",
      listFilters: { locationIds: [null] },
    });
  });

  it.each([
    ["location", { locationId: "missing" }],
    ["custom connector", { endB: "custom-missing" }],
  ])("rejects a cable that refers to a missing %s", async (_subject, overrides) => {
    await expect(repository.cables.save(buildCable(overrides))).rejects.toThrow(StorageError);
  });

  describe("with linked records", () => {
    const { snapshot, room, drawer, connector, cable, device } = buildLinkedSnapshot();

    beforeEach(() => repository.importAll(snapshot));

    it("exports what it imported", async () => {
      expect(buildCatalogue(await repository.exportAll())).toEqual(buildCatalogue(snapshot));
    });

    it("replaces everything on import", async () => {
      const replacement = buildSnapshot({ cables: [buildCable()] });

      await repository.importAll(replacement);

      expect(await repository.exportAll()).toEqual(replacement);
    });

    it("erases everything", async () => {
      await repository.eraseAll();

      expect(await repository.exportAll()).toEqual(EMPTY_SNAPSHOT);
    });

    it("unassigns the cables of a deleted location", async () => {
      await repository.locations.delete(drawer.id);

      expect(await repository.cables.get(cable.id)).toEqual({ ...cable, locationId: null });
    });

    it("keeps the containers of a deleted room, with their cables", async () => {
      await repository.locations.delete(room.id);

      expect(await repository.exportAll()).toMatchObject({
        cables: [cable],
        locations: [{ ...drawer, parentId: null }],
      });
    });

    it("applies the changes of several tables together", async () => {
      const newCable = buildCable({ endA: "custom-clip" });

      await repository.applyChanges({
        connectors: { saved: [buildConnector({ key: "custom-clip" })] },
        cables: { saved: [newCable], deletedKeys: [cable.id] },
      });

      expect(await repository.cables.list()).toEqual([newCable]);
    });

    it("applies none of the changes when one is rejected", async () => {
      const cables = {
        saved: [buildCable(), buildCable({ locationId: "missing" })],
        deletedKeys: [cable.id],
      };

      await expect(repository.applyChanges({ cables })).rejects.toThrow(StorageError);

      expect(await repository.cables.list()).toEqual([cable]);
    });

    it("returns the backup of an import", async () => {
      await repository.importAll(EMPTY_SNAPSHOT, "content");

      expect([await repository.hasBackup(), await repository.getBackup()]).toEqual([
        true,
        "content",
      ]);
    });

    it("erases the backup", async () => {
      await repository.importAll(snapshot, "content");

      await repository.eraseAll();

      expect([await repository.hasBackup(), await repository.getBackup()]).toEqual([
        false,
        undefined,
      ]);
    });

    it("keeps the cables of a renamed location", async () => {
      await repository.locations.save({ ...drawer, name: "Top drawer" });

      expect(await repository.cables.get(cable.id)).toEqual(cable);
    });

    it.each([
      ["a cable", () => repository.devices.delete(device.id)],
      ["a port", () => repository.cables.delete(cable.id)],
    ])("refuses to delete a connector that %s uses", async (_subject, deleteOtherUse) => {
      await deleteOtherUse();

      await expect(repository.connectors.delete(connector.key)).rejects.toMatchObject({
        code: "constraint",
      });
    });

    it("releases the connectors of a deleted device's ports", async () => {
      await repository.cables.delete(cable.id);
      await repository.devices.delete(device.id);

      await repository.connectors.delete(connector.key);

      expect(await repository.connectors.list()).toEqual([]);
    });
  });
});
