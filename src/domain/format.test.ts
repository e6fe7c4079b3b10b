import { TIMESTAMP } from "../../test/support/builders";
import { setDefaultLocale } from "../../test/support/locale";
import { formatCounts, formatDateTime } from "./format";

afterEach(() => setDefaultLocale("en-GB"));

it("follows a change of time zone", () => {
  formatDateTime(TIMESTAMP);

  setDefaultLocale("en-GB", "Asia/Tokyo");

  expect(formatDateTime(TIMESTAMP)).toBe("4 Jan 2027, 3:20");
});

it("omits the counts that are zero", () => {
  expect(formatCounts({ cable: 2, device: 0, location: 1 })).toBe("2 cables and 1 location");
});
