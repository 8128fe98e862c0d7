// For tests: imports a bare, hilly region of 50,000 km² into the data folder given. It surrounds the sample, counts
// as a real region, and is large enough for a selection to pass the size limit.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { importRegion } from "../backend/importer/importRegion.js";
import { writeGeoTiff } from "../backend/sample/writeGeoTiff.js";
import { writePbf } from "../backend/sample/writePbf.js";

const bbox = [10, 46, 13, 48];
const [width, height] = [600, 400];
const heights = Float32Array.from(
  { length: width * height },
  (_, index) => 1800 + 700 * Math.sin((index % width) / 2) * Math.cos(Math.floor(index / width) / 2)
);
const village = { type: "node", id: 1, lon: 11.4, lat: 47.07, tags: { place: "village", name: "Mittendorf" } };

const sources = mkdtempSync(path.join(tmpdir(), "alpine-wide-"));
try {
  const [osmFile, demFile] = [path.join(sources, "wide.osm.pbf"), path.join(sources, "wide.tif")];
  await writePbf(osmFile, [village], { bbox });
  await writeGeoTiff(demFile, { heights, width, height, bbox });
  const onProgress = () => {};
  await importRegion({ dataDir: process.argv[2], name: "wide", osmFiles: [osmFile], demFiles: [demFile], onProgress });
} finally {
  rmSync(sources, { recursive: true });
}
