import { CELL_HEADER_WORDS, ENTRY, ENTRY_WORDS, TRAIL_LAYER, layerIdOf } from "../../region/format.js";
import { readBucket } from "../scratch/cellSink.js";

const packFeatures = ({ bytes, words }, records) => {
  const styles = new Map();
  const styleIndices = records.map(at => {
    const style = bytes.latin1Slice(4 * (at + ENTRY_WORDS + words[at + ENTRY.GEOMETRY]), 4 * at + words[at - 1]);
    let index = styles.get(style);
    if (index === undefined) styles.set(style, (index = styles.size));
    return index;
  });
  // The styles stay UTF-8 bytes throughout; latin1 only carries them.
  const json = `[${[...styles.keys()].join()}]`;
  let geometryAt = CELL_HEADER_WORDS + records.length * ENTRY_WORDS;
  const stylesAt = records.reduce((sum, at) => sum + words[at + ENTRY.GEOMETRY], geometryAt);
  const data = Buffer.allocUnsafeSlow(4 * stylesAt + json.length);
  const cell = new Int32Array(data.buffer, 0, stylesAt);
  cell.set([records.length, stylesAt]);
  records.forEach((at, index) => {
    const entryAt = CELL_HEADER_WORDS + index * ENTRY_WORDS;
    const length = words[at + ENTRY.GEOMETRY];
    for (let word = 0; word < ENTRY_WORDS; word++) cell[entryAt + word] = words[at + word];
    cell[entryAt + ENTRY.STYLE] = styleIndices[index];
    cell[entryAt + ENTRY.GEOMETRY] = length === 0 ? 0 : geometryAt;
    for (let word = 0; word < length; word++) cell[geometryAt++] = words[at + ENTRY_WORDS + word];
  });
  data.write(json, 4 * stylesAt, "latin1");
  return data;
};

const packTrails = ({ bytes, words }, records) =>
  new Uint8Array(Buffer.concat(records.map(at => bytes.subarray(4 * at, 4 * at + words[at - 1]))));

/** Turns one bucket of spilled records into finished cells. */
export default ({ spill, slices }) => {
  const bucket = readBucket(spill, slices);
  const cells = [...bucket.cells]
    .sort(([a], [b]) => a - b)
    .map(([key, records]) => ({
      key,
      data: (layerIdOf(key) === TRAIL_LAYER.id ? packTrails : packFeatures)(bucket, records),
    }));
  return { cells };
};
