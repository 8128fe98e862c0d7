// SRTM's format: a square of big-endian 16-bit heights over one degree, placed by its file name alone.
import { closeSync, openSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { unzipSync } from "fflate";
import { readSpill } from "../scratch/spill.js";
import { UnsupportedTerrain } from "./geoTiff.js";

const CORNER = /([NS])(\d\d)([EW])(\d{3})/i;
const SIDES = [1201, 3601];
const MAX_BYTES = 2 * Math.max(...SIDES) ** 2;

/** Where an .hgt file lies. `name` holds its south-west corner. */
export const describeHgt = (file, name = path.basename(file)) => {
  const [, northing, lat, easting, lon] = CORNER.exec(name) ?? [];
  if (!northing) throw new UnsupportedTerrain("must be named for its south-west corner, such as N47E011.hgt");
  const side = Math.sqrt(statSync(file).size / 2);
  if (!SIDES.includes(side)) throw new UnsupportedTerrain("is cut off, or not 1201 or 3601 samples square");
  const step = 1 / (side - 1);
  const west = easting.toUpperCase() === "E" ? Number(lon) : -lon;
  const south = northing.toUpperCase() === "N" ? Number(lat) : -lat;
  const placement = { left: west - step / 2, top: south + 1 + step / 2, stepX: step, stepY: step };
  return {
    format: "hgt",
    path: file,
    epsg: 4326,
    width: side,
    height: side,
    ...placement,
    noData: -32768,
    scale: 1,
    offset: 0,
  };
};

/** Unpacks a ZIP's .hgt files to `${prefix}-0`, `${prefix}-1` and so on, and describes each. */
export const describeZippedHgt = (file, prefix) => {
  const isTile = ({ name, originalSize }) => /(^|\/)[^./][^/]*\.hgt$/i.test(name) && originalSize <= MAX_BYTES;
  const tiles = Object.entries(unzipSync(readFileSync(file), { filter: isTile }));
  if (tiles.length === 0)
    throw new UnsupportedTerrain("is a ZIP with no .hgt file in it. Unpack it, and import what it holds");
  return tiles.map(([name, bytes], index) => {
    writeFileSync(`${prefix}-${index}`, bytes);
    return describeHgt(`${prefix}-${index}`, path.basename(name));
  });
};

/** The raw samples of a window `{ column, row, width, height }`. */
export const readHgtWindow = (source, { column, row, width, height }) => {
  const bytes = Buffer.allocUnsafeSlow(2 * width * height);
  const file = { fd: openSync(source.path, "r") };
  try {
    for (let y = 0; y < height; y++) {
      readSpill(file, [2 * ((row + y) * source.width + column), 2 * width], bytes, 2 * y * width);
    }
  } finally {
    closeSync(file.fd);
  }
  return new Int16Array(bytes.swap16().buffer);
};
