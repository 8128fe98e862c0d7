// Says in the picture what is not known or not real. A tile has no language, so the words come in three.
import { boxAround, holds, overlaps } from "./labels/boxes.js";
import { haloOf } from "./labels/paintLabels.js";
import { fillArea } from "./layers.js";
import { PX_PER_POINT, SIZE } from "./raster/surface.js";
import { paintText, shapeText, straightRun } from "./raster/text.js";

const NO_TERRAIN = ["No terrain data", "Keine Geländedaten", "Nessun dato altimetrico"];
const NO_MAP = ["No map", "Keine Karte", "Nessuna mappa"];
const INVENTED = ["Invented sample", "Erfunden · Inventato"];
const SPOT_STEP_PX = 32;

const spansOfRuns = (rows, columns, step, isIn) => {
  const spans = [];
  for (let row = 0; row < rows; row++) {
    for (let from = 0; from < columns; from++) {
      if (!isIn(from, row)) continue;
      let to = from + 1;
      while (to < columns && isIn(to, row)) to++;
      for (let y = row * step; y < (row + 1) * step; y++) spans.push(y * SIZE + from * step, y * SIZE + to * step, 256);
      from = to;
    }
  }
  return Int32Array.from(spans);
};

const sumOf = (values, from, to) => {
  let sum = 0;
  for (let at = from; at < to; at++) sum += values[at];
  return sum;
};

const hasUnknown = (values, { side, margin }) => {
  for (let row = margin; row < side - margin; row++) {
    if (Number.isNaN(sumOf(values, row * side + margin, (row + 1) * side - margin))) return true;
  }
  return false;
};

/** Hatches the cells of a mesh whose values are unknown, and gives a test for a pixel, or null if there are none. */
export const markUnknownTerrain = (mesh, values, style, zoom) => {
  if (!hasUnknown(values, mesh)) return null;
  const { step, side, margin } = mesh;
  const isUnknown = (column, row) => {
    const at = (row + margin) * side + column + margin;
    return Number.isNaN(values[at] + values[at + 1] + values[at + side] + values[at + side + 1]);
  };
  fillArea(spansOfRuns(SIZE / step, SIZE / step, step, isUnknown), style.areas.noTerrain, zoom);
  return (x, y) => isUnknown(Math.floor(x / step), Math.floor(y / step));
};

/** Covers the ground beyond every region. */
export const markBeyondMap = (regions, style, zoom) => {
  const edges = regions
    .map(({ box }) => box.map(side => Math.max(0, Math.min(SIZE, Math.round(side)))))
    .sort((a, b) => a[0] - b[0]);
  const spans = [];
  for (let y = 0; y < SIZE; y++) {
    let from = 0;
    for (const [left, top, right, bottom] of edges) {
      if (y < top || y >= bottom) continue;
      if (left > from) spans.push(y * SIZE + from, y * SIZE + left, 256);
      from = Math.max(from, right);
    }
    if (from < SIZE) spans.push(y * SIZE + from, (y + 1) * SIZE, 256);
  }
  fillArea(Int32Array.from(spans), style.areas.noMap, zoom);
};

const writeNotice = (words, color, style, costOf) => {
  const { font, size } = style.labels.notice;
  const lines = words.map(line => shapeText(line, { font, size: size * PX_PER_POINT }));
  const lineHeight = size * PX_PER_POINT * 1.1;
  const halfWidth = Math.max(...lines.map(({ width }) => width)) / 2 + 8;
  const halfHeight = (lines.length * lineHeight) / 2 + 6;
  let best = { cost: Infinity };
  for (let y = SPOT_STEP_PX; y < SIZE - halfHeight; y += SPOT_STEP_PX) {
    for (let x = SPOT_STEP_PX; x < SIZE - halfWidth; x += SPOT_STEP_PX) {
      if (x < halfWidth || y < halfHeight) continue;
      const box = boxAround(x, y, halfWidth, halfHeight);
      const cost = costOf(box) + Math.hypot(x - SIZE / 2, y - SIZE / 2) / SPOT_STEP_PX;
      if (cost < best.cost) best = { cost, x, y, box };
    }
  }
  if (!best.box) return null;
  const runs = lines.map((shaped, at) =>
    straightRun(shaped, color, best.x, best.y + (at - (lines.length - 1) / 2) * lineHeight)
  );
  return { box: best.box, paint: () => paintText(runs, { left: 0, top: 0 }, haloOf(style)) };
};

/** The notices that a tile needs, each `{ box, paint() }`. They keep clear of `clutter` and are added to it. */
export const placeNotices = ({ regions, isUnknownAt, clutter, style }) => {
  const { softInk, noTerrain, sample } = style.colors;
  const cornersOf = ([left, top, right, bottom]) => [
    [left, top],
    [right, top],
    [left, bottom],
    [right, bottom],
  ];
  const isMapped = ([x, y]) => regions.some(({ box }) => holds(box, x, y));
  const isBeyond = box => !regions.some(region => overlaps(region.box, box));
  const isBlank = box => cornersOf(box).every(corner => isMapped(corner) && isUnknownAt(...corner));
  const wanted = [
    regions.some(region => region.sample) && [INVENTED, sample, box => (isBeyond(box) ? 100 : 0)],
    isUnknownAt && [NO_TERRAIN, noTerrain, box => (isBlank(box) ? 0 : Infinity)],
    !cornersOf([0, 0, SIZE, SIZE]).every(isMapped) && [NO_MAP, softInk, box => (isBeyond(box) ? 0 : Infinity)],
  ];
  return wanted.filter(Boolean).flatMap(([words, color, costOf]) => {
    const notice = writeNotice(words, color, style, box => costOf(box) + clutter.within(box));
    if (notice) clutter.add(notice.box, 255);
    return notice ?? [];
  });
};
