import { objectId } from "../../region/format.js";
import { FeatureWriter } from "../features/featureWriter.js";
import { lineOf } from "../features/geometry.js";
import { wayArea } from "../features/rings.js";
import { classifyArea, classifyLine } from "../map-rules/classify.js";
import { IdTable } from "../scratch/idTable.js";
import { readSpill, writeSpillAll } from "../scratch/spill.js";
import { isTourWay } from "../tours/select.js";
import { addTrail, isTrail } from "../trails.js";
import { PbfBlock } from "./pbfBlock.js";
import { blamingFile, readBlockBytes } from "./pbfFile.js";
import { describeAreaPlace } from "./places.js";
import { LINK, WAY, WAY_PADDING, fromSpillWord, locateNodes, packWay, toSpillWord } from "./tables.js";

const NONE = Object.freeze([]);

const routeReader = (spill, links) => {
  const cache = new Map();
  return first => {
    const routes = [];
    for (let link = first; link !== 0; link = links[link + LINK.NEXT]) {
      const position = fromSpillWord(links[link + LINK.SPILL_AT]);
      if (!cache.has(position))
        cache.set(position, JSON.parse(readSpill(spill, [position, links[link + LINK.LENGTH]])));
      routes.push(cache.get(position));
    }
    return routes;
  };
};

/** Second pass, over one block of ways: draws them, files the trails, and keeps the ways that relations need. */
export default ({ file, slice, tables, job }) => {
  const nodes = new IdTable(tables.nodes);
  const ways = new IdTable(tables.ways);
  const routesOf = routeReader(job.spill, tables.routeLinks);
  const writer = new FeatureWriter(job);
  const kept = [];
  const tourWayIds = [];

  for (const way of blamingFile(file.path, () => new PbfBlock(readBlockBytes(file, slice)).ways())) {
    if (!ways.seek(way.id) || ways.rank !== file.rank) continue;
    const { tags, nodeIds } = way;
    const firstRoute = ways.rows[ways.at + WAY.ROUTES];
    const isRing = nodeIds.length > 3 && nodeIds[0] === nodeIds[nodeIds.length - 1];
    const asLine = classifyLine(tags, firstRoute === 0 ? NONE : routesOf(firstRoute));
    const asArea = isRing ? classifyArea(tags) : NONE;
    const place = isRing ? describeAreaPlace(tags) : null;
    const isWalkable = isTrail(tags);
    const isTour = isTourWay(tags);
    const isKept = isTour || ways.rows[ways.at + WAY.IS_KEPT] === 1;
    if (asLine.length === 0 && asArea.length === 0 && !place && !isWalkable && !isKept) continue;

    const positions = locateNodes(nodes, nodeIds);
    if (isKept) kept.push({ id: way.id, bytes: packWay(way, positions) });
    if (isTour) tourWayIds.push(way.id);
    const id = objectId("way", way.id);
    const line = asLine.length > 0 || isWalkable ? lineOf(positions) : null;
    if (line && asLine.length > 0) writer.addLine(id, asLine, line);
    if (line && isWalkable) addTrail(writer, way, positions, line);
    if (asArea.length > 0 || place) writer.addArea(id, asArea, wayArea(positions), { tags, place });
  }

  const slices = writeSpillAll(job.spill, [...kept.map(({ bytes }) => bytes), WAY_PADDING]);
  kept.forEach(({ id }, index) => {
    ways.seek(id);
    ways.rows[ways.at + WAY.IS_KEPT] = 1;
    ways.rows[ways.at + WAY.SPILL_AT] = toSpillWord(slices[index][0]);
  });
  return { ...writer.finish(), tourWayIds };
};
