import {
  buildCatalogue,
  buildHdmiCable,
  buildLinkedSnapshot,
  buildRetiredCable,
  buildSnapshot,
  getNames,
} from "../support/builders";
import { buildExportDocument, createPickedFile, encodeJson, encodeText } from "../support/files";
import {
  expectButton,
  expectNoText,
  expectText,
  getListedCableNames,
  pressButton,
  typeText,
} from "../support/interactions";
import { renderApp, restartApp } from "../support/renderApp";

const { snapshot } = buildLinkedSnapshot();
const document = buildExportDocument(snapshot);
const existingRecords = { cables: [buildHdmiCable(), buildRetiredCable()] };

async function pickImportFile(file, records = existingRecords) {
  const { repository } = await renderApp("/settings", records, { pickFile: async () => file });
  await pressButton(/^Import catalogue/);
  return repository;
}

it("shows the counts of the file and of what it replaces", async () => {
  await pickImportFile(createPickedFile(encodeJson(document)));

  expectText(
    /^This file has 1 cable, 1 device, 2 locations and 1 custom connector\..* It will replace your 2 cables\./,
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
    encodeJson({ format: document.format, formatVersion: 99 }),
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
  ["is over 256 MB but reports no size", new Uint8Array(256 * 2 ** 20 + 1), /over 256 MB/],
])(
  "names the cause and changes nothing for a file that %s",
  async (_kind, bytes, expectedMessage) => {
    const repository = await pickImportFile(createPickedFile(bytes));

    expectText(expectedMessage);
    expect(repository.getSnapshot()).toEqual(buildSnapshot(existingRecords));
  },
);

it("says when the file cannot be read", async () => {
  await pickImportFile({
    ...createPickedFile(),
    readBytes: () => Promise.reject(new Error("EIO")),
  });

  expectText(/^The file couldn’t be read/);
});

it("shows when the file was exported", async () => {
  await pickImportFile(createPickedFile(encodeJson(document)));

  expectText(/It was exported on 3 Jan 2027, 18:20\./);
});

it("refuses a file that reports over 256 MB without reading it", async () => {
  const file = createPickedFile(new Uint8Array(), 256 * 2 ** 20 + 1);

  await pickImportFile(file);

  expectText(/over 256 MB/);
  expect(file.readBytes).not.toHaveBeenCalled();
});

it.each([
  ["valid", createPickedFile(encodeJson(document))],
  ["invalid", createPickedFile(encodeText("name,length"))],
  ["oversize", createPickedFile(new Uint8Array(), 2 ** 30)],
])("releases the picker's copy of a file that is %s", async (_kind, file) => {
  await pickImportFile(file);

  expect(file.release).toHaveBeenCalledTimes(1);
});

describe("Undo last import", () => {
  async function importEmptyFile() {
    const repository = await pickImportFile(
      createPickedFile(encodeJson(buildExportDocument())),
      snapshot,
    );
    await pressButton("Replace");
    return repository;
  }

  async function undoImport() {
    await pressButton(/^Undo last import/);
    await pressButton("Replace");
  }

  it("is not offered before an import", async () => {
    await renderApp("/settings", snapshot);

    expectNoText("Undo last import");
  });

  it("restores every record and setting after a restart", async () => {
    const repository = await importEmptyFile();
    await restartApp("/settings", repository);

    await undoImport();

    expect(buildCatalogue(repository.getSnapshot())).toEqual(buildCatalogue(snapshot));
  });

  it("confirms with the counts and the time of the copy", async () => {
    await importEmptyFile();

    await pressButton(/^Undo last import/);

    expectText(
      "This brings back the 1 cable, 1 device, 2 locations and 1 custom connector that you had on 10 Jan 2027, 9:30.",
    );
  });

  it("keeps the copy when a second import replaces an empty catalogue", async () => {
    const repository = await importEmptyFile();
    await pressButton(/^Import catalogue/);
    await pressButton("Import");

    await undoImport();

    expect(getNames(repository.getSnapshot().cables)).toEqual(["Desk charger"]);
  });

  it("is withdrawn once it has been used", async () => {
    await importEmptyFile();

    await undoImport();

    expectNoText("Undo last import");
  });

  it("is withdrawn by an erase", async () => {
    await importEmptyFile();
    await pressButton(/^Erase all data/);
    await typeText("Type ERASE to confirm", "ERASE");
    await pressButton("Erase");

    await pressButton("Settings");

    expectNoText("Undo last import");
  });
});
