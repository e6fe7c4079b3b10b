import fc from "fast-check";
import { loadInLocale } from "../../../test/support/locale";
import { formatLength } from "./length";
import { createLengthInput, PRESET_LENGTHS_CM, parseLength } from "./lengthInput";

it.each([
  ["1,5", "m", 150],
  ["1.5", "m", 150],
  [" 1.50 ", "m", 150],
  [".5", "m", 50],
  ["2.", "m", 200],
  ["1.1", "m", 110],
  ["100", "m", 10_000],
  ["1", "cm", 1],
  ["39.4", "in", 100.076],
  ["6", "ft", 182.88],
  ["١٫٥", "m", 150],
  ["１．５", "m", 150],
])("parses %j %s as %d cm", (text, unit, lengthCm) => {
  expect(parseLength({ text, unit })).toEqual({ isValid: true, lengthCm });
});

it.each([
  ["1,000", "cm", "Use at most two decimals and no thousands separator"],
  ["1 000", "cm", "Use at most two decimals and no thousands separator"],
  ["1.000,5", "cm", "Use at most two decimals and no thousands separator"],
  ["", "m", "Enter a length"],
  ["-1", "m", "Enter just a positive number, such as 1.5"],
  ["1e2", "m", "Enter just a positive number, such as 1.5"],
  ["abc", "m", "Enter just a positive number, such as 1.5"],
  ["2m", "cm", "Enter just a positive number, such as 1.5"],
  ["0", "m", "Enter a length between 1 cm and 100 m"],
  ["100.01", "m", "Enter a length between 1 cm and 100 m"],
  ["0.3", "in", "Enter a length between 0.4 in and 328 ft"],
  ["329", "ft", "Enter a length between 0.4 in and 328 ft"],
])("refuses %j %s with %j", (text, unit, message) => {
  expect(parseLength({ text, unit })).toEqual({ isValid: false, message });
});

it("redisplays every one-decimal inch value in range unchanged", () => {
  fc.assert(
    fc.property(fc.integer({ min: 4, max: 39_370 }), (tenths) => {
      const text = (tenths / 10).toFixed(1);
      const { lengthCm } = parseLength({ text, unit: "in" });

      expect(formatLength(lengthCm, "imperial").replace(",", "")).toBe(`${text} in`);
    }),
    { numRuns: 5000, examples: [[4], [360], [39_370]] },
  );
});

it.each(["metric", "imperial"])("parses each %s preset back to its length", (system) => {
  const presets = PRESET_LENGTHS_CM[system];

  expect(
    presets.map((lengthCm) => parseLength(createLengthInput(lengthCm, system)).lengthCm),
  ).toEqual(presets);
});

it("prefills without grouping", () => {
  expect(createLengthInput(10_000, "imperial")).toEqual({ text: "3937", unit: "in" });
});

it("prefills with the decimal separator of the locale", () => {
  const germanInput = loadInLocale("de-DE", () => require("./lengthInput"));

  expect(germanInput.createLengthInput(150, "metric")).toEqual({ text: "1,5", unit: "m" });
});
