import { MAX_IMPORT_BYTES } from "@/domain/transfer/importFile";
import {
  buildCatalogue,
  buildHdmiCable,
  buildLinkedSnapshot,
  buildRetiredCable,
  buildSnapshot,
} from "../support/builders";
import { buildExportDocument, encodeJson, encodeText } from "../support/files";
import {
  expectButton,
  expectText,
  getListedCableNames,
  pressButton,
} from "../support/interactions";
import { renderApp } from "../support/renderApp";

const { snapshot } = buildLinkedSnapshot();
const document = buildExportDocument(snapshot);
const existingRecords = { cables: [buildHdmiCable(), buildRetiredCable()] };

async function pickImportFile(file, records = existingRecords) {
  const { repository } = await renderApp("/settings", records, { pickFile: async () => file });
  await pressButton(/^Import catalogue/);
  return repository;
}

function createPickedFile(bytes) {
  return { byteCount: 0, readBytes: async () => bytes };
}

it("shows the counts of the file and of what it replaces", async () => {
  await pickImportFile(createPickedFile(encodeJson(document)));

  expectText(
    /^This file has 1 cable, 1 device, 2 locations and 1 custom connector\. It will replace your 2 cables\./,
  );
});

it("replaces the catalogue on Replace", async () => {
  const repository = await pickImportFile(createPickedFile(encodeJson(document)));

  await pressButton("Replace");

  expectText("Catalogue imported");
  expect(buildCatalogue(repository.getSnapshot())).toEqual(buildCatalogue(snapshot));
});

it("offers Import in an empty app, and then shows the catalogue", async () => {
  await pickImportFile(createPickedFile(encodeJson(document)), {});

  await pressButton("Import");
  await pressButton("Back");

  expect(getListedCableNames()).toEqual(["Desk charger"]);
});

it("changes nothing on Cancel", async () => {
  const repository = await pickImportFile(createPickedFile(encodeJson(document)));

  await pressButton("Cancel");

  expect(repository.getSnapshot()).toEqual(buildSnapshot(existingRecords));
});

it("shows nothing when the picker is cancelled", async () => {
  await pickImportFile(null);

  expectButton(/^Import catalogue/);
});

it.each([
  ["is not JSON", encodeText("name,length"), /isn’t complete JSON/],
  ["is cut short", encodeJson(document).slice(0, -20), /isn’t complete JSON/],
  ["is not a catalogue", encodeJson({ name: "package" }), /isn’t a Coilbox catalogue/],
  [
    "is from a newer version",
    encodeJson({ format: document.format, formatVersion: 2 }),
    /newer version of Coilbox/,
  ],
  [
    "has an invalid record",
    encodeJson({ ...document, locations: [] }),
    /^Cable 1 \(“Desk charger”\) has a problem in “locationId”/,
  ],
  [
    "has over 20,000 records of one type",
    encodeJson({ ...document, ports: Array(20_001).fill(0) }),
    /more than 20,000 ports/,
  ],
  ["is over 32 MB but reports no size", new Uint8Array(MAX_IMPORT_BYTES + 1), /over 32 MB/],
])(
  "names the cause and changes nothing for a file that %s",
  async (_kind, bytes, expectedMessage) => {
    const repository = await pickImportFile(createPickedFile(bytes));

    expectText(expectedMessage);
    expect(repository.getSnapshot()).toEqual(buildSnapshot(existingRecords));
  },
);

it("refuses a file that reports over 32 MB without reading it", async () => {
  const readBytes = jest.fn();

  await pickImportFile({ byteCount: MAX_IMPORT_BYTES + 1, readBytes });

  expectText(/over 32 MB/);
  expect(readBytes).not.toHaveBeenCalled();
});

it("says when the file cannot be read", async () => {
  await pickImportFile({ byteCount: 10, readBytes: () => Promise.reject(new Error("EIO")) });

  expectText(/^The file couldn’t be read/);
});
