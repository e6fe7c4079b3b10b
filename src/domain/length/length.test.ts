import { loadInLocale } from "../../../test/support/locale";
import { formatDetailedLength, formatLength, formatTotalLength } from "./length";

it.each([
  [50, "metric", "50 cm"],
  [91.44, "metric", "91.4 cm"],
  [99.99, "metric", "1 m"],
  [100, "metric", "1 m"],
  [100.076, "metric", "1 m"],
  [125, "metric", "1.25 m"],
  [100.076, "imperial", "39.4 in"],
  [182.88, "imperial", "72.0 in"],
])("formats %d cm in %s as %s", (lengthCm, system, expectedText) => {
  expect(formatLength(lengthCm, system)).toBe(expectedText);
});

it.each([
  [91.186, "35.9 in"],
  [91.44, "36.0 in (3 ft)"],
])("adds feet from 36 in: %d cm is %s", (lengthCm, expectedText) => {
  expect(formatDetailedLength(lengthCm, "imperial")).toBe(expectedText);
});

it.each([
  ["metric", { amount: "71.4", unit: "m" }],
  ["imperial", { amount: "234.3", unit: "ft" }],
])("formats a total in the large %s unit", (system, expectedTotal) => {
  expect(formatTotalLength(7140, system)).toEqual(expectedTotal);
});

it("uses the decimal separator of the locale", () => {
  const germanLength = loadInLocale("de-DE", () => require("./length"));

  expect(germanLength.formatLength(125, "metric")).toBe("1,25 m");
});
