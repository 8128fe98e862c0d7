import { buildApp } from "./http/app.js";
import { openAtlas } from "./region/atlas.js";
import { prepareSample } from "./sample/prepareSample.js";

const hasRealRegion = dataDir => {
  const atlas = openAtlas(dataDir);
  const found = atlas.regions.some(region => !region.sample);
  atlas.close();
  return found;
};

/** Makes sure that there is a map to show, then listens. Resolves to the app and its address. */
export const startServer = async (settings, { webDir, onProgress }) => {
  const { dataDir, host, port } = settings;
  if (!hasRealRegion(dataDir)) await prepareSample({ dataDir, onProgress });
  const app = await buildApp(settings, { webDir });
  try {
    return { app, url: await app.listen({ host, port }) };
  } catch (error) {
    await app.close();
    if (error.code === "EADDRINUSE") throw new Error(`Port ${port} is in use. Set PORT to another.`, { cause: error });
    throw error;
  }
};
