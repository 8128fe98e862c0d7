// Many tiles in one reply. Numbers are big-endian; every checksum is a CRC-32.
//   head:   "ATB", format (u8), length of the map version (u8), map version (ASCII), checksum of all that (u32)
//   entry:  status (u8), z (u8), x, y, length, checksum of the tile, checksum of these fields (u32 each), the tile
import CRC32 from "crc-32";

export const MAX_BATCH_TILES = 64;
export const BATCH_CONTENT_TYPE = "application/x-alpine-tile-batch";

const SIGNATURE = [0x41, 0x54, 0x42, 1];
const VERSION_AT = SIGNATURE.length + 1;
const CHECKSUM_BYTES = 4;
const FIELD_AT = { status: 0, z: 1, x: 2, y: 6, length: 10, crc32: 14 };
const FIELDS_BYTES = 18;
const ENTRY_HEAD_BYTES = FIELDS_BYTES + CHECKSUM_BYTES;
const STATUSES = ["ok", "unchanged", "outside", "failed"];
const NO_BYTES = new Uint8Array(0);

/** The CRC-32 of some bytes, as an unsigned number. */
export const tileChecksum = bytes => CRC32.buf(bytes) >>> 0;

const viewOf = bytes => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

const seal = (body, from, to) => viewOf(body).setUint32(to, tileChecksum(body.subarray(from, to)));

const isSealed = (body, from, to) =>
  to + CHECKSUM_BYTES <= body.length && viewOf(body).getUint32(to) === tileChecksum(body.subarray(from, to));

/** Packs `{ version, tiles: [{ z, x, y, status, crc32?, bytes? }] }`. Only an "ok" tile has bytes. */
export const encodeBatch = ({ version, tiles }) => {
  const head = [...SIGNATURE, version.length, ...Array.from(version, letter => letter.charCodeAt(0))];
  let at = head.length + CHECKSUM_BYTES;
  const body = new Uint8Array(tiles.reduce((size, { bytes = NO_BYTES }) => size + ENTRY_HEAD_BYTES + bytes.length, at));
  const view = viewOf(body);
  body.set(head);
  seal(body, 0, head.length);

  for (const { z, x, y, status, bytes = NO_BYTES, crc32 = tileChecksum(bytes) } of tiles) {
    view.setUint8(at + FIELD_AT.status, STATUSES.indexOf(status));
    view.setUint8(at + FIELD_AT.z, z);
    view.setUint32(at + FIELD_AT.x, x);
    view.setUint32(at + FIELD_AT.y, y);
    view.setUint32(at + FIELD_AT.length, bytes.length);
    view.setUint32(at + FIELD_AT.crc32, crc32);
    seal(body, at, at + FIELDS_BYTES);
    body.set(bytes, at + ENTRY_HEAD_BYTES);
    at += ENTRY_HEAD_BYTES + bytes.length;
  }
  return body;
};

/**
 * Unpacks a batch (Uint8Array or ArrayBuffer), leaving out entries that are cut off or damaged.
 * Each tile's `bytes` is a view into the body. Throws on anything else, such as a Wi-Fi portal's page.
 */
export const decodeBatch = received => {
  const body = ArrayBuffer.isView(received) ? received : new Uint8Array(received);
  const headEnd = VERSION_AT + body[SIGNATURE.length];
  if (!SIGNATURE.every((byte, index) => body[index] === byte) || !isSealed(body, 0, headEnd)) {
    throw new Error("The reply is not a batch of tiles.");
  }

  const view = viewOf(body);
  const tiles = [];
  let at = headEnd + CHECKSUM_BYTES;
  while (isSealed(body, at, at + FIELDS_BYTES)) {
    const end = at + ENTRY_HEAD_BYTES + view.getUint32(at + FIELD_AT.length);
    const tile = {
      z: view.getUint8(at + FIELD_AT.z),
      x: view.getUint32(at + FIELD_AT.x),
      y: view.getUint32(at + FIELD_AT.y),
      status: STATUSES[view.getUint8(at + FIELD_AT.status)],
      crc32: view.getUint32(at + FIELD_AT.crc32),
      bytes: body.subarray(at + ENTRY_HEAD_BYTES, end),
    };
    if (end <= body.length && (tile.status !== "ok" || tileChecksum(tile.bytes) === tile.crc32)) tiles.push(tile);
    at = end;
  }
  return { version: String.fromCharCode(...body.subarray(VERSION_AT, headEnd)), tiles };
};
