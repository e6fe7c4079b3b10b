import {
  BUILT_IN_REGISTRY,
  buildCable,
  buildHdmiCable,
  buildRetiredCable,
  buildRoomWithDrawer,
} from "../../../test/support/builders";
import { filterCables, normalizeFilters, pruneFilters } from "./cableFilters";

const { room, drawer, locations } = buildRoomWithDrawer();

function filterActiveCables(cables, filters, unitSystem = "metric") {
  return filterCables(cables, "active", filters, { locations, unitSystem });
}

it("returns only the cables of the requested status", () => {
  const retiredCable = buildRetiredCable();

  expect(
    filterCables([buildCable(), retiredCable], "retired", {}, { locations, unitSystem: "metric" }),
  ).toEqual([retiredCable]);
});

it("combines the values of one group with OR", () => {
  const cables = [buildCable({ condition: "new" }), buildCable({ condition: "worn" })];

  expect(filterActiveCables([...cables, buildCable()], { conditions: ["new", "worn"] })).toEqual(
    cables,
  );
});

it("combines groups with AND", () => {
  const favouriteHdmiCable = buildHdmiCable({ favourite: true });
  const cables = [favouriteHdmiCable, buildHdmiCable(), buildCable({ favourite: true })];

  expect(filterActiveCables(cables, { categories: ["hdmi"], favouritesOnly: true })).toEqual([
    favouriteHdmiCable,
  ]);
});

it("matches a connector at either end", () => {
  const cables = [buildCable({ endA: "hdmi" }), buildCable({ endB: "hdmi" })];

  expect(filterActiveCables([...cables, buildCable()], { connectors: ["hdmi"] })).toEqual(cables);
});

it("includes the containers of a room", () => {
  const cables = [buildCable({ locationId: room.id }), buildCable({ locationId: drawer.id })];

  expect(filterActiveCables([...cables, buildCable()], { locationIds: [room.id] })).toEqual(cables);
});

it("matches only cables without a location for Unassigned", () => {
  const unassignedCable = buildCable();

  expect(
    filterActiveCables([unassignedCable, buildCable({ locationId: room.id })], {
      locationIds: [null],
    }),
  ).toEqual([unassignedCable]);
});

it.each([
  ["metric", 100.076, 100],
  ["imperial", 100, 100.076],
])("includes a length that displays as the bound in %s", (unit, lengthCm, boundCm) => {
  const filters = { minLengthCm: boundCm, maxLengthCm: boundCm };

  expect(filterActiveCables([buildCable({ lengthCm })], filters, unit)).toHaveLength(1);
});

it("excludes the lengths outside the range", () => {
  const cables = [99, 201].map((lengthCm) => buildCable({ lengthCm }));

  expect(filterActiveCables(cables, { minLengthCm: 100, maxLengthCm: 200 })).toEqual([]);
});

it("omits the filters that are off", () => {
  expect(
    normalizeFilters({ categories: [], favouritesOnly: false, minLengthCm: undefined }),
  ).toStrictEqual({});
});

it("drops the values whose location or connector no longer exists", () => {
  const filters = { locationIds: [null, room.id, "deleted"], connectors: ["custom-deleted"] };

  expect(pruneFilters(filters, locations, BUILT_IN_REGISTRY)).toStrictEqual({
    locationIds: [null, room.id],
  });
});
