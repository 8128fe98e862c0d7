// Geometry is `{ coords, ends }`: flat x and y in world units, and the vertex count at the end of each part.
import { UNITS_PER_DEGREE } from "../../region/format.js";
import { boundsOf, worldX, worldY } from "../../region/world.js";
import { MISSING } from "../osm/tables.js";

/** Appends the known ones of OSM `positions`, from `from` up to `to`, to `coords` in world units. */
export const project = (positions, coords = [], from = 0, to = positions.length) => {
  for (let at = from; at < to; at += 2) {
    if (positions[at] === MISSING) continue;
    coords.push(worldX(positions[at] / UNITS_PER_DEGREE), worldY(positions[at + 1] / UNITS_PER_DEGREE));
  }
  return coords;
};

/** A way as a line, which breaks where nodes are missing; `starts` has each part's first index in the way. */
export const lineOf = positions => {
  const line = { coords: [], ends: [], starts: [] };
  for (let from = 0, to = 0; from < positions.length; from = to += 2) {
    while (to < positions.length && positions[to] !== MISSING) to += 2;
    if (to - from < 4) continue;
    line.starts.push(from / 2);
    line.ends.push(project(positions, line.coords, from, to).length / 2);
  }
  return line.ends.length > 0 ? line : null;
};

/** The area of a closed ring: positive when it runs clockwise on the map. */
export const ringArea = (coords, from = 0, to = coords.length / 2) => {
  const originX = coords[2 * from];
  let sum = 0;
  for (let at = 2 * from; at < 2 * to - 2; at += 2) {
    sum += (coords[at] + coords[at + 2] - 2 * originX) * (coords[at + 3] - coords[at + 1]);
  }
  return sum / 2;
};

const widestSpanAt = ({ coords, ends }, y) => {
  const crossings = [];
  let start = 0;
  for (const end of ends) {
    for (let at = 2 * start; at < 2 * end - 2; at += 2) {
      if (coords[at + 1] > y === coords[at + 3] > y) continue;
      const share = (y - coords[at + 1]) / (coords[at + 3] - coords[at + 1]);
      crossings.push(coords[at] + share * (coords[at + 2] - coords[at]));
    }
    start = end;
  }
  crossings.sort((a, b) => a - b);
  let widest = { x: coords[0], y, width: -1 };
  for (let at = 0; at < crossings.length; at += 2) {
    const width = crossings[at + 1] - crossings[at];
    if (width > widest.width) widest = { x: crossings[at] + width / 2, y, width };
  }
  return widest;
};

/** A point well inside an area: the middle of its widest span, with a preference for half height. */
export const pointInside = (area, shares = [0.5, 0.35, 0.65, 0.2, 0.8]) => {
  const { minY, maxY } = boundsOf(area.coords);
  const scored = shares.map(share => {
    const span = widestSpanAt(area, minY + share * (maxY - minY));
    return { ...span, score: span.width * (1 - 2 * Math.abs(share - 0.5)) };
  });
  return scored.reduce((best, span) => (span.score > best.score ? span : best));
};
