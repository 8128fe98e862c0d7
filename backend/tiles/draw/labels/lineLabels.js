import { shapeText, straightRun } from "../raster/text.js";
import { boxAround, boxesOfRun, grown } from "./boxes.js";

const STATION_PX = 56;
const MAX_TEXT_PX = 340;
const MIN_BADGE_LINE_PX = 44;
const BADGE_PADDING_PX = 5;
const BADGE_GAP_PX = 5;
const BADGE_AIR_PX = 12;
// How far a line may stray from the text's curve, and the curve from straight, as shares of size and width.
const MAX_STRAY = 0.5;
const MAX_SAG = 0.13;

/** A feature's first line as `{ length, at(distance) }`, in pixels of the world. */
export const measureLine = ({ coords, ends }, scale) => {
  const distances = new Float64Array(ends[0]);
  for (let at = 1; at < distances.length; at++) {
    const dx = coords[2 * at] - coords[2 * at - 2];
    const dy = coords[2 * at + 1] - coords[2 * at - 1];
    distances[at] = distances[at - 1] + Math.sqrt(dx * dx + dy * dy) * scale;
  }
  const at = distance => {
    let low = 0;
    let high = distances.length - 1;
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (distances[middle] <= distance) low = middle;
      else high = middle;
    }
    const share = (distance - distances[low]) / (distances[high] - distances[low] || 1);
    const mix = axis => (coords[2 * low + axis] + (coords[2 * high + axis] - coords[2 * low + axis]) * share) * scale;
    return { x: mix(0), y: mix(1) };
  };
  return { length: distances[distances.length - 1], at };
};

// Distances along the line, spread out from its middle, that leave room for half the label at either end.
const stationsOn = (length, halfLabel) => {
  const count = Math.floor((length / 2 - halfLabel) / STATION_PX);
  return Array.from({ length: Math.max(0, 2 * count + 1) }, (_, at) => length / 2 + (at - count) * STATION_PX);
};

// The parabola that fits a stretch of line best, reading from left to right, or null if the line is too winding.
const fitCurve = (line, station, { width, size }) => {
  const shares = [-1, -0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75, 1];
  const points = shares.map(share => line.at(station + share * width * 0.54));
  const [first, last] = points[0].x <= points[8].x ? [points[0], points[8]] : [points[8], points[0]];
  const chord = Math.hypot(last.x - first.x, last.y - first.y);
  if (chord < width * 0.88) return null;
  const [cos, sin] = [(last.x - first.x) / chord, (last.y - first.y) / chord];
  const centre = { x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 };
  const offsets = points.map(({ x, y }) => (y - centre.y) * cos - (x - centre.x) * sin);
  const bows = shares.map(share => 1 - share * share);
  const sag =
    offsets.reduce((sum, offset, at) => sum + offset * bows[at], 0) / bows.reduce((sum, bow) => sum + bow * bow, 0);
  const strays = offsets.map((offset, at) => offset - sag * bows[at]);
  const [above, below] = [Math.min(...strays), Math.max(...strays)];
  if (Math.abs(sag) > width * MAX_SAG || below - above > size * MAX_STRAY * 1.6) return null;
  return { centre, cos, sin, sag, above, below, halfChord: chord / 2 };
};

const runOnCurve = (shaped, color, { centre, cos, sin, sag, halfChord }, offset) => ({
  shaped,
  color,
  places: shaped.middles.map(middle => {
    const along = middle - shaped.width / 2;
    const across = sag * (1 - (along / halfChord) ** 2) + offset;
    const turn = (-2 * sag * along) / halfChord ** 2;
    const norm = Math.sqrt(1 + turn * turn);
    return {
      x: centre.x + along * cos - across * sin,
      y: centre.y + along * sin + across * cos,
      cos: (cos - turn * sin) / norm,
      sin: (sin + turn * cos) / norm,
    };
  }),
});

/** Places for a name along a line, each `{ x, y, flaw, reach, layouts() }`, among the spots that `isOwn` accepts. */
export const nameSpots = (line, name, text, isBeside, isOwn) => {
  const shaped = shapeText(name, text);
  if (shaped.width > MAX_TEXT_PX) return [];
  return stationsOn(line.length, shaped.width * 0.54).flatMap(station => {
    const { x, y } = line.at(station);
    const curve = isOwn(x, y) && fitCurve(line, station, shaped);
    if (!curve) return [];
    const gap = text.size * 0.62;
    const layouts = () =>
      (isBeside ? [curve.above - gap, curve.below + gap] : [0]).map((offset, cost) => {
        const run = runOnCurve(shaped, text.color, curve, offset);
        return { boxes: boxesOfRun(run), cost: cost * 6, runs: () => [run] };
      });
    const flaw = (curve.below - curve.above) / text.size + Math.abs(curve.sin) * 0.3;
    return [{ x, y, flaw, reach: boxAround(x, y, shaped.width * 0.6 + text.size * 2), layouts }];
  });
};

/** Places for a trail number on a line, like those of `nameSpots`. */
export const badgeSpots = (line, ref, text, isOwn) => {
  const shaped = shapeText(ref, text);
  return stationsOn(line.length, MIN_BADGE_LINE_PX / 2).flatMap(station => {
    const spot = line.at(station);
    const [x, y] = [Math.round(spot.x), Math.round(spot.y)];
    if (!isOwn(x, y)) return [];
    const halfWidth = Math.ceil(shaped.width / 2 + BADGE_PADDING_PX);
    const halfHeight = Math.ceil(text.size * 0.56);
    // The badge touches the line from one side, where it hides no switchback.
    const layouts = () => {
      const [before, after] = [line.at(station - halfWidth), line.at(station + halfWidth)];
      const angle = Math.atan2(after.y - before.y, after.x - before.x);
      const distance = (halfWidth - halfHeight) * Math.abs(Math.sin(angle)) + halfHeight + BADGE_GAP_PX;
      return [distance, -distance].map(side => {
        const [badgeX, badgeY] = [Math.round(x + side * Math.sin(angle)), Math.round(y - side * Math.cos(angle))];
        const badge = boxAround(badgeX, badgeY, halfWidth, halfHeight);
        return {
          boxes: [grown(badge, BADGE_AIR_PX)],
          cost: 0,
          badge,
          runs: () => [straightRun(shaped, text.color, badgeX, badgeY)],
        };
      });
    };
    // At a junction, which lies at the end of a way, a number could belong to either trail.
    const flaw = Math.max(0, 1 - Math.min(station, line.length - station) / (2 * STATION_PX));
    return [{ x, y, flaw, reach: boxAround(x, y, 2 * halfWidth + BADGE_GAP_PX + BADGE_AIR_PX + 1), layouts }];
  });
};
