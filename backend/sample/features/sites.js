import { cellAt, cellsAround, gapM, pointAtKm, pointOf } from "../grid.js";
import { SITES } from "../plan/sites.js";

const SEARCH_M = 220;

const settle = ({ at, ground }, { heights, slopes, water, ice, wet }) => {
  const planned = pointAtKm(at);
  const merit = {
    highest: cell => heights[cell],
    level: cell =>
      -slopes[cell] -
      gapM(pointOf(cell), planned) / 25 -
      200 * wet[cell] -
      Math.max(0, water[cell] + 60, ice[cell] + 40),
  }[ground];
  if (!merit) return cellAt(planned);
  return cellsAround(planned, SEARCH_M).reduce((best, cell) => (merit(cell) > merit(best) ? cell : best));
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
  return sites;
};
