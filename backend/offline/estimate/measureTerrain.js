import { tileSpanM } from "#core/geo/mercator.js";
import { tileBbox } from "#core/tiles/grid.js";

const SAMPLES_PER_SIDE = 24;
const STEEP_GRADIENT = Math.tan(Math.PI / 6);

/** Means over a tile, to which unknown ground adds nothing: `{ known, gradient, steep, roughness, altM }`. */
export const measureTerrain = (atlas, tile) => {
  const bbox = tileBbox(tile);
  const spanM = tileSpanM(tile.z, bbox[1]);
  const { heights, width, west, north, stepLon, stepLat } = atlas.terrainGrid(bbox, spanM / SAMPLES_PER_SIDE);
  const eastM = (spanM * stepLon) / (bbox[2] - bbox[0]);
  const southM = (spanM * stepLat) / (bbox[3] - bbox[1]);
  const sums = { known: 0, gradient: 0, steep: 0, roughness: 0, altM: 0 };
  let count = 0;

  for (let row = Math.ceil((north - bbox[3]) / stepLat); row <= (north - bbox[1]) / stepLat; row++) {
    for (let column = Math.ceil((bbox[0] - west) / stepLon); column <= (bbox[2] - west) / stepLon; column++) {
      const at = row * width + column;
      const fromWest = (heights[at] - heights[at - 1]) / eastM;
      const toEast = (heights[at + 1] - heights[at]) / eastM;
      const fromNorth = (heights[at] - heights[at - width]) / southM;
      const toSouth = (heights[at + width] - heights[at]) / southM;
      const gradient = Math.sqrt((fromWest + toEast) ** 2 + (fromNorth + toSouth) ** 2) / 2;
      count++;
      if (Number.isNaN(gradient)) continue;
      sums.known++;
      sums.gradient += gradient;
      sums.steep += Number(gradient > STEEP_GRADIENT);
      sums.roughness += Math.abs(toEast - fromWest) + Math.abs(toSouth - fromNorth);
      sums.altM += heights[at];
    }
  }
  return Object.fromEntries(Object.entries(sums).map(([name, sum]) => [name, sum / Math.max(1, count)]));
};
