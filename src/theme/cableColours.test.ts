import { getCableLineStyle } from "./cableColours";

it("gives a black cable a wider rim than other colours", () => {
  expect(getCableLineStyle("black").rimWidth).toBeGreaterThan(getCableLineStyle("Red").rimWidth);
});
