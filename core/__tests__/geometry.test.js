import fc from "fast-check";
import { bboxContains, bboxTextSchema } from "../geo/bbox.js";
import { distanceM, lineLengthM } from "../geo/distance.js";
import { latAtY, lonAtX, mercatorX, mercatorY } from "../geo/mercator.js";
import { tileAt, tileBbox, tileRange } from "../tiles/grid.js";

const SEEDED = { seed: 47 };
const degrees = limit => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map(units => units / 1e5 + 1e-7);
const [lon, lat, zoom] = [degrees(179), degrees(84), fc.integer({ min: 6, max: 17 })];

test("a degree of latitude is 111.195 km", () => {
  expect(distanceM([11, 47], [11, 48])).toBeCloseTo(111_195, 0);
  expect(
    lineLengthM([
      [11, 47],
      [11, 48],
      [11, 47],
    ])
  ).toBeCloseTo(222_390, 0);
});

test("Mercator units lead back to the same position", () => {
  fc.assert(
    fc.property(lon, lat, (east, north) => {
      expect(lonAtX(mercatorX(east))).toBeCloseTo(east, 9);
      expect(latAtY(mercatorY(north))).toBeCloseTo(north, 9);
    }),
    SEEDED
  );
});

test("a position lies in its tile, and a tile's box touches that tile alone", () => {
  fc.assert(
    fc.property(lon, lat, zoom, (east, north, z) => {
      const { x, y } = tileAt(east, north, z);
      const bbox = tileBbox({ z, x, y });
      expect(bboxContains(bbox, east, north)).toBe(true);
      expect(tileRange(bbox, z)).toEqual({ minX: x, maxX: x, minY: y, maxY: y });
    }),
    SEEDED
  );
});

test("a typed box may have spaces", () => {
  expect(bboxTextSchema.parse("9.5, 47.1 ,9.6,47.2")).toEqual([9.5, 47.1, 9.6, 47.2]);
});

test.each(["", "9,47,10", ",47,10,48", "10,47,9,48", "9,47,10,100", "9,5,47,1,9,6,47,2"])("%p is no box", text => {
  expect(bboxTextSchema.safeParse(text).success).toBe(false);
});
