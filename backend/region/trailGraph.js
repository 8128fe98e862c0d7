// The graph is cut into edges when a cell is first read. Doing so here, over all regions' ways at once, is what
// joins regions that were imported apart.
import { LRUCache } from "lru-cache";
import { sampleLine } from "#core/elevation/sampleLine.js";
import { parseFerrataScale, parseSacScale } from "#core/tours/grades.js";
import { TRAIL_LAYER, cellKeyAt, cellKeysIn } from "./format.js";
import { readTrailPieces } from "./trailFormat.js";
import { worldBounds, worldX, worldY } from "./world.js";

const CACHED_VERTICES = 400_000;
const CACHED_GROUNDS = 2000;

/** The key of the cell that holds a position. */
export const cellOf = ([lon, lat]) => cellKeyAt(TRAIL_LAYER, worldX(lon), worldY(lat));

const slicePiece = ({ wayId, traitsJson, nodeIds, coordinates }, first, last) => ({
  wayId,
  traitsJson,
  nodeIds: nodeIds.slice(first, last + 1),
  coordinates: coordinates.slice(first, last + 1),
});

/** Leaves out the segments that an earlier region holds too. */
const withoutDoubles = piecesByRegion => {
  if (piecesByRegion.length < 2) return piecesByRegion.flat();
  const seen = new Set();
  return piecesByRegion.flat().flatMap(piece => {
    const { wayId, nodeIds } = piece;
    const kept = [];
    for (let first = 0, index = 1; index <= nodeIds.length; index++) {
      const segment = `${wayId} ${nodeIds[index - 1]} ${nodeIds[index]}`;
      if (index < nodeIds.length && !seen.has(segment)) {
        seen.add(segment);
        continue;
      }
      if (index - 1 > first) kept.push(slicePiece(piece, first, index - 1));
      first = index;
    }
    return kept;
  });
};

/** Cuts at junctions, and at both ends of a segment that crosses into another cell, so that cells agree on it. */
const cutIntoEdges = (pieces, cell) => {
  const isJunction = new Map();
  for (const { nodeIds } of pieces) for (const id of nodeIds) isJunction.set(id, isJunction.has(id));
  const edges = [];
  for (const piece of pieces) {
    const { nodeIds, coordinates } = piece;
    const isInside = coordinates.map(position => cellOf(position) === cell);
    for (let first = 0, index = 1; index < nodeIds.length; index++) {
      if (isInside[index - 1] && isInside[index] && isInside[index + 1] && !isJunction.get(nodeIds[index])) continue;
      edges.push(slicePiece(piece, first, index));
      first = index;
    }
  }
  return edges;
};

const climbOf = (samples, altitudeAt) => {
  let [ascentM, descentM, lastM] = [0, 0, null];
  for (const { lon, lat } of samples) {
    const altM = altitudeAt(lon, lat);
    if (altM === null) return { ascentM: null, descentM: null };
    const riseM = altM - (lastM ?? altM);
    if (riseM > 0) ascentM += riseM;
    else descentM -= riseM;
    lastM = altM;
  }
  return { ascentM, descentM };
};

const grounds = new LRUCache({
  max: CACHED_GROUNDS,
  memoMethod: traitsJson => {
    const { highway = null, sac, ferrata, oneway, isClosed = false, isOffGround = false } = JSON.parse(traitsJson);
    return {
      highway,
      grade: parseSacScale(sac),
      isFerrata: highway === "via_ferrata" || ferrata !== undefined,
      ferrataLevel: parseFerrataScale(ferrata),
      isClosed,
      isOneWay: oneway === "yes",
      isOneWayBack: oneway === "-1",
      isOffGround,
    };
  },
});

const describeEdge = ({ wayId, traitsJson, nodeIds, coordinates }, altitudeAt) => {
  const ground = grounds.memo(traitsJson);
  const samples = sampleLine(coordinates);
  const nodeAt = index => ({ id: nodeIds[index], lon: coordinates[index][0], lat: coordinates[index][1] });
  const end = samples[samples.length - 1];
  // A bridge or tunnel does not follow the ground.
  const { ascentM, descentM } = climbOf(ground.isOffGround ? [samples[0], end] : samples, altitudeAt);
  const [from, to] = [nodeAt(0), nodeAt(nodeIds.length - 1)];
  return { wayId, from, to, coordinates, lengthM: end.distanceM, ascentM, descentM, ground };
};

/**
 * The walkable ways of several regions as one graph. A node is `{ id, lon, lat }` with its OSM id. An edge runs
 * `from` a node `to` a node in its way's direction; `ascentM`, `descentM`, `grade` and `ferrataLevel` may be null.
 */
export const createTrailGraph = (regions, altitudeAt) => {
  const edgesIn = key => {
    const blobs = regions.map(region => region.cell(key)).filter(Boolean);
    return cutIntoEdges(withoutDoubles(blobs.map(readTrailPieces)), key).map(edge => describeEdge(edge, altitudeAt));
  };

  const cells = new LRUCache({
    maxSize: CACHED_VERTICES,
    sizeCalculation: ({ edges }) => edges.reduce((sum, { coordinates }) => sum + coordinates.length, 1),
    memoMethod: key => {
      const edges = edgesIn(key).map(({ ground, ...edge }) => ({ ...edge, ...ground }));
      const byNode = new Map();
      for (const edge of edges) {
        for (const id of new Set([edge.from.id, edge.to.id])) byNode.set(id, [...(byNode.get(id) ?? []), edge]);
      }
      return { edges, byNode };
    },
  });

  return {
    /**
     * The edges that touch a cell of `TRAIL_LAYER`, read afresh, with what their ways' tags say in a shared `ground`.
     * Only an edge of a single segment can leave its cell.
     */
    edgesIn,
    /** The edges that start or end at a node. */
    edgesAt: ({ id, lon, lat }) => cells.memo(cellOf([lon, lat])).byNode.get(id) ?? [],
    /** Every edge that touches a box, each once, with some that lie near it. */
    edgesNear: bbox => {
      const edges = cellKeysIn(TRAIL_LAYER, worldBounds(bbox)).flatMap(key => cells.memo(key).edges);
      return [...new Map(edges.map(edge => [`${edge.wayId} ${edge.from.id} ${edge.coordinates[1]}`, edge])).values()];
    },
  };
};
