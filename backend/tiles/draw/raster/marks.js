// Small figures made of short strokes: cliff teeth, rungs, stones.
import * as mask from "./mask.js";
import * as surface from "./surface.js";

const { cover } = mask;
const { SIZE } = surface;
const { abs, max, min, sqrt } = Math;

/** Adds one short stroke with round ends to the mask; its width may change along the way. Without length it is a dot. */
export const coverStroke = (x0, y0, x1, y1, width, endWidth = width) => {
  const reach = max(width, endWidth) / 2 + 0.5;
  const dx = x1 - x0;
  const dy = y1 - y0;
  const perLength = 1 / (dx * dx + dy * dy + 1e-9);
  const minX = max(0, min(x0, x1) - reach + 0.5) | 0;
  const maxX = min(SIZE - 1, max(x0, x1) + reach - 0.5);
  const maxY = min(SIZE - 1, max(y0, y1) + reach - 0.5);
  for (let y = max(0, min(y0, y1) - reach + 0.5) | 0; y <= maxY; y++) {
    const ry = y + 0.5 - y0;
    for (let x = minX; x <= maxX; x++) {
      const rx = x + 0.5 - x0;
      let share = (rx * dx + ry * dy) * perLength;
      share = share < 0 ? 0 : share > 1 ? 1 : share;
      const squared = (rx - share * dx) ** 2 + (ry - share * dy) ** 2;
      if (squared >= reach * reach) continue;
      const here = width + (endWidth - width) * share;
      const amount = here / 2 + 0.5 - sqrt(squared);
      const peak = here < 1 ? here : 1;
      cover(y * SIZE + x, ((amount < peak ? amount : peak) * 255) | 0);
    }
  }
};

/** Adds small figures at even distances along lines; a line too short for that gets one in its middle. */
export const coverMarks = (features, { scale, left, top }, { every, strokes }) => {
  const reach = max(...strokes.flat().map(abs)) * 2;
  for (const { coords, ends } of features) {
    for (let part = 0, start = 0; part < ends.length; start = ends[part++] * 2) {
      const end = ends[part] * 2;
      const lengthAt = at => sqrt((coords[at] - coords[at - 2]) ** 2 + (coords[at + 1] - coords[at - 1]) ** 2) * scale;
      let opening = 0;
      for (let at = start + 2; at < end && opening < every; at += 2) opening += lengthAt(at);
      let next = min(every, opening) / 2;
      for (let at = start + 2; at < end; at += 2) {
        const length = lengthAt(at);
        for (; next < length; next += every) {
          const ux = ((coords[at] - coords[at - 2]) * scale) / length;
          const uy = ((coords[at + 1] - coords[at - 1]) * scale) / length;
          const x = coords[at - 2] * scale - left + ux * next;
          const y = coords[at - 1] * scale - top + uy * next;
          if (x < -reach || y < -reach || x > SIZE + reach || y > SIZE + reach) continue;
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
