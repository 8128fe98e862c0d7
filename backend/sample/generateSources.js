import path from "node:path";
import { SAMPLE_BBOX } from "./extent.js";
import { addLandCover } from "./features/landCover.js";
import { createOsmData } from "./features/osmData.js";
import { addNetwork, addOpenRoutes, addSkiArea } from "./features/routes.js";
import { addSites } from "./features/sites.js";
import { addStreams } from "./features/streams.js";
import { addBuildings } from "./features/villages.js";
import { blur, HEIGHT, WIDTH } from "./grid.js";
import { buildTerrain } from "./terrain/buildTerrain.js";
import { writeGeoTiff } from "./writeGeoTiff.js";
import { writePbf } from "./writePbf.js";

/** Writes the invented valley into a folder, the same each time. Resolves to `{ osmFile, demFile }`. */
export const generateSources = async (folder, onProgress = () => {}) => {
  onProgress("Shaping the sample's mountains");
  const terrain = buildTerrain();
  const osm = createOsmData();
  const ground = { ...terrain, wet: blur(addStreams(osm, terrain)) };
  const land = { ...ground, sites: addSites(osm, ground) };

  onProgress("Laying the sample's roads and trails");
  const builtUp = addBuildings(osm, land, addNetwork(osm, land));
  addOpenRoutes(osm, land);
  const pistes = addSkiArea(osm, land);

  onProgress("Growing the sample's forests");
  addLandCover(osm, land, { builtUp, pistes });

  const [osmFile, demFile] = ["sample.osm.pbf", "sample.tif"].map(name => path.join(folder, name));
  await writePbf(osmFile, osm.elements(), { bbox: SAMPLE_BBOX });
  await writeGeoTiff(demFile, { heights: terrain.heights, width: WIDTH, height: HEIGHT, bbox: SAMPLE_BBOX });
  return { osmFile, demFile };
};
