// Lines go into the mask by each pixel's distance from them, which gives round joins for free. Dashes and marks
// count from the start of the whole line, so they meet across tile edges.
import * as mask from "./mask.js";
import * as surface from "./surface.js";

const { cover } = mask;
const { SIZE } = surface;

const DASH_STEPS_PER_PX = 8;
const dashTables = new Map();

// How much ink a pixel gets at each place in one period of a dash pattern.
const dashTable = dash => {
  const key = dash.join();
  if (!dashTables.has(key)) {
    const steps = dash.flatMap((px, at) => Array(Math.round(px * DASH_STEPS_PER_PX)).fill(at % 2 === 0 ? 1 : 0));
    const twice = [...steps, ...steps];
    const inkAt = at => twice.slice(at, at + DASH_STEPS_PER_PX).reduce((sum, step) => sum + step) / DASH_STEPS_PER_PX;
    dashTables.set(key, Float32Array.from(steps.keys(), inkAt));
  }
  return dashTables.get(key);
};

// The stroke in hand. Numbers passed in a typed array are not boxed on each call.
const pen = new Float64Array(9);
const [X0, Y0, X1, Y1, REACH, PEAK, DONE, FIRST, LAST] = pen.keys();

const coverSegment = dashes => {
  const x0 = pen[X0];
  const y0 = pen[Y0];
  const dx = pen[X1] - x0;
  const dy = pen[Y1] - y0;
  const reach = pen[REACH];
  const peak = pen[PEAK];
  const first = pen[FIRST];
  const last = pen[LAST];
  const length = Math.sqrt(dx * dx + dy * dy);
  const ux = length > 0 ? dx / length : 1;
  const uy = length > 0 ? dy / length : 0;
  const period = dashes === null ? 1 : dashes.length;
  const phase = pen[DONE] * DASH_STEPS_PER_PX + period * 8;
  const minX = Math.max(0, (dx < 0 ? x0 + dx : x0) - reach + 0.5);
  const maxX = Math.min(SIZE - 1, (dx < 0 ? x0 : x0 + dx) + reach - 0.5);
  const maxY = Math.min(SIZE - 1, (dy < 0 ? y0 : y0 + dy) + reach - 0.5);
  const isLevel = uy < 1e-4 && uy > -1e-4;
  const slant = isLevel ? 0 : ux / uy;
  const halfRun = isLevel ? 1e9 : Math.abs(reach / uy);
  for (let y = Math.max(0, (dy < 0 ? y0 + dy : y0) - reach + 0.5) | 0; y <= maxY; y++) {
    const ry = y + 0.5 - y0;
    const middle = x0 + ry * slant;
    const from = middle - halfRun + 0.5 > minX ? middle - halfRun + 0.5 : minX;
    const to = middle + halfRun - 0.5 < maxX ? middle + halfRun - 0.5 : maxX;
    for (let x = from | 0; x <= to; x++) {
      const rx = x + 0.5 - x0;
      const along = rx * ux + ry * uy;
      const across = rx * uy - ry * ux;
      let amount;
      if (along >= 0 && along <= length) amount = reach - Math.abs(across);
      else {
        if (along < first || along > last) continue;
        const beyond = along < 0 ? along : along - length;
        amount = reach - Math.sqrt(beyond * beyond + across * across);
      }
      if (amount > peak) amount = peak;
      if (dashes !== null) amount *= dashes[((phase + along * DASH_STEPS_PER_PX) | 0) % period];
      cover(y * SIZE + x, (amount * 255) | 0);
    }
  }
};

const isNearTile = (x0, y0, x1, y1, reach) =>
  (x0 > -reach || x1 > -reach) &&
  (y0 > -reach || y1 > -reach) &&
  (x0 < SIZE + reach || x1 < SIZE + reach) &&
  (y0 < SIZE + reach || y1 < SIZE + reach);

/** Adds the lines or rings of features to the mask. Sizes are in pixels. */
export const coverLines = (features, { scale, left, top }, { width, dash, cap }) => {
  const dashes = dash ? dashTable(dash) : null;
  const reach = width / 2 + 0.5;
  const isButt = cap === "butt";
  pen[REACH] = reach;
  pen[PEAK] = Math.min(1, width);
  for (const { coords, ends } of features) {
    for (let part = 0, start = 0; part < ends.length; start = ends[part++] * 2) {
      const end = ends[part] * 2;
      let x0 = coords[start] * scale - left;
      let y0 = coords[start + 1] * scale - top;
      let done = 0;
      for (let at = start + 2; at < end; at += 2) {
        const x1 = coords[at] * scale - left;
        const y1 = coords[at + 1] * scale - top;
        const length = dashes !== null || isButt ? Math.sqrt((x1 - x0) ** 2 + (y1 - y0) ** 2) : 0;
        if (isNearTile(x0, y0, x1, y1, reach)) {
          pen[X0] = x0;
          pen[Y0] = y0;
          pen[X1] = x1;
          pen[Y1] = y1;
          pen[DONE] = done;
          pen[FIRST] = isButt ? -done : -reach;
          pen[LAST] = isButt && at + 2 === end ? length : Infinity;
          coverSegment(dashes);
        }
        done += length;
        x0 = x1;
        y0 = y1;
      }
    }
  }
};

/** Adds one short stroke with round ends to the mask; its width may change along the way. Without length it is a dot. */
export const coverStroke = (x0, y0, x1, y1, width, endWidth = width) => {
  const reach = Math.max(width, endWidth) / 2 + 0.5;
  const dx = x1 - x0;
  const dy = y1 - y0;
  const perLength = 1 / (dx * dx + dy * dy + 1e-9);
  const minX = Math.max(0, Math.min(x0, x1) - reach + 0.5) | 0;
  const maxX = Math.min(SIZE - 1, Math.max(x0, x1) + reach - 0.5);
  const maxY = Math.min(SIZE - 1, Math.max(y0, y1) + reach - 0.5);
  for (let y = Math.max(0, Math.min(y0, y1) - reach + 0.5) | 0; y <= maxY; y++) {
    const ry = y + 0.5 - y0;
    for (let x = minX; x <= maxX; x++) {
      const rx = x + 0.5 - x0;
      let share = (rx * dx + ry * dy) * perLength;
      share = share < 0 ? 0 : share > 1 ? 1 : share;
      const squared = (rx - share * dx) ** 2 + (ry - share * dy) ** 2;
      if (squared >= reach * reach) continue;
      const here = width + (endWidth - width) * share;
      const amount = here / 2 + 0.5 - Math.sqrt(squared);
      const peak = here < 1 ? here : 1;
      cover(y * SIZE + x, ((amount < peak ? amount : peak) * 255) | 0);
    }
  }
};

/** Adds small figures at even distances along lines; a line too short for that gets one in its middle. */
export const coverMarks = (features, { scale, left, top }, { every, strokes }) => {
  const reach = Math.max(...strokes.flat().map(Math.abs)) * 2;
  for (const { coords, ends } of features) {
    for (let part = 0, start = 0; part < ends.length; start = ends[part++] * 2) {
      const end = ends[part] * 2;
      const lengthAt = at =>
        Math.sqrt((coords[at] - coords[at - 2]) ** 2 + (coords[at + 1] - coords[at - 1]) ** 2) * scale;
      let opening = 0;
      for (let at = start + 2; at < end && opening < every; at += 2) opening += lengthAt(at);
      let next = Math.min(every, opening) / 2;
      for (let at = start + 2; at < end; at += 2) {
        const length = lengthAt(at);
        for (; next < length; next += every) {
          const ux = ((coords[at] - coords[at - 2]) * scale) / length;
          const uy = ((coords[at + 1] - coords[at - 1]) * scale) / length;
          const x = coords[at - 2] * scale - left + ux * next;
          const y = coords[at - 1] * scale - top + uy * next;
          if (!isNearTile(x, y, x, y, reach)) continue;
          for (const [a0, b0, a1, b1, width, endWidth] of strokes) {
            coverStroke(
              x + a0 * ux - b0 * uy,
              y + a0 * uy + b0 * ux,
              x + a1 * ux - b1 * uy,
              y + a1 * uy + b1 * ux,
              width,
              endWidth
            );
          }
        }
        next -= length;
      }
    }
  }
};
