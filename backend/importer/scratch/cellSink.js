// Sorts records by map cell in bounded memory: each task spills its records grouped into buckets, and each bucket is
// later read back whole and split into its cells.
import { readSpill, writeSpill } from "./spill.js";

const RECORD_HEADER_WORDS = 2;
// Blocks of 4 by 4 cells share a bucket, so neighbours end up near each other in the region file.
const BLOCK_MASK = ~(3 | (3 << 14));

const bucketOf = (cellKey, bucketCount) => (Math.imul(cellKey & BLOCK_MASK, 0x9e3779b1) >>> 8) % bucketCount;

/** Collects one task's records. Write a record's words between `begin` and `end`. */
export class CellSink {
  words = new Int32Array(1 << 16);
  bytes = Buffer.from(this.words.buffer);
  #used = 0;
  #cellKeys = [];
  #starts = [];
  #byteLengths = [];

  /** Makes room for a record of up to `maxBytes`, and returns its first word's index in `words`. */
  begin(maxBytes) {
    const needed = this.#used + (maxBytes >> 2) + 1;
    if (needed > this.words.length) {
      const grown = new Int32Array(2 * needed);
      grown.set(this.words);
      this.words = grown;
      this.bytes = Buffer.from(grown.buffer);
    }
    return this.#used;
  }

  /** Files the record just written under each of the cells. */
  end(byteLength, cellKeys) {
    for (const key of cellKeys) {
      this.#cellKeys.push(key);
      this.#starts.push(this.#used);
      this.#byteLengths.push(byteLength);
    }
    this.#used += (byteLength + 3) >> 2;
  }

  /** Files ready bytes under one cell. */
  add(cellKey, bytes) {
    const at = this.begin(bytes.length);
    this.bytes.set(bytes, 4 * at);
    this.end(bytes.length, [cellKey]);
  }

  /** Spills all records. Returns where each bucket starts in the file, and where the last one ends. */
  flush({ spill, bucketCount }) {
    const { words } = this;
    const buckets = this.#cellKeys.map(key => bucketOf(key, bucketCount));
    const offsets = new Int32Array(bucketCount + 1);
    buckets.forEach((bucket, index) => {
      offsets[bucket + 1] += RECORD_HEADER_WORDS + ((this.#byteLengths[index] + 3) >> 2);
    });
    for (let bucket = 0; bucket < bucketCount; bucket++) offsets[bucket + 1] += offsets[bucket];
    const sorted = new Int32Array(offsets[bucketCount]);
    const next = offsets.slice();
    for (let index = 0; index < buckets.length; index++) {
      let to = next[buckets[index]];
      sorted[to++] = this.#cellKeys[index];
      sorted[to++] = this.#byteLengths[index];
      const start = this.#starts[index];
      for (let from = start, end = start + ((this.#byteLengths[index] + 3) >> 2); from < end;)
        sorted[to++] = words[from++];
      next[buckets[index]] = to;
    }
    const [position] = writeSpill(spill, new Uint8Array(sorted.buffer));
    return Float64Array.from(offsets, offset => position + 4 * offset);
  }
}

/** The parts of the spill that hold one bucket, from the results of every `flush`. */
export const bucketSlices = (flushes, bucket) =>
  flushes.map(starts => [starts[bucket], starts[bucket + 1] - starts[bucket]]).filter(([, length]) => length > 0);

/** Reads a bucket back. `cells` maps a cell's key to the word index of each record; the word before is its length. */
export const readBucket = (spill, slices) => {
  const bytes = Buffer.allocUnsafeSlow(slices.reduce((sum, [, length]) => sum + length, 0));
  let offset = 0;
  for (const slice of slices) {
    readSpill(spill, slice, bytes, offset);
    offset += slice[1];
  }
  const words = new Int32Array(bytes.buffer);
  const cells = new Map();
  for (let at = 0; at < words.length; at += RECORD_HEADER_WORDS + ((words[at + 1] + 3) >> 2)) {
    const records = cells.get(words[at]);
    if (records) records.push(at + RECORD_HEADER_WORDS);
    else cells.set(words[at], [at + RECORD_HEADER_WORDS]);
  }
  return { bytes, words, cells: new Map([...cells].map(([key, records]) => [key >>> 0, records])) };
};
