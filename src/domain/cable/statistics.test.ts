import {
  buildCable,
  buildCatalogue,
  buildHdmiCable,
  buildRetiredCable,
  getNames,
  getTimestamp,
} from "../../../test/support/builders";
import { calculateStatistics, summarizeCategories } from "./statistics";

it("totals 36 in and 100 cm as 191.44 cm", () => {
  expect(
    calculateStatistics([buildCable({ lengthCm: 91.44 }), buildCable({ lengthCm: 100 })])
      .totalLengthCm,
  ).toBe(191.44);
});

it("counts a retired cable in no other figure", () => {
  expect(calculateStatistics([buildRetiredCable()])).toEqual({
    ...calculateStatistics([]),
    retiredCount: 1,
  });
});

it("lists the largest category first", () => {
  expect(
    calculateStatistics([buildCable(), buildHdmiCable(), buildHdmiCable()]).categoryCounts,
  ).toEqual([
    { category: "hdmi", count: 2 },
    { category: "usb-c", count: 1 },
  ]);
});

it("summarizes a category with its newest cables", () => {
  const cables = [3, 1, 5, 2, 4].map((day) =>
    buildCable({ name: `Day ${day}`, createdAt: getTimestamp(day) }),
  );

  expect(
    getNames(summarizeCategories(buildCatalogue({ cables }).cables, 3)[0].newestCables),
  ).toEqual(["Day 5", "Day 4", "Day 3"]);
});
