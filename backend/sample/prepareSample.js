import { existsSync, readFileSync } from "node:fs";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { hashSources } from "../hashSources.js";
import { version } from "../packageInfo.js";
import { openRegionFile } from "../region/regionFile.js";
import { regionPath, regionsDir, SAMPLE_NAME } from "../region/regionFolder.js";

// Changes with the generator and with the release.
const currentEdition = () => `${version} ${hashSources([fileURLToPath(new URL(".", import.meta.url))])}`;

// False for a file that is missing, damaged or of another format.
const isReadable = file => {
  try {
    openRegionFile(file).db.close();
    return true;
  } catch {
    return false;
  }
};

/** Generates the invented sample region and imports it like any other, unless the data folder holds the current one. */
export const prepareSample = async ({ dataDir, onProgress }) => {
  const edition = currentEdition();
  const editionFile = path.join(regionsDir(dataDir), ".sample-edition");
  const isPrepared = isReadable(regionPath(dataDir, SAMPLE_NAME)) && existsSync(editionFile);
  if (isPrepared && readFileSync(editionFile, "utf8") === edition) return;

  // Loaded only now, so that later starts stay quick.
  const { generateSources } = await import("./generateSources.js");
  const { importRegion } = await import("../importer/importRegion.js");
  const folder = await mkdtemp(path.join(tmpdir(), "alpine-sample-"));
  try {
    const { osmFile, demFile } = await generateSources(folder, onProgress);
    await importRegion({
      dataDir,
      name: SAMPLE_NAME,
      osmFiles: [osmFile],
      demFiles: [demFile],
      credits: ["Invented sample data"],
      sample: true,
      onProgress,
    });
    await writeFile(editionFile, edition);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
};
