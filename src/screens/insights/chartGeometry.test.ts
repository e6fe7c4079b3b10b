import { calculateBarRatios, calculateRingSegments, findSegmentIndex } from "./chartGeometry";

it("scales bars to the largest count", () => {
  expect(calculateBarRatios([8, 4, 0])).toEqual([1, 0.5, 0]);
});

it("keeps a very small bar visible", () => {
  expect(calculateBarRatios([10_000, 1])[1]).toBe(0.04);
});

it("gives a single non-zero count the full ring", () => {
  expect(calculateRingSegments([0, 7], 100, 2)[1]).toEqual({ offset: 0, length: 100 });
});

it("leaves a gap between segments and across the start of the ring", () => {
  expect(calculateRingSegments([1, 1], 100, 2)).toEqual([
    { offset: 1, length: 48 },
    { offset: 51, length: 48 },
  ]);
});

it("keeps a very small segment visible", () => {
  expect(calculateRingSegments([10_000, 1], 100, 2)[1].length).toBeGreaterThanOrEqual(2);
});

it("gives no length to a ring of zeros", () => {
  expect(calculateRingSegments([0, 0], 100, 2).map(({ length }) => length)).toEqual([0, 0]);
});

it.each([
  ["right", 50, 0, 0],
  ["left", -50, 0, 2],
  ["top, just before the start", -0.1, -50, 2],
])("finds the non-empty segment at the %s", (_direction, x, y, expectedIndex) => {
  expect(findSegmentIndex(calculateRingSegments([1, 0, 1], 100, 2), 100, x, y)).toBe(expectedIndex);
});
