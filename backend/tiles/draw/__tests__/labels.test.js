import { STYLES } from "#core/map-style/style.js";
import { TILE_PX, tileAt } from "#core/tiles/grid.js";
import { frameAt } from "../frame.js";
import { labelsIn } from "../labels/placement.js";
import { importTestRegion } from "./pictures.js";

const RIVER_LAT = 47.005;
const VILLAGE = [11.1, 47.02];
const ferrata = (scale, from, to) => ({
  tags: { highway: "via_ferrata", name: "Gratsteig", via_ferrata_scale: scale },
  line: [
    [from, 47.02],
    [to, 47.02],
  ],
});
const OBJECTS = [
  {
    tags: { waterway: "river", name: "Inn" },
    line: [
      [11.001, RIVER_LAT],
      [11.399, RIVER_LAT],
    ],
  },
  { tags: { place: "village", name: "Sulden - Solda", "name:de": "Sulden", "name:it": "Solda" }, at: VILLAGE },
  { tags: { natural: "peak", name: "W".repeat(300), ele: "3000" }, at: [11.3, 47.02] },
  ferrata("1", 11.2, 11.204),
  ferrata("4", 11.204, 11.205),
];

let region;
beforeAll(async () => {
  region = await importTestRegion({ bbox: [11, 47, 11.4, 47.03], heightAt: () => 1010, objects: OBJECTS });
});
afterAll(() => region.remove());

const labelsAt = (position, zoom, atlas = region.atlas) => {
  const { x, y } = tileAt(...position, zoom);
  return labelsIn(atlas, STYLES.summer, frameAt(zoom, x * TILE_PX, y * TILE_PX));
};
const linesOf = labels => labels.flatMap(({ layout }) => layout.runs()).map(({ shaped }) => shaped.characters.join(""));

test("a bilingual place shows both names", () => {
  expect(linesOf(labelsAt(VILLAGE, 15))).toEqual(["Sulden", "Solda"]);
});

test("a via ferrata's name goes with its hardest section", () => {
  expect(linesOf(labelsAt([11.2045, 47.02], 15))).toEqual(["Gratsteig", "D"]);
});

test("a name too wide for the map leaves its icon", () => {
  expect(labelsAt([11.3, 47.02], 15).map(({ layout }) => layout.icon)).toEqual([STYLES.summer.icons.peak]);
});

test("a long river is named again and again, and no tile reads far along it to know where", () => {
  const tileDegrees = 360 / 2 ** 15;
  const lons = Array.from({ length: 10 }, (_, at) => 11.15 + at * tileDegrees);
  const spots = lons.flatMap(lon => {
    const features = (zoom, bbox, kinds) => {
      expect(Math.abs((bbox[0] + bbox[2]) / 2 - lon) / tileDegrees).toBeLessThan(4);
      return region.atlas.features(zoom, bbox, kinds);
    };
    return labelsAt([lon, RIVER_LAT], 15, { ...region.atlas, features }).map(({ x }) => x);
  });
  expect(new Set(spots).size).toBeGreaterThan(5);
});
