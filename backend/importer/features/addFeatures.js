import { bboxContains } from "#core/geo/bbox.js";
import { PLACE_LAYER, cellKeyAt, featureKey, objectId } from "../../region/format.js";
import { readRegion } from "../../region/regionFile.js";
import { createTerrainReader } from "../../region/terrainReader.js";
import { worldBounds, worldX, worldY } from "../../region/world.js";
import { rankPoints } from "../map-rules/rankPoints.js";
import { bucketSlices } from "../scratch/cellSink.js";
import { inBatches } from "../workers.js";
import { FeatureWriter } from "./featureWriter.js";

const WAYS_TASK = new URL("../osm/waysTask.js", import.meta.url);
const AREAS_TASK = new URL("../osm/areasTask.js", import.meta.url);
const PACK_TASK = new URL("packTask.js", import.meta.url);
const AREA_BATCH_WAYS = 1500;
const POINTS_PER_FLUSH = 100_000;
// The spill is about three times the input, so a bucket is some 10 MB.
const INPUT_BYTES_PER_BUCKET = 3e6;

const byCell = things => {
  const cells = new Map();
  for (const thing of things) {
    const key = cellKeyAt(PLACE_LAYER, worldX(thing.lon), worldY(thing.lat));
    if (cells.has(key)) cells.get(key).push(thing);
    else cells.set(key, [thing]);
  }
  return [...cells].sort(([a], [b]) => a - b);
};

const spillPoints = (points, writer, job) => {
  const { altitudeAt } = createTerrainReader([readRegion(writer.db)]);
  // Cell by cell, each terrain tile is decoded about once.
  for (const [, near] of byCell(points)) for (const point of near) point.terrainAltM = altitudeAt(point.lon, point.lat);
  rankPoints(points);
  return inBatches(points, () => 1, POINTS_PER_FLUSH).map(batch => {
    const features = new FeatureWriter(job);
    for (const point of batch) features.addPoint(point.key, point, worldX(point.lon), worldY(point.lat));
    return features.finish().buckets;
  });
};

const writePlaces = (places, writer) =>
  writer.addCells(byCell(places).map(([key, near]) => ({ key, data: Buffer.from(JSON.stringify(near)) })));

/** Writes the map's features, the trails and the places. Returns the ids of the ways that may be tours. */
export const addFeatures = async (
  { ways, wayTasks, nodes, relations },
  { bbox, inputBytes },
  { workers, spill, writer }
) => {
  const bucketCount = Math.max(2 * workers.threads, Math.ceil(inputBytes / INPUT_BYTES_PER_BUCKET));
  const job = { spill, bucketCount, bounds: worldBounds(bbox) };
  const storeShapes = ({ shapes, ...rest }) => {
    writer.addShapes(shapes);
    return rest;
  };

  const drawWays = tasks =>
    workers.map(
      "Drawing ways",
      WAYS_TASK,
      tasks.map(task => ({ ...task, job })),
      storeShapes
    );
  const drawnWays = await drawWays(wayTasks.splice(0));
  const areaTasks = inBatches(
    relations.filter(({ isArea }) => isArea),
    ({ wayIds }) => wayIds.length,
    AREA_BATCH_WAYS
  ).map(batch => ({ slices: batch.map(({ slice }) => slice), ways, job }));
  const drawn = [...drawnWays, ...(await workers.map("Assembling areas", AREAS_TASK, areaTasks, storeShapes))];

  const nodePoints = nodes.flatMap(({ id, lon, lat, uses }) =>
    uses.drawn.map(({ kind, minZoom, props }, index) => ({
      key: featureKey(objectId("node", id), index),
      kind,
      minZoom,
      props,
      lon,
      lat,
    }))
  );
  const nodePlaces = nodes
    .filter(({ uses }) => uses.place)
    .map(({ id, uses, lon, lat }) => ({ id: objectId("node", id), ...uses.place, lon, lat }));
  const isInside = ({ lon, lat }) => bboxContains(bbox, lon, lat);
  const points = nodePoints.concat(drawn.flatMap(result => result.points)).filter(isInside);
  const flushes = [...drawn.map(({ buckets }) => buckets), ...spillPoints(points, writer, job)];
  writePlaces(nodePlaces.concat(drawn.flatMap(result => result.places)).filter(isInside), writer);

  const packTasks = Array.from({ length: bucketCount }, (_, bucket) => ({
    spill,
    slices: bucketSlices(flushes, bucket),
  }));
  await workers.map("Writing the map", PACK_TASK, packTasks, ({ cells }) => writer.addCells(cells));
  return drawnWays.flatMap(({ tourWayIds }) => tourWayIds);
};
