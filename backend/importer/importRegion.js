import { randomBytes } from "node:crypto";
import { closeSync, rmSync, statSync } from "node:fs";
import path from "node:path";
import { bboxAround, bboxOverlap } from "#core/geo/bbox.js";
import { SAMPLE_NAME, regionPath } from "../region/regionFolder.js";
import { addFeatures } from "./features/addFeatures.js";
import { openPbf } from "./osm/pbfFile.js";
import { scanOsm } from "./osm/scanOsm.js";
import { createRegionWriter } from "./regionWriter.js";
import { createSpill } from "./scratch/spill.js";
import { addTerrain, describeTerrain } from "./terrain/addTerrain.js";
import { addTours } from "./tour-pass/addTours.js";
import { createWorkers } from "./workers.js";
import { swapIn, withWorkspace } from "./workspace.js";

const OSM_CREDIT = "© OpenStreetMap contributors";

const checkFiles = (files, what) => {
  if (!files?.length) throw new Error(`A region needs at least one ${what} file`);
  for (const file of files) {
    const stats = statSync(file, { throwIfNoEntry: false });
    if (!stats) throw new Error(`${file} does not exist`);
    if (!stats.isFile()) throw new Error(`${file} is a folder, not a ${what} file`);
  }
};

const describeBox = bbox => bbox.map(degrees => Number(degrees.toFixed(3))).join(",");

/** The ground that a region covers: its terrain within the asked box, else within the extracts'. */
const coverageOf = (asked, osmExtent, sources) => {
  if (asked && !bboxOverlap(asked, osmExtent)) {
    throw new Error(`The box ${describeBox(asked)} lies outside the OpenStreetMap data (${describeBox(osmExtent)})`);
  }
  const cornersOf = boxes => bboxAround(boxes.flatMap(box => [box.slice(0, 2), box.slice(2)]));
  const wanted = asked ?? osmExtent;
  const covered = sources.map(({ bbox }) => bboxOverlap(bbox, wanted)).filter(Boolean);
  if (covered.length > 0) return cornersOf(covered).map(degrees => Number(degrees.toFixed(7)));
  const terrainExtent = cornersOf(sources.map(({ bbox }) => bbox));
  throw new Error(`The terrain (${describeBox(terrainExtent)}) does not reach the region (${describeBox(wanted)})`);
};

const commandFor = ({ name, osmFiles, demFiles, bbox, credits }) => {
  const paths = files => files.map(file => path.resolve(file));
  const words = ["--name", name, "--osm", ...paths(osmFiles), "--dem", ...paths(demFiles)];
  if (bbox) words.push(`--bbox=${bbox}`);
  if (credits?.length) words.push("--credit", ...credits);
  return words;
};

const quoted = word => (/^[\w./:=,@-]+$/.test(word) ? word : `'${word.replaceAll("'", "'\\''")}'`);

const build = async (options, pbfs, tools) => {
  const { name, demFiles, credits = [], sample = false, recipe } = options;
  const { writer } = tools;
  const sources = await describeTerrain(demFiles, tools);
  const osm = await scanOsm(pbfs, tools);
  const bbox = coverageOf(options.bbox, osm.extent, sources);
  const near = bbox.map((edge, side) => edge + (side < 2 ? -0.01 : 0.01));
  const terrainResolutionM = await addTerrain(
    sources.filter(source => bboxOverlap(source.bbox, near)),
    bbox,
    tools
  );

  const creditsOsm = sample || credits.some(credit => credit.includes("OpenStreetMap"));
  const allCredits = [...new Set(creditsOsm ? credits : [OSM_CREDIT, ...credits])];
  const region = { id: randomBytes(8).toString("hex"), name, bbox, sample, credits: allCredits, terrainResolutionM };
  writer.setMeta("region", region);
  const words = recipe ? ["--recipe", recipe] : commandFor(options);
  writer.setMeta("rebuildCommand", `alpine-tours import ${words.map(quoted).join(" ")}`);

  const inputBytes = pbfs.reduce((sum, { size }) => sum + size, 0);
  const tourWayIds = await addFeatures(osm, { bbox, inputBytes }, tools);
  const tourCount = await addTours(osm, tourWayIds, tools);
  writer.commit();
  return { ...region, tourCount };
};

const isDiskFull = error => /ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|disk is full/.test(`${error.code} ${error.message}`);

/**
 * Turns OpenStreetMap extracts and terrain files into the region `name`, and replaces a region of that name only once
 * the new one is complete. Returns the region's `{ id, name, bbox, sample, credits, terrainResolutionM, tourCount }`.
 * `recipe` is the recipe file that the options came from, if any.
 */
export const importRegion = async ({ dataDir, onProgress = () => {}, threads, ...options }) => {
  const { name, osmFiles, demFiles, sample } = options;
  const target = regionPath(dataDir, name);
  const samplePath = regionPath(dataDir, SAMPLE_NAME);
  if (target === samplePath && !sample) throw new Error(`The name "${name}" is kept for the invented sample region`);
  checkFiles(osmFiles, "OpenStreetMap");
  checkFiles(demFiles, "terrain");

  return withWorkspace(dataDir, onProgress, async folder => {
    const file = path.join(folder, "region");
    const pbfs = [];
    const workers = createWorkers({ onProgress, threads });
    let spill, writer;
    try {
      for (const osmFile of osmFiles) pbfs.push(openPbf(osmFile));
      spill = createSpill(path.join(folder, "spill"));
      writer = createRegionWriter(file);
      const region = await build(options, pbfs, { workers, spill, writer, folder });
      writer.db.close();
      swapIn(file, target);
      if (!sample) rmSync(samplePath, { force: true });
      return region;
    } finally {
      // The threads share these descriptors, so they end first.
      await workers.close();
      writer?.db.close();
      for (const { fd } of spill ? [...pbfs, spill] : pbfs) closeSync(fd);
    }
  }).catch(error => {
    if (!isDiskFull(error)) throw error;
    throw new Error(`The disk of ${dataDir} is full. The regions are as they were`, { cause: error });
  });
};
