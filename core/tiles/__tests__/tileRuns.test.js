import fc from "fast-check";
import { distanceM } from "../../geo/distance.js";
import { sampleLine } from "../../elevation/sampleLine.js";
import { isCovered } from "../coverage.js";
import { tileAt, tileBbox } from "../grid.js";
import {
  countRuns,
  coveredRuns,
  hasTile,
  intersectRuns,
  runsAlong,
  runsInBbox,
  runsOfTiles,
  subtractRuns,
  tilesOf,
  unionRuns,
} from "../tileRuns.js";

const SEEDED = { seed: 7 };
const between = (min, max) => fc.integer({ min, max });
const anyTile = fc.record({ z: between(6, 7), x: between(0, 11), y: between(0, 2) });
const anyTiles = fc.array(anyTile, { maxLength: 60, size: "max" });
const anyPosition = fc.tuple(between(11_000, 11_100), between(47_000, 47_100)).map(pair => pair.map(n => n / 1000));
const holds = (tiles, { z, x, y }) => tiles.some(tile => tile.z === z && tile.x === x && tile.y === y);

test("runs combine like sets of tiles", () => {
  fc.assert(
    fc.property(anyTiles, anyTiles, anyTile, (a, b, probe) => {
      const [runsA, runsB] = [runsOfTiles(a), runsOfTiles(b)];
      expect(unionRuns(runsA, runsB)).toEqual(runsOfTiles([...a, ...b]));
      expect(subtractRuns(runsA, runsB)).toEqual(runsOfTiles(a.filter(tile => !holds(b, tile))));
      expect(intersectRuns(runsA, runsB)).toEqual(runsOfTiles(a.filter(tile => holds(b, tile))));
      expect(hasTile(runsA, probe)).toBe(holds(a, probe));
      expect(countRuns(runsA)).toBe(new Set(a.map(({ z, x, y }) => `${z}/${x}/${y}`)).size);
      expect(runsOfTiles(tilesOf(runsA))).toEqual(runsOfTiles(a));
    }),
    { ...SEEDED, numRuns: 300 }
  );
});

test("a tile's own box holds it, its ancestors and its descendants, and no neighbour", () => {
  const runs = runsInBbox(tileBbox({ z: 13, x: 4314, y: 2878 }));
  expect(countRuns(runs)).toBe(7 + 1 + 4 + 16);
  expect(runs).toContainEqual([14, 5757, 8628, 8629]);
});

test("coveredRuns and isCovered agree", () => {
  const regions = [{ bbox: [11, 47, 11.05, 47.03] }, { bbox: [11.04, 47.02, 11.08, 47.09] }];
  const covered = coveredRuns(regions);
  const around = [...tilesOf(runsInBbox([10.9, 46.9, 11.2, 47.2]))];
  expect(runsOfTiles(around.filter(tile => isCovered(regions, tile)))).toEqual(covered);
  expect(countRuns(covered)).toBeLessThan(around.length);
});

test("a corridor holds exactly the tiles within its radius of the line", () => {
  const gapM = (samples, [west, south, east, north]) =>
    Math.min(
      ...samples.map(({ lon, lat }) =>
        distanceM([lon, lat], [Math.max(west, Math.min(east, lon)), Math.max(south, Math.min(north, lat))])
      )
    );
  fc.assert(
    fc.property(fc.array(anyPosition, { minLength: 1, maxLength: 4 }), between(0, 2000), (coordinates, radiusM) => {
      const runs = runsAlong({ type: "LineString", coordinates }, radiusM, 13, 14);
      const samples = sampleLine(coordinates, 50);
      for (const tile of tilesOf(runsInBbox([10.96, 46.97, 11.14, 47.13], 13, 14))) {
        const gap = gapM(samples, tileBbox(tile));
        if (Math.abs(gap - radiusM) > 35) expect(hasTile(runs, tile)).toBe(gap < radiusM);
      }
    }),
    { ...SEEDED, numRuns: 25 }
  );
});

test("a corridor leaves out the gap between the parts of a line", () => {
  const coordinates = [11, 11.5].map(lon => [
    [lon, 47],
    [lon + 0.01, 47],
  ]);
  const runs = runsAlong({ type: "MultiLineString", coordinates }, 2000);
  expect([11, 11.25, 11.5].map(lon => hasTile(runs, tileAt(lon, 47, 15)))).toEqual([true, false, true]);
});
