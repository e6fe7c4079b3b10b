import { buildDevice, TIMESTAMP } from "../../../test/support/builders";
import { addPort, applyDeviceFields, removePort } from "./device";
import { createDeviceFormSchema } from "./deviceForm";

function isNameAccepted(name, devices, editedId) {
  return createDeviceFormSchema(devices, editedId).safeParse({
    name,
    kind: "other",
    notes: "",
    ports: [],
  }).success;
}

it.each([
  ["Laptop", " laptop ", false],
  ["Ноутбук", "ноутбук", false],
  ["Café", "Cafe\u0301", false],
  ["Café", "Cafe", true],
])("beside %j, accepts the name %j: %s", (existingName, name, expected) => {
  expect(isNameAccepted(name, [buildDevice([], { name: existingName })])).toBe(expected);
});

it("lets a device keep its own name", () => {
  const device = buildDevice();

  expect(isNameAccepted(device.name, [device], device.id)).toBe(true);
});

it.each([
  ["  ", false],
  ["\0", false],
  ["a".repeat(61), false],
  ["a".repeat(60), true],
  ["🔌".repeat(60), true],
])("accepts the name %j: %s", (name, expected) => {
  expect(isNameAccepted(name, [])).toBe(expected);
});

it.each([
  [1, 2],
  [16, 16],
])("adding a port of which there are %d gives one row of %d", (count, expectedCount) => {
  expect(addPort([{ connector: "hdmi", count }], "hdmi")).toEqual([
    { connector: "hdmi", count: expectedCount },
  ]);
});

it("removes the row with its last port", () => {
  expect(removePort([{ connector: "hdmi", count: 1 }], "hdmi")).toEqual([]);
});

it("keeps the id of a port through an edit", () => {
  const device = buildDevice(["hdmi"]);
  const fields = { name: "TV", kind: "other", notes: "", ports: [{ connector: "hdmi", count: 3 }] };

  const { ports } = applyDeviceFields(
    device,
    fields,
    { id: device.id, timestamp: TIMESTAMP },
    () => "unused",
  );

  expect(ports).toEqual([{ ...device.ports[0], count: 3 }]);
});
