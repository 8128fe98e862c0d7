import { readdirSync, rmSync } from "node:fs";
import path from "node:path";

const EXTENSION = ".region";
const REGION_NAME = /^[\p{L}\p{N}][\p{L}\p{N} ._-]{0,63}$/u;

export const SAMPLE_NAME = "sample";

const folded = name => name.normalize().toLowerCase();

/** The folder of region files in a data folder. */
export const regionsDir = dataDir => path.join(dataDir, "regions");

/** The file of the region with this name. Letter case makes no difference, as on some file systems. */
export const regionPath = (dataDir, name) => {
  const fileName = folded(name);
  if (!REGION_NAME.test(fileName)) {
    throw new Error(`"${name}" cannot name a region: use up to 64 letters, digits, spaces, dots and dashes`);
  }
  return path.join(regionsDir(dataDir), fileName + EXTENSION);
};

/** The name under which a region's file is kept. */
export const regionNameOf = file => path.basename(file, EXTENSION);

/** Whether a file is the region with this name. */
export const isFileOf = (file, name) => folded(regionNameOf(file)) === folded(name);

/** The paths of all region files, by name. */
export const regionPaths = dataDir => {
  try {
    return readdirSync(regionsDir(dataDir))
      .filter(name => name.endsWith(EXTENSION) && !name.startsWith("."))
      .sort()
      .map(name => path.join(regionsDir(dataDir), name));
  } catch (error) {
    if (error.code === "ENOENT") return [];
    throw error;
  }
};

/** Deletes a region. A running server lets go of it within seconds. */
export const removeRegion = (dataDir, name) => {
  const files = regionPaths(dataDir);
  const file = files.find(each => isFileOf(each, name));
  if (!file) {
    throw new Error(`There is no region "${name}". Regions: ${files.map(regionNameOf).join(", ") || "none"}`);
  }
  rmSync(file);
};
