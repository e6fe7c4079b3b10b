import { createConnectorFormSchema } from "@/domain/connector/connectorForm";
import { getConnectorRegistry } from "@/domain/connector/connectorRegistry";
import { createDeviceFormSchema } from "@/domain/device/deviceForm";
import { createLocationFormSchema } from "@/domain/location/locationForm";
import {
  buildConnector,
  buildDevice,
  buildLocation,
  buildRoomWithDrawer,
} from "../../test/support/builders";

function getMessage(schema, fields) {
  return schema.safeParse(fields).error?.issues[0].message;
}

describe("the device form", () => {
  const devices = [
    buildDevice(),
    buildDevice([], { name: "Sam's phone" }),
    buildDevice([], { id: "stored", name: "Work  laptop" }),
  ];
  const validateName = (name, editedId) =>
    getMessage(createDeviceFormSchema(devices, editedId), {
      name,
      kind: "other",
      notes: "",
      ports: [],
    });

  it.each(["Work  laptop", "work\u00a0laptop", "Worklaptop", "Work\u200b laptop", "Sam’s phone"])(
    "refuses the duplicate %j",
    (name) => {
      expect(validateName(name)).toBe("You already have a device with this name");
    },
  );

  it.each(["\u200b", "\u3164", "\u2800 \ufe0f"])("refuses the invisible name %j", (name) => {
    expect(validateName(name)).toBe("Enter a name");
  });

  it("accepts a stored duplicate that is unchanged", () => {
    expect(validateName("Work  laptop", "stored")).toBeUndefined();
  });
});

describe("the location form", () => {
  const { room, drawer } = buildRoomWithDrawer();
  const looseDrawer = buildLocation();
  const storedDuplicate = buildLocation({ parentId: room.id });
  const validateFields = (fields, editedId) =>
    getMessage(createLocationFormSchema([room, drawer, looseDrawer, storedDuplicate], editedId), {
      kind: "box",
      parentId: null,
      ...fields,
    });

  it.each([
    [{ name: "drawer  2", parentId: room.id }, "This room already has a location with this name"],
    [{ name: "study", kind: "room" }, "You already have a location with this name"],
    [{ name: "unassigned" }, "“Unassigned” is for cables with no location"],
    [{ name: "\u200b" }, "Enter a name"],
    [{ name: "Study", parentId: room.id }, undefined],
  ])("answers the new location %j with %j", (fields, expectedMessage) => {
    expect(validateFields(fields)).toBe(expectedMessage);
  });

  it("refuses a move into a room that has the name", () => {
    expect(validateFields({ ...looseDrawer, parentId: room.id }, looseDrawer.id)).toMatch(
      /^This room already/,
    );
  });

  it("accepts a stored duplicate that is unchanged", () => {
    expect(validateFields(storedDuplicate, storedDuplicate.id)).toBeUndefined();
  });
});

describe("the connector form", () => {
  const stored = buildConnector({ label: "Surface Connect" });
  const validateLabel = (label, editedKey) =>
    getMessage(createConnectorFormSchema(getConnectorRegistry([stored]), editedKey), {
      label,
      family: "other",
    });

  it.each(["USB C", "usbc", "Mini‑HDMI", "RJ-45", "aux"])(
    "refuses the built-in name %j",
    (label) => {
      expect(validateLabel(label)).toBe("There is already a connector with this name");
    },
  );

  it("accepts a picker keyword", () => {
    expect(validateLabel("Kindle")).toBeUndefined();
  });

  it("accepts a stored label that a built-in connector now has", () => {
    expect(validateLabel("Surface Connect", stored.key)).toBeUndefined();
  });
});
