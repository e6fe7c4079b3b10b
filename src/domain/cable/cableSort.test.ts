import { buildCable, buildCatalogue, getNames, getTimestamp } from "../../../test/support/builders";
import { CABLE_SORTS, sortCables } from "./cableSort";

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

it("ranks a name that an earlier sort did not have", () => {
  getSortedNames([{ name: "Aux" }, { name: "Video" }], "name");

  expect(getSortedNames([{ name: "Video" }, { name: "mains" }, { name: "Aux" }], "name")).toEqual([
    "Aux",
    "mains",
    "Video",
  ]);
});
