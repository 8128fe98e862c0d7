// The graph is cut into edges when a cell is first read. Doing so here, over all regions' ways at once, is what
// joins regions that were imported apart.
import { LRUCache } from "lru-cache";
import { sampleLine } from "#core/elevation/sampleLine.js";
import { parseFerrataScale, parseSacScale } from "#core/tours/grades.js";
import { TRAIL_LAYER, cellKeyAt, cellKeysIn } from "./format.js";
import { readTrailPieces } from "./trailFormat.js";
import { worldBounds, worldX, worldY } from "./world.js";

const CACHED_VERTICES = 400_000;

/** The key of the cell that holds a position. */
export const cellOf = ([lon, lat]) => cellKeyAt(TRAIL_LAYER, worldX(lon), worldY(lat));

const slicePiece = (piece, first, last) => ({
  ...piece,
  nodeIds: piece.nodeIds.slice(first, last + 1),
  coordinates: piece.coordinates.slice(first, last + 1),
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
const cutIntoEdges = pieces => {
  const uses = new Map();
  for (const { nodeIds } of pieces) for (const id of nodeIds) uses.set(id, (uses.get(id) ?? 0) + 1);
  return pieces.flatMap(piece => {
    const cells = piece.coordinates.map(cellOf);
    const edges = [];
    for (let first = 0, index = 1; index < cells.length; index++) {
      const staysInCell = cells[index - 1] === cells[index] && cells[index] === cells[index + 1];
      if (staysInCell && uses.get(piece.nodeIds[index]) === 1) continue;
      edges.push(slicePiece(piece, first, index));
      first = index;
    }
    return edges;
  });
};

const climbOf = (samples, altitudeAt) => {
  const heights = samples.map(({ lon, lat }) => altitudeAt(lon, lat));
  if (heights.includes(null)) return { ascentM: null, descentM: null };
  const ascentM = heights.reduce((sum, height, index) => sum + Math.max(0, height - (heights[index - 1] ?? height)), 0);
  return { ascentM, descentM: Math.max(0, ascentM - (heights.at(-1) - heights[0])) };
};

const describeEdge = ({ wayId, traitsJson, nodeIds, coordinates }, altitudeAt) => {
  const { highway = null, sac, ferrata, oneway, isClosed = false, isOffGround } = JSON.parse(traitsJson);
  const samples = sampleLine(coordinates);
  const nodeAt = index => ({ id: nodeIds.at(index), lon: coordinates.at(index)[0], lat: coordinates.at(index)[1] });
  return {
    wayId,
    from: nodeAt(0),
    to: nodeAt(-1),
    coordinates,
    lengthM: samples.at(-1).distanceM,
    // A bridge or tunnel does not follow the ground.
    ...climbOf(isOffGround ? [samples[0], samples.at(-1)] : samples, altitudeAt),
    highway,
    grade: parseSacScale(sac),
    isFerrata: highway === "via_ferrata" || ferrata !== undefined,
    ferrataLevel: parseFerrataScale(ferrata),
    isClosed,
    isOneWay: oneway === "yes",
    isOffGround: Boolean(isOffGround),
  };
};

/**
 * The walkable ways of several regions as one graph. A node is `{ id, lon, lat }` with its OSM id. An edge runs
 * `from` a node `to` a node in its way's direction; `ascentM`, `descentM`, `grade` and `ferrataLevel` may be null.
 */
export const createTrailGraph = (regions, altitudeAt) => {
  const edgesIn = key => {
    const blobs = regions.map(region => region.cell(key)).filter(Boolean);
    return cutIntoEdges(withoutDoubles(blobs.map(readTrailPieces))).map(edge => describeEdge(edge, altitudeAt));
  };

  const cells = new LRUCache({
    maxSize: CACHED_VERTICES,
    sizeCalculation: ({ edges }) => edges.reduce((sum, { coordinates }) => sum + coordinates.length, 1),
    memoMethod: key => {
      const edges = edgesIn(key);
      const byNode = new Map();
      for (const edge of edges) {
        for (const id of new Set([edge.from.id, edge.to.id])) byNode.set(id, [...(byNode.get(id) ?? []), edge]);
      }
      return { edges, byNode };
    },
  });

  return {
    /** The edges that touch a cell of `TRAIL_LAYER`, read afresh. Only a single segment can leave its cell. */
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
