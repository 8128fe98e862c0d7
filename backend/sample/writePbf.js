import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { deflateSync } from "node:zlib";
import { PbfWriter } from "pbf";

// Field numbers follow https://wiki.openstreetmap.org/wiki/PBF_Format.
const BLOCK_ELEMENTS = 8000;
const MEMBER_TYPES = { node: 0, way: 1, relation: 2 };

const deltas = values => values.map((value, index) => value - (values[index - 1] ?? 0));

const encode = write => {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
};

const frame = (type, block) => {
  const blob = encode(pbf => {
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block));
  });
  const header = encode(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
};

const writeBox = ([west, south, east, north], pbf) =>
  [west, east, north, south].forEach((degrees, index) => pbf.writeSVarintField(index + 1, Math.round(degrees * 1e9)));

const headerBlock = bbox =>
  encode(pbf => {
    if (bbox) pbf.writeMessage(1, writeBox, bbox);
    pbf.writeStringField(4, "OsmSchema-V0.6");
    pbf.writeStringField(4, "DenseNodes");
    pbf.writeStringField(16, "alpine-tours");
  });

const encodeNodes = (nodes, stringId) =>
  encode(pbf => {
    pbf.writePackedSVarint(1, deltas(nodes.map(node => node.id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(node => Math.round(node.lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(nodes.map(node => Math.round(node.lon * 1e7))));
    pbf.writePackedVarint(
      10,
      nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(stringId), 0])
    );
  });

const encodeWayOrRelation = ({ type, id, tags = {}, nodeIds, members }, stringId) =>
  encode(pbf => {
    pbf.writeVarintField(1, id);
    pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
    pbf.writePackedVarint(3, Object.values(tags).map(stringId));
    if (type === "way") return pbf.writePackedSVarint(8, deltas(nodeIds));
    const roles = members.map(({ role = "" }) => stringId(role));
    const types = members.map(member => MEMBER_TYPES[member.type]);
    pbf.writePackedVarint(8, roles);
    pbf.writePackedSVarint(9, deltas(members.map(member => member.ref)));
    pbf.writePackedVarint(10, types);
  });

const dataBlock = elements => {
  // Index 0 ends a node's tags, so no string may take it.
  const stringIds = new Map();
  const stringId = text => stringIds.get(text) ?? stringIds.set(text, stringIds.size + 1).size;
  const { type } = elements[0];
  const group = encode(pbf => {
    if (type === "node") return pbf.writeBytesField(2, encodeNodes(elements, stringId));
    for (const element of elements) pbf.writeBytesField(type === "way" ? 3 : 4, encodeWayOrRelation(element, stringId));
  });
  const strings = encode(pbf => ["", ...stringIds.keys()].forEach(text => pbf.writeStringField(1, text)));
  return encode(pbf => {
    pbf.writeBytesField(1, strings);
    pbf.writeBytesField(2, group);
  });
};

function* frames(elements, bbox) {
  yield frame("OSMHeader", headerBlock(bbox));
  let block = [];
  for (const element of elements) {
    if (block.length === BLOCK_ELEMENTS || (block.length > 0 && block[0].type !== element.type)) {
      yield frame("OSMData", dataBlock(block));
      block = [];
    }
    block.push(element);
  }
  if (block.length > 0) yield frame("OSMData", dataBlock(block));
}

/**
 * Writes an `.osm.pbf`, holding one block in memory at a time. `elements` is any iterable, written in its order, of
 * `{ type: "node", id, lon, lat, tags? }`, `{ type: "way", id, nodeIds, tags? }` and
 * `{ type: "relation", id, members: [{ type, ref, role? }], tags? }`. Without `bbox` the header has no box.
 */
export const writePbf = (file, elements, { bbox } = {}) => pipeline(frames(elements, bbox), createWriteStream(file));
