import { readSettings } from "../settings.js";

/** Opens the database and the regions for a command, runs `use({ db, atlas, dataDir })`, and closes them. */
export const withData = async use => {
  const [{ openDatabase }, { openAtlas }] = await Promise.all([import("../db/open.js"), import("../region/atlas.js")]);
  const settings = readSettings();
  const db = await openDatabase(settings);
  let atlas;
  try {
    atlas = openAtlas(settings.dataDir);
    return await use({ db, atlas, dataDir: settings.dataDir });
  } finally {
    atlas?.close();
    await db.destroy();
  }
};
