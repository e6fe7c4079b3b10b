import { sanitizeText } from "./text";

it.each([
  ["  padded\n", "padded"],
  ["nul\0byte", "nulbyte"],
  ["unpaired\ud83d", "unpaired"],
  ["two\nlines 🔌", "two\nlines 🔌"],
])("sanitizes %j to %j", (text, expectedText) => {
  expect(sanitizeText(text)).toBe(expectedText);
});
