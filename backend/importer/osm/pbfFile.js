// The outer frame of an .osm.pbf: length-prefixed, compressed blocks.
import { closeSync, fstatSync, openSync } from "node:fs";
import { inflateSync } from "node:zlib";
import { PbfReader } from "pbf";
import { readSpill } from "../scratch/spill.js";

// Both limits are the format's own.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 2 ** 20;
const KNOWN_FEATURES = new Set(["OsmSchema-V0.6", "DenseNodes"]);
const OTHER_COMPRESSIONS = { 4: "lzma", 5: "bzip2", 6: "lz4", 7: "zstd" };
const REWRITE = 'Rewrite it with "osmium cat FILE -o new.osm.pbf"';

class UnsupportedError extends Error {}

/** A failure to read, worded as a problem of the file. */
export const fileError = (path, error) => {
  const problem = error instanceof UnsupportedError ? error.message : `is damaged (${error.message})`;
  return new Error(`${path} ${problem}`, { cause: error });
};

/** Runs `read`, and throws any failure as a `fileError`. */
export const blamingFile = (path, read) => {
  try {
    return read();
  } catch (error) {
    throw fileError(path, error);
  }
};

/** The inflated bytes of the block at `[position, length]`. */
export const readBlockBytes = (file, slice) => {
  const pbf = new PbfReader(readSpill(file, slice));
  let rawSize = 0;
  let deflated = null;
  for (let field; (field = pbf.nextField());) {
    if (field === 1) return pbf.readBytes();
    if (field === 2) rawSize = pbf.readVarint();
    else if (field === 3) deflated = pbf.readBytes();
    else if (OTHER_COMPRESSIONS[field]) {
      throw new UnsupportedError(`uses ${OTHER_COMPRESSIONS[field]} compression, which is not supported. ${REWRITE}`);
    }
  }
  if (!deflated) throw new Error("a block is empty");
  return inflateSync(deflated, {
    maxOutputLength: MAX_BLOCK_BYTES,
    chunkSize: Math.min(rawSize, MAX_BLOCK_BYTES) + 64,
  });
};

const readBox = pbf => {
  const degrees = pbf.readMessage((field, box) => (box[field] = pbf.readSVarint() / 1e9), []);
  const [, west, east, north, south] = degrees;
  return west < east && south < north ? [west, south, east, north] : null;
};

const readHeader = bytes => {
  const pbf = new PbfReader(bytes);
  const header = { bbox: null, timestamp: 0 };
  for (let field; (field = pbf.nextField());) {
    if (field === 1) header.bbox = readBox(pbf);
    else if (field === 32) header.timestamp = pbf.readVarint();
    else if (field === 4 || field === 5) {
      const feature = pbf.readString();
      if (feature === "LocationsOnWays" || (field === 4 && !KNOWN_FEATURES.has(feature))) {
        throw new UnsupportedError(`uses the PBF feature ${feature}, which is not supported. Use an ordinary extract`);
      }
    }
  }
  return header;
};

const notPbf = (file, size) => {
  const start = readSpill(file, [0, Math.min(size, 300)]).toString("latin1");
  if (size === 0) return new UnsupportedError("is empty");
  if (/<osm[\s>]|^BZh/.test(start)) return new UnsupportedError(`is OSM XML, not PBF. ${REWRITE}`);
  return new UnsupportedError("is not an OpenStreetMap .osm.pbf file");
};

const listBlocks = file => {
  const { size } = fstatSync(file.fd);
  const cutOff = new UnsupportedError("is cut off. Download it again");
  if (size < 15 || !readSpill(file, [0, 15]).includes("OSMHeader")) throw notPbf(file, size);
  const blocks = [];
  for (let position = 0; position < size;) {
    if (position + 4 > size) throw cutOff;
    const headerBytes = readSpill(file, [position, 4]).readUInt32BE();
    if (headerBytes === 0 || headerBytes > MAX_HEADER_BYTES) throw new Error(`no block starts at byte ${position}`);
    if (position + 4 + headerBytes > size) throw cutOff;
    const { type, length } = new PbfReader(readSpill(file, [position + 4, headerBytes])).readFields(
      (field, block, pbf) => {
        if (field === 1) block.type = pbf.readString();
        else if (field === 3) block.length = pbf.readVarint();
      },
      {}
    );
    if (!(length <= MAX_BLOCK_BYTES && /^OSM(Header|Data)$/.test(type))) {
      throw new Error(`no block starts at byte ${position}`);
    }
    position += 4 + headerBytes + length;
    if (position > size) throw cutOff;
    blocks.push({ type, slice: [position - length, length] });
  }
  return { size, blocks };
};

/** Opens a file and checks its frame: `{ path, fd, size, bbox, timestamp, slices }`. The caller closes `fd`. */
export const openPbf = path => {
  const file = { path, fd: openSync(path, "r") };
  try {
    return blamingFile(path, () => {
      const { size, blocks } = listBlocks(file);
      const slices = blocks.filter(({ type }) => type === "OSMData").map(({ slice }) => slice);
      return { ...file, ...readHeader(readBlockBytes(file, blocks[0].slice)), size, slices };
    });
  } catch (error) {
    closeSync(file.fd);
    throw error;
  }
};
