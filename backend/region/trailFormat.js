// A cell of trails is a row of pieces of ways, as varints: the way's id, its traits as JSON, the number of nodes,
// then each node's id, longitude and latitude as differences from the node before.
import { PbfReader } from "pbf";
import { UNITS_PER_DEGREE } from "./format.js";

/** Writes the nodes `first` to `last` of a way. `positions` is `[lon, lat, ...]` in OSM's units. */
export const writeTrailPiece = (pbf, { id, nodeIds }, traitsJson, positions, first, last) => {
  pbf.writeSVarint(id);
  pbf.writeBytes(traitsJson);
  pbf.writeVarint(last - first + 1);
  for (let index = first, nodeId = 0, lon = 0, lat = 0; index <= last; index++) {
    pbf.writeSVarint(nodeIds[index] - nodeId);
    pbf.writeSVarint(positions[2 * index] - lon);
    pbf.writeSVarint(positions[2 * index + 1] - lat);
    nodeId = nodeIds[index];
    lon = positions[2 * index];
    lat = positions[2 * index + 1];
  }
};

/** A cell's pieces as `{ wayId, traitsJson, nodeIds, coordinates }`. */
export const readTrailPieces = bytes => {
  const pbf = new PbfReader(bytes);
  const pieces = [];
  while (pbf.pos < pbf.length) {
    const piece = { wayId: pbf.readSVarint(), traitsJson: pbf.readString(), nodeIds: [], coordinates: [] };
    for (let left = pbf.readVarint(), nodeId = 0, lon = 0, lat = 0; left > 0; left--) {
      piece.nodeIds.push((nodeId += pbf.readSVarint()));
      piece.coordinates.push([
        (lon += pbf.readSVarint()) / UNITS_PER_DEGREE,
        (lat += pbf.readSVarint()) / UNITS_PER_DEGREE,
      ]);
    }
    pieces.push(piece);
  }
  return pieces;
};
