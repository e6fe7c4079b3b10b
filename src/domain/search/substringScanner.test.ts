import fc from "fast-check";
import { createSubstringScanner } from "./substringScanner";

it("finds the same texts as testing each one does", () => {
  const unit = fc.constantFrom("a", "b", "线");

  fc.assert(
    fc.property(
      fc.array(fc.string({ unit })),
      fc.string({ unit, maxLength: 3 }),
      (texts, substring) => {
        const expectedIndexes = [...texts.keys()].filter((index) =>
          texts[index].includes(substring),
        );

        expect(createSubstringScanner(texts)(substring)).toEqual(expectedIndexes);
      },
    ),
  );
});
