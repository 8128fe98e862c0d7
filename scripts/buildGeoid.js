// Writes core/geo/geoidGrids.js from PROJ's copy of EGM96 (Debian: proj-data).
// Usage: node scripts/buildGeoid.js /usr/share/proj/egm96_15.gtx
import { readFileSync, writeFileSync } from "node:fs";

const HEADER_BYTES = 40;
const GRIDS = [
  { bbox: [4, 43, 17, 49], stepDeg: 0.5 },
  { bbox: [-180, -90, 180, 90], stepDeg: 3 },
];

const gtx = readFileSync(process.argv[2]);
const [gtxSouth, gtxWest, gtxStepLat, gtxStepLon] = [0, 8, 16, 24].map(offset => gtx.readDoubleBE(offset));
const gtxColumns = gtx.readInt32BE(36);

const heightAt = (lon, lat) => {
  const index = ((lat - gtxSouth) / gtxStepLat) * gtxColumns + (((lon - gtxWest) / gtxStepLon) % gtxColumns);
  return Math.round(gtx.readFloatBE(HEADER_BYTES + 4 * index));
};

const steps = (from, to, step) => Array.from({ length: (to - from) / step + 1 }, (_, index) => from + index * step);

const grids = GRIDS.map(({ bbox: [west, south, east, north], stepDeg }, index) => ({
  ...GRIDS[index],
  rows: steps(south, north, stepDeg).map(lat =>
    steps(west, east, stepDeg)
      .map(lon => heightAt(lon, lat))
      .join(" ")
  ),
}));

writeFileSync(
  new URL("../core/geo/geoidGrids.js", import.meta.url),
  `// Written by scripts/buildGeoid.js from EGM96 (NGA and NASA, public domain).

/** Metres of the geoid above the WGS 84 ellipsoid, the finest grid first. Rows run from south to north. */
export const GEOID_GRIDS = ${JSON.stringify(grids, null, 2)};
`
);
