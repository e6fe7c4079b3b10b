import { buildCatalogue, buildLinkedSnapshot } from "../../../test/support/builders";
import { buildExportDocument } from "../../../test/support/files";
import { createExportFile } from "./exportFile";

it("names the file after the local date", () => {
  expect(createExportFile(buildCatalogue(), new Date("2027-06-30T23:30:00Z")).name).toBe(
    "coilbox-2027-07-01.json",
  );
});

it("writes the documented envelope for an empty catalogue", () => {
  expect(buildExportDocument()).toEqual({
    format: "coilbox-catalogue",
    formatVersion: 2,
    exportedAt: "2027-01-03T18:20:00.000Z",
    cables: [],
    connectors: [],
    devices: [],
    ports: [],
    locations: [],
    settings: { unit: "metric", listSort: "newest", listFilters: {} },
  });
});

it.each([
  [
    "cables",
    "id name category endA endB lengthCm colour purpose condition locationId notes favourite status retiredReason retiredNote retiredAt createdAt updatedAt lastViewedAt",
  ],
  ["connectors", "key label family builtIn"],
  ["devices", "id name kind notes createdAt updatedAt"],
  ["ports", "id deviceId connector count"],
  ["locations", "id name kind parentId createdAt"],
])("writes exactly the documented fields of %s", (table, expectedFields) => {
  expect(Object.keys(buildExportDocument(buildLinkedSnapshot().snapshot)[table][0]).join(" ")).toBe(
    expectedFields,
  );
});
