import path from "node:path";
import { SAMPLE_BBOX } from "./extent.js";
import { addLandCover } from "./features/landCover.js";
import { createOsmData } from "./features/osmData.js";
import { addNetwork, addRockRoutes, addSkiArea, addSnowRoutes } from "./features/routes.js";
import { addSites } from "./features/sites.js";
import { addStreams } from "./features/streams.js";
import { addBuildings } from "./features/villages.js";
import { blur, GRID_BBOX, HEIGHT, makeField, ramp, WIDTH } from "./grid.js";
import { createNoise } from "./random.js";
import { buildTerrain } from "./terrain/buildTerrain.js";
import { writeGeoTiff } from "./writeGeoTiff.js";
import { writePbf } from "./writePbf.js";

/** Writes the invented valley into a folder, the same each time. Resolves to `{ osmFile, demFile }`. */
export const generateSources = async (folder, onProgress = () => {}) => {
  onProgress("Shaping the sample's mountains");
  const terrain = buildTerrain();
  const osm = createOsmData();
  const ground = { ...terrain, wet: blur(addStreams(osm, terrain)) };
  // Boulders, thickets and property lines, which the terrain does not show but which bend the ways.
  const obstacles = makeField(createNoise(2, 420, 2)).map(level => 1.6 * ramp(level, -0.6, 0.9));
  const land = { ...ground, obstacles, sites: addSites(osm, ground) };

  onProgress("Laying the sample's roads and trails");
  const builtUp = addBuildings(osm, land, addNetwork(osm, land));
  const crags = addRockRoutes(osm, land);
  addSnowRoutes(osm, land);
  const pistes = addSkiArea(osm, land);

  onProgress("Growing the sample's forests");
  addLandCover(osm, land, { builtUp, crags, pistes });

  const [osmFile, demFile] = ["sample.osm.pbf", "sample.tif"].map(name => path.join(folder, name));
  await writePbf(osmFile, osm.elements(), { bbox: SAMPLE_BBOX });
  await writeGeoTiff(demFile, { heights: terrain.heights, width: WIDTH, height: HEIGHT, bbox: GRID_BBOX });
  return { osmFile, demFile };
};
