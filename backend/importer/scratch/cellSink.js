// Sorts records by map cell in bounded memory: each task spills its records grouped into buckets, and each bucket is
// later read back whole and split into its cells.
import { readSpill, writeSpill } from "./spill.js";

const RECORD_HEADER_WORDS = 2;
// Blocks of 4 by 4 cells share a bucket, so neighbours end up near each other in the region file.
const BLOCK_MASK = ~(3 | (3 << 14));

const wordsFor = byteLength => (byteLength + 3) >> 2;
const bucketOf = (cellKey, bucketCount) => (Math.imul(cellKey & BLOCK_MASK, 0x9e3779b1) >>> 8) % bucketCount;

// A filing is three numbers: a cell's key, a record's first word, and its length in bytes.
const FILING = 3;

const bucketOffsets = (filings, bucketCount) => {
  const offsets = new Int32Array(bucketCount + 1);
  for (let at = 0; at < filings.length; at += FILING) {
    offsets[bucketOf(filings[at], bucketCount) + 1] += RECORD_HEADER_WORDS + wordsFor(filings[at + 2]);
  }
  for (let bucket = 0; bucket < bucketCount; bucket++) offsets[bucket + 1] += offsets[bucket];
  return offsets;
};

const sortIntoBuckets = (filings, words, offsets) => {
  const bucketCount = offsets.length - 1;
  const sorted = new Int32Array(offsets[bucketCount]);
  const next = offsets.slice();
  for (let at = 0; at < filings.length; at += FILING) {
    const bucket = bucketOf(filings[at], bucketCount);
    let to = next[bucket];
    sorted[to++] = filings[at];
    sorted[to++] = filings[at + 2];
    for (let from = filings[at + 1], end = from + wordsFor(filings[at + 2]); from < end;) sorted[to++] = words[from++];
    next[bucket] = to;
  }
  return sorted;
};

/** Collects one task's records. Write a record's words between `begin` and `end`. */
export class CellSink {
  words = new Int32Array(1 << 19);
  bytes = Buffer.from(this.words.buffer);
  #used = 0;
  #filings = [];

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
    for (const key of cellKeys) this.#filings.push(key | 0, this.#used, byteLength);
    this.#used += wordsFor(byteLength);
  }

  /** Files ready bytes under one cell. */
  add(cellKey, bytes) {
    const at = this.begin(bytes.length);
    this.bytes.set(bytes, 4 * at);
    this.end(bytes.length, [cellKey]);
  }

  /** Spills all records. Returns where each bucket starts in the file, and where the last one ends. */
  flush({ spill, bucketCount }) {
    const offsets = bucketOffsets(this.#filings, bucketCount);
    const sorted = sortIntoBuckets(this.#filings, this.words, offsets);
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
  for (let at = 0; at < words.length; at += RECORD_HEADER_WORDS + wordsFor(words[at + 1])) {
    const records = cells.get(words[at]);
    if (records) records.push(at + RECORD_HEADER_WORDS);
    else cells.set(words[at], [at + RECORD_HEADER_WORDS]);
  }
  return { bytes, words, cells: new Map([...cells].map(([key, records]) => [key >>> 0, records])) };
};
