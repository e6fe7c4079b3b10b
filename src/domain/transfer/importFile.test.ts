import { buildLinkedSnapshot } from "../../../test/support/builders";
import { buildExportDocument, encodeJson, encodeText } from "../../../test/support/files";
import { MAX_IMPORT_BYTES, parseImportFile } from "./importFile";

const { snapshot, room, drawer } = buildLinkedSnapshot();
const cleanDocument = buildExportDocument(snapshot);
const cleanText = JSON.stringify(cleanDocument, null, 2);

function parseWithChange(table, index, changes) {
  const records = cleanDocument[table].slice();
  records[index] = { ...(records[index] ?? records[0]), ...changes };
  return parseImportFile(encodeJson({ ...cleanDocument, [table]: records }));
}

function mapObjects(transformEntries) {
  return JSON.stringify(cleanDocument, (_key, value) =>
    value?.constructor.name === "Object"
      ? Object.fromEntries(transformEntries(Object.entries(value)))
      : value,
  );
}

it.each([
  ["a byte order mark", `\ufeff${cleanText}`],
  ["CRLF line ends", cleanText.replaceAll("\n", "\r\n")],
  ["tab indentation", JSON.stringify(cleanDocument, null, "\t")],
  ["no indentation", JSON.stringify(cleanDocument)],
  ["reversed key order", mapObjects((entries) => entries.reverse())],
  ["unknown extra fields", mapObjects((entries) => [...entries, ["extra", 1]])],
  ["times without milliseconds", cleanText.replaceAll(".000Z", "Z")],
  ["times with an offset", cleanText.replaceAll("18:20:00.000Z", "19:20:00+01:00")],
])("reads a file with %s like the clean file", (_variant, text) => {
  expect(parseImportFile(encodeText(text))).toEqual(parseImportFile(encodeText(cleanText)));
});

it.each([
  [
    "cables",
    0,
    { lengthCm: 0 },
    "Cable 1 (“Desk charger”) has a problem in “lengthCm”. Use a length between 1 cm and 100 m.",
  ],
  ["cables", 0, { lengthCm: "100" }, "“lengthCm”. It should be a number."],
  ["cables", 0, { notes: undefined }, "“notes”. It is missing."],
  ["cables", 0, { condition: "ok" }, "“condition”. It should be one of: new, good, worn, faulty."],
  [
    "cables",
    0,
    { name: "a".repeat(81) },
    `(“${"a".repeat(40)}…”) has a problem in “name”. Use at most 80 characters.`,
  ],
  ["cables", 0, { createdAt: "2027-02-30T00:00:00.000Z" }, "“createdAt”. Use a time such as"],
  ["cables", 0, { id: "new" }, "“id”. This word is reserved."],
  ["cables", 0, { id: "a/b" }, "“id”. Use 1 to 64 letters"],
  [
    "cables",
    1,
    {},
    "Cable 2 (“Desk charger”) has a problem in “id”. An earlier record has the same one.",
  ],
  [
    "cables",
    0,
    { endB: "custom-missing" },
    "“endB”. This connector is neither built in nor in the file.",
  ],
  ["cables", 0, { locationId: "missing" }, "“locationId”. This location isn’t in the file."],
  ["cables", 0, { status: "retired" }, "“retiredReason”. A retired cable needs this."],
  ["cables", 0, { retiredNote: "Lost" }, "“retiredNote”. An active cable can’t have this."],
  [
    "connectors",
    0,
    { label: "hdmi" },
    "Connector 1 (“hdmi”) has a problem in “label”. There is already a connector with this name.",
  ],
  ["connectors", 0, { key: "hdmi" }, "“key”. Use "],
  [
    "devices",
    1,
    { id: "second", name: "WORK LAPTOP" },
    "Device 2 (“WORK LAPTOP”) has a problem in “name”.",
  ],
  ["ports", 0, { count: 17 }, "Port 1 has a problem in “count”. Use a whole number from 1 to 16."],
  ["ports", 0, { deviceId: "missing" }, "“deviceId”. This device isn’t in the file."],
  [
    "ports",
    1,
    { connector: "usb-c" },
    "Port 2 has a problem in “connector”. Its device already has a port row",
  ],
  ["ports", 0, { connector: "hdmi-socket" }, "“connector”. This connector can’t be a port."],
  [
    "locations",
    0,
    { parentId: drawer.id },
    "“parentId”. Only one of your rooms can hold a location.",
  ],
  ["locations", 1, { parentId: room.id }, "“parentId”. A room can’t be inside another location."],
])("names the record and field for %s[%d] with %j", (table, index, changes, expectedMessage) => {
  expect(() => parseWithChange(table, index, changes)).toThrow(expectedMessage);
});

it.each([
  [{ cables: [null] }, "Cable 1 has a problem. It should be a set of fields."],
  [{ ports: undefined }, "This file has a problem in “ports”."],
  [{ formatVersion: "1" }, "This file has a problem in “formatVersion”. It should be a number."],
  [
    { settings: { ...cleanDocument.settings, unit: "cubits" } },
    "“settings.unit”. It should be one of: metric, imperial.",
  ],
])("refuses a document with %j", (changes, expectedMessage) => {
  expect(() => parseImportFile(encodeJson({ ...cleanDocument, ...changes }))).toThrow(
    expectedMessage,
  );
});

it("refuses text that is not UTF-8 instead of garbling it", () => {
  const latin1Bytes = Uint8Array.from(Buffer.from(cleanText.replace("Desk", "Télé"), "latin1"));

  expect(() => parseImportFile(latin1Bytes)).toThrow("UTF-8");
});

it("refuses an oversized file for its size, before parsing it", () => {
  expect(() => parseImportFile(new Uint8Array(MAX_IMPORT_BYTES + 1))).toThrow("over 32 MB");
});
