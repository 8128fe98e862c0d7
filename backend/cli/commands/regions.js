import { removeRegion } from "../../region/regionFolder.js";
import { readSettings } from "../../settings.js";

const describe = ({ name, problem, bbox, tourCount, terrainResolutionM, sizeBytes, importedAt }) =>
  problem
    ? `${name}: ${problem}`
    : `${name}: box ${bbox}, ${tourCount} tours, ${terrainResolutionM} m terrain, ${Math.ceil(sizeBytes / 1e6)} MB, ` +
      `imported ${importedAt.toISOString().slice(0, 10)}`;

export default program => {
  const regions = program.command("regions").description("list or remove the imported regions");
  regions
    .command("list", { isDefault: true })
    .description("list the regions")
    .action(async () => {
      const { listRegions } = await import("../../region/listRegions.js");
      const { dataDir } = readSettings();
      console.log(listRegions(dataDir).map(describe).join("\n") || `There are no regions in ${dataDir}`);
    });
  regions
    .command("remove <name>")
    .description("delete a region; a running server follows")
    .action(name => {
      removeRegion(readSettings().dataDir, name);
      console.log(`Removed ${name}`);
    });
};
