import { withData } from "../withData.js";

export default program =>
  program
    .command("remove-gpx")
    .description("take tours that import-gpx added out of the catalogue")
    .argument("<id...>", "as import-gpx prints them, and as the tours' links end")
    .action(async ids => {
      const { removeGpxTours } = await import("../../tours/gpx/removeGpxTours.js");
      await withData(async ({ db }) => {
        for (const { id, title } of await removeGpxTours(db, ids))
          console.log(`Removed ${id}: ${JSON.stringify(title)}`);
      });
    });
