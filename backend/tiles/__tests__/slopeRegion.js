import path from "node:path";
import { importRegion } from "../../importer/importRegion.js";
import { writeGeoTiff } from "../../sample/writeGeoTiff.js";
import { writePbf } from "../../sample/writePbf.js";

export const SLOPE_BBOX = [11, 47, 11.05, 47.03];
const [WIDTH, HEIGHT] = [180, 108];

/** Imports the region "slope": a plane that rises from 1,000 m at its west edge by `riseM` to its east edge. */
export const importSlope = async (dataDir, riseM = 1000) => {
  const [osmFile, demFile] = ["slope.osm.pbf", "slope.tif"].map(name => path.join(dataDir, name));
  const heightAt = (_, index) => 1000 + (riseM * ((index % WIDTH) + 0.5)) / WIDTH;
  const heights = Float32Array.from({ length: WIDTH * HEIGHT }, heightAt);
  const peak = { type: "node", id: 1, lon: 11.02, lat: 47.01, tags: { natural: "peak", name: "Kogel" } };
  await writeGeoTiff(demFile, { heights, width: WIDTH, height: HEIGHT, bbox: SLOPE_BBOX });
  await writePbf(osmFile, [peak], { bbox: SLOPE_BBOX });
  await importRegion({ dataDir, name: "slope", osmFiles: [osmFile], demFiles: [demFile], onProgress: () => {} });
};
