import fc from "fast-check";
import { EMPTY_SNAPSHOT } from "@/domain/catalogue";
import { snapshotArbitrary } from "../../../test/support/arbitraries";
import { buildCable, buildCatalogue, buildSnapshot } from "../../../test/support/builders";
import { createExportFile } from "./exportFile";
import { assertWithinLimits, estimateExportBytes } from "./limits";

function buildFullCatalogue(cableCount) {
  const cable = buildCable({ notes: "a".repeat(2000), purpose: "a".repeat(120) });
  return buildSnapshot({ cables: Array(cableCount).fill(cable) });
}

it("never estimates less than the size of the export file", () => {
  fc.assert(
    fc.property(snapshotArbitrary, (snapshot) => {
      const { content } = createExportFile(buildCatalogue(snapshot), new Date());

      expect(estimateExportBytes(snapshot)).toBeGreaterThanOrEqual(Buffer.byteLength(content));
    }),
  );
});

it("accepts 19,000 cables with full notes", () => {
  expect(() => assertWithinLimits(EMPTY_SNAPSHOT, buildFullCatalogue(19_000))).not.toThrow();
});

it("refuses a write whose export could exceed the import limit", () => {
  expect(() => assertWithinLimits(EMPTY_SNAPSHOT, buildFullCatalogue(20_000))).toThrow(
    "Your catalogue is full",
  );
});

it("accepts a write that shrinks a catalogue that is over the limit", () => {
  expect(() =>
    assertWithinLimits(buildFullCatalogue(20_000), buildFullCatalogue(19_999)),
  ).not.toThrow();
});
