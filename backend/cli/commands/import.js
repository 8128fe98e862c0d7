import { bboxTextSchema } from "#core/geo/bbox.js";
import { readSettings } from "../../settings.js";
import { createProgress, endProgressLine } from "../progress.js";

const parseBox = text => {
  const { data } = bboxTextSchema.safeParse(text);
  if (!data) throw new Error(`--bbox ${text} is not west,south,east,north in degrees, such as 9.47,47.04,9.64,47.28`);
  return data;
};

export default program =>
  program
    .command("import")
    .description("build a region from OpenStreetMap extracts and terrain files; the same name replaces it")
    .option("--name <name>", "the region's name")
    .option("--osm <files...>", ".osm.pbf extracts")
    .option("--dem <files...>", "terrain as GeoTIFF, .hgt or .hgt.zip")
    .option("--bbox <w,s,e,n>", "the box to cover (default: the extracts')", parseBox)
    .option("--credit <texts...>", "data credits for the map's credit line")
    .action(async ({ name, osm, dem, bbox, credit }) => {
      const { importRegion } = await import("../../importer/importRegion.js");
      const { dataDir } = readSettings();
      const region = await importRegion({
        dataDir,
        name,
        osmFiles: osm,
        demFiles: dem,
        bbox,
        credits: credit,
        onProgress: createProgress(),
      });
      endProgressLine();
      console.log(`Imported ${region.name}: ${region.tourCount} tours, box ${region.bbox}`);
    });
