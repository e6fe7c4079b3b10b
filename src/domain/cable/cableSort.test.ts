import fc from "fast-check";
import { removeRecord, upsertRecord } from "@/domain/catalogue";
import { buildCable, buildCatalogue, getNames, getTimestamp } from "../../../test/support/builders";
import { CONDITIONS } from "./cable";
import { CABLE_SORTS, createCableSorter, sortCables } from "./cableSort";

function getSortedNames(overridesList, sort) {
  const { cables } = buildCatalogue({
    cables: overridesList.map((overrides) => buildCable(overrides)),
  });
  return getNames(sortCables(cables, sort));
}

it("sorts names naturally, whatever their case", () => {
  expect(
    getSortedNames([{ name: "Box 10" }, { name: "box 2" }, { name: "Box 1" }], "name"),
  ).toEqual(["Box 1", "box 2", "Box 10"]);
});

it.each([
  ["length", { lengthCm: 50 }, { lengthCm: 200 }],
  ["condition", { condition: "worn" }, { condition: "faulty" }],
  ["newest", { createdAt: getTimestamp(9) }, { createdAt: getTimestamp(1) }],
  ["recently-used", { lastViewedAt: getTimestamp(9) }, { lastViewedAt: getTimestamp(1) }],
])("sorts by %s ahead of the name", (sort, firstFields, secondFields) => {
  expect(
    getSortedNames(
      [
        { name: "A", ...secondFields },
        { name: "B", ...firstFields },
      ],
      sort,
    ),
  ).toEqual(["B", "A"]);
});

it.each(CABLE_SORTS)("breaks the ties of %s by name", (sort) => {
  expect(getSortedNames([{ name: "B" }, { name: "A" }], sort)).toEqual(["A", "B"]);
});

it.each(CABLE_SORTS)(
  "keeps the incremental %s order equal to a full sort through any writes",
  (sort) => {
    const writeArbitrary = fc.record({
      id: fc.nat(20).map(String),
      name: fc.constantFrom("a", "A", "b", "c 2", "c 10"),
      lengthCm: fc.constantFrom(50, 100),
      condition: fc.constantFrom(...CONDITIONS),
      createdAt: fc.nat(3).map(getTimestamp),
      lastViewedAt: fc.nat(3).map(getTimestamp),
      isDeletion: fc.nat(4).map((value) => value === 0),
    });

    fc.assert(
      fc.property(
        fc.array(fc.array(writeArbitrary, { maxLength: 3 }), { minLength: 30 }),
        (batches) => {
          const sortIncrementally = createCableSorter(sort);
          let cables = [];
          for (const batch of batches) {
            for (const { isDeletion, ...fields } of batch) {
              cables = isDeletion
                ? removeRecord(cables, fields.id)
                : upsertRecord(cables, buildCable(fields));
            }
            expect(sortIncrementally(cables)).toEqual(sortCables(cables, sort));
          }
        },
      ),
      { numRuns: 20 },
    );
  },
);
