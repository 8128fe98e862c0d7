import fc from "fast-check";
import { formatDecimalDegrees, formatDms } from "../coordinates.js";

test.each([
  [[9.6083, 47.1027], "47.10270, 9.60830", "47°06′09.7″ N, 9°36′29.9″ E"],
  [[-70.0112, -32.6532], "-32.65320, -70.01120", "32°39′11.5″ S, 70°00′40.3″ W"],
  [[10.99999999, 46.49999999], "46.50000, 11.00000", "46°30′00.0″ N, 11°00′00.0″ E"],
  [[-0.000001, 0], "0.00000, 0.00000", "0°00′00.0″ N, 0°00′00.0″ E"],
])("%j reads %s", (position, decimal, dms) => {
  expect(formatDecimalDegrees(position)).toBe(decimal);
  expect(formatDms(position)).toBe(dms);
});

test("degrees, minutes and seconds read back to the position, and never show 60", () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 90, noNaN: true }), lat => {
      const [degrees, minutes, seconds] = formatDms([0, lat]).split(/[°′″]/, 3).map(Number);
      expect(Math.max(minutes, seconds)).toBeLessThan(60);
      expect(Math.abs(degrees + minutes / 60 + seconds / 3600 - lat)).toBeLessThan(0.051 / 3600);
    }),
    { seed: 5, numRuns: 500 }
  );
});
