import { upgradeExportDocument } from "./exportUpgrades";

it.each([
  [1, { steps: ["to 2", "to 3"] }],
  [2, { steps: ["to 3"] }],
  [3, { steps: [] }],
])(
  "applies the later upgrades to a format %d document, in order",
  (formatVersion, expectedDocument) => {
    const upgrades = ["to 2", "to 3"].map((step) => ({ steps }) => ({ steps: [...steps, step] }));

    expect(upgradeExportDocument({ steps: [] }, formatVersion, upgrades)).toEqual(expectedDocument);
  },
);
