import { generateCatalogue } from "../../dev/samples/generatedCatalogue";
import { buildConnector, buildSnapshot } from "../support/builders";
import { openSqlJsRepository } from "../support/sqlJsDatabase";

it.each([1, 40, 600, 3000])(
  "leaves no erased text in the bytes of a database that held %d cables",
  async (cableCount) => {
    const marker = "zqsecret";
    const addMarker = (record) => ({ ...record, name: `${marker} ${record.name}` });
    const { cables, devices, locations } = generateCatalogue(cableCount);
    const { database, repository } = await openSqlJsRepository();
    await repository.importAll(
      buildSnapshot({
        cables: cables.map(addMarker),
        devices: devices.map(addMarker),
        locations: locations.map(addMarker),
        connectors: [buildConnector({ label: marker })],
        settings: { listFilters: { connectors: [marker] } },
      }),
      marker.repeat(cableCount * 50),
    );
    // Rows that grow and shrink move between pages and onto overflow pages.
    for (const [index, record] of cables.slice(0, 200).entries()) {
      await repository.cables.save({
        ...addMarker(record),
        notes: marker.repeat((index * 37) % 600),
      });
    }

    await repository.eraseAll();

    expect(database.exportFile().includes(marker)).toBe(false);
  },
);
