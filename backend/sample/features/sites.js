import { cellAt, cellsAround, gapM, pointAtKm, pointOf } from "../grid.js";
import { VALLEYS } from "../plan/landscape.js";
import { SITES } from "../plan/sites.js";
import { verticesOf } from "../terrain/skeleton.js";
import { round } from "./lines.js";

const SEARCH_M = 220;

const highestOf = (cells, heights) => cells.reduce((best, cell) => (heights[cell] > heights[best] ? cell : best));

// Of the parallel lines across a ridge, the one whose top is lowest leads over the saddle.
const saddleNear = ([x, y], [dx, dy], heights) => {
  const steps = Array.from({ length: 25 }, (_, step) => step - 12);
  const crossings = steps.map(aside =>
    steps.map(ahead => cellAt([x + ahead * dx + aside * dy, y + ahead * dy + aside * dx]))
  );
  return crossings.map(cells => highestOf(cells, heights)).sort((a, b) => heights[a] - heights[b])[0];
};

const settle = ({ at, ground, crossing }, { heights, slopes, water, ice, wet }) => {
  const planned = pointAtKm(at);
  if (crossing) return saddleNear(planned, crossing, heights);
  if (ground === "highest") return highestOf(cellsAround(planned, SEARCH_M), heights);
  if (ground !== "level") return cellAt(planned);
  const drawback = cell =>
    slopes[cell] + gapM(pointOf(cell), planned) / 25 + 200 * wet[cell] + Math.max(0, water[cell] + 60, ice[cell] + 40);
  return cellsAround(planned, SEARCH_M).reduce((best, cell) => (drawback(cell) < drawback(best) ? cell : best));
};

/** Adds the named places. Returns the plan's sites, each with its `cell` and `point`. */
export const addSites = (osm, land) => {
  const sites = {};
  for (const [key, site] of Object.entries(SITES)) {
    const cell = settle(site, land);
    sites[key] = { ...site, cell, point: pointOf(cell) };
    const ele = site.hasEle && { ele: land.heights[cell].toFixed(0) };
    if (site.tags) osm.addNode(pointOf(cell), { ...site.tags, ...ele });
  }
  for (const { name, line } of VALLEYS) if (name) osm.addWay(round(verticesOf(line)), { natural: "valley", name });
  return sites;
};
