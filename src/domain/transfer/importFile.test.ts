import { range } from "es-toolkit";
import { buildCable, buildCatalogue, buildLinkedSnapshot } from "../../../test/support/builders";
import { buildExportDocument, encodeJson, encodeText } from "../../../test/support/files";
import { createExportFile } from "./exportFile";
import { parseImportFile } from "./importFile";

const { snapshot, room, drawer } = buildLinkedSnapshot();
const validDocument = buildExportDocument(snapshot);
const validText = JSON.stringify(validDocument, null, 2);

function parseWithChange(table, index, changes) {
  const records = validDocument[table].slice();
  records[index] = { ...(records[index] ?? records[0]), ...changes };
  return parseImportFile(encodeJson({ ...validDocument, [table]: records }));
}

function mapObjects(transformEntries) {
  return JSON.stringify(validDocument, (_key, value) =>
    value?.constructor.name === "Object"
      ? Object.fromEntries(transformEntries(Object.entries(value)))
      : value,
  );
}

it.each([
  ["a byte order mark", `\ufeff${validText}`],
  ["CRLF line ends", validText.replaceAll("\n", "\r\n")],
  ["tab indentation", JSON.stringify(validDocument, null, "\t")],
  ["no indentation", JSON.stringify(validDocument)],
  ["reversed key order", mapObjects((entries) => entries.reverse())],
  ["unknown extra fields", mapObjects((entries) => [...entries, ["extra", 1]])],
  ["times without milliseconds", validText.replaceAll(".000Z", "Z")],
  ["times with an offset", validText.replaceAll("18:20:00.000Z", "19:20:00+01:00")],
])("reads a file with %s like the exported file", (_variant, text) => {
  expect(parseImportFile(encodeText(text))).toEqual(parseImportFile(encodeText(validText)));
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
    "cables",
    0,
    { endA: "custom-missing" },
    "“endA”. This connector is neither built in nor in the file.",
  ],
  ["ports", 0, { connector: "custom-missing" }, "“connector”. This connector is neither built in"],
  ["cables", 0, { createdAt: undefined }, "“createdAt”. It is missing."],
  ["connectors", 0, { key: "hdmi" }, "“key”. Use "],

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
    { settings: { ...validDocument.settings, unit: "cubits" } },
    "“settings.unit”. It should be one of: metric, imperial.",
  ],
])("refuses a document with %j", (changes, expectedMessage) => {
  expect(() => parseImportFile(encodeJson({ ...validDocument, ...changes }))).toThrow(
    expectedMessage,
  );
});

it("refuses text that is not UTF-8 instead of misreading it", () => {
  const latin1Bytes = Uint8Array.from(Buffer.from(validText.replace("Desk", "Télé"), "latin1"));

  expect(() => parseImportFile(latin1Bytes)).toThrow("UTF-8");
});

it("refuses an oversized file for its size, before parsing it", () => {
  expect(() => parseImportFile(new Uint8Array(256 * 2 ** 20 + 1))).toThrow("over 256 MB");
});

it.each([
  ["a custom connector with a built-in label", "connectors", 0, { label: "Surface Connect" }],
  ["two connectors with one label", "connectors", 1, { key: "custom-second" }],

  ["two devices with one name", "devices", 1, { id: "second" }],
])("accepts %s, which a stored catalogue can hold", (_subject, table, index, changes) => {
  expect(parseWithChange(table, index, changes).snapshot[table][index]).toMatchObject(changes);
});

it.each([
  ["9999-12-31T23:59:59-01:00", "9999-12-31T23:59:59.999Z"],
  ["+010000-01-01T00:59:59.000Z", "9999-12-31T23:59:59.999Z"],
  ["0000-01-01T00:00:00+01:00", "0000-01-01T00:00:00.000Z"],
  ["-000001-12-31T23:00:00.000Z", "0000-01-01T00:00:00.000Z"],
])("reads the time %s as %s, which has a four-digit year", (createdAt, expectedTime) => {
  expect(parseWithChange("cables", 0, { createdAt }).snapshot.cables[0].createdAt).toBe(
    expectedTime,
  );
});

it("imports the export of 5,150 cables with full CJK notes", () => {
  const cables = range(5150).map(() => buildCable({ notes: "线".repeat(2000) }));
  const { content } = createExportFile(buildCatalogue({ cables }), new Date());

  expect(parseImportFile(encodeText(content)).snapshot.cables).toHaveLength(5150);
});

it("accepts a mains plug as a port, which a stored device can have", () => {
  const { snapshot: imported } = parseWithChange("ports", 0, { connector: "mains-uk" });

  expect(imported.devices[0].ports[0].connector).toBe("mains-uk");
});
