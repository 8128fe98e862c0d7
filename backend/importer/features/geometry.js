// Geometry is `{ coords, ends }`: flat x and y in world units, and the vertex count at the end of each part.
import { mercatorX, mercatorY } from "#core/geo/mercator.js";
import { UNITS_PER_DEGREE } from "../../region/format.js";
import { WORLD, boundsOf } from "../../region/world.js";
import { MISSING } from "../osm/tables.js";

// Over 0.0016 degrees Mercator is straight to a thirtieth of a unit, and a table is ten times faster than a logarithm.
const BAND_UNITS = 2 ** 14;
const SOUTH_POLE = -90 * UNITS_PER_DEGREE;
const bandEdges = new Float64Array(Math.ceil((-2 * SOUTH_POLE) / BAND_UNITS) + 1);
const bandEdge = band => (bandEdges[band] ||= mercatorY((SOUTH_POLE + band * BAND_UNITS) / UNITS_PER_DEGREE) * WORLD);

const projectLat = lat => {
  const band = Math.floor((lat - SOUTH_POLE) / BAND_UNITS);
  const south = bandEdge(band);
  return (south + (bandEdge(band + 1) - south) * ((lat - SOUTH_POLE) / BAND_UNITS - band) + 0.5) | 0;
};

const projectLon = lon => (mercatorX(lon / UNITS_PER_DEGREE) * WORLD + 0.5) | 0;

/** Appends the known ones of OSM `positions`, from `from` up to `to`, to `coords` in world units. */
export const project = (positions, coords = [], from = 0, to = positions.length) => {
  for (let at = from; at < to; at += 2) {
    if (positions[at] === MISSING) continue;
    coords.push(projectLon(positions[at]), projectLat(positions[at + 1]));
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
