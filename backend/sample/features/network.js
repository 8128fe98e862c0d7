import { cellsAround, pointOf } from "../grid.js";
import { findPathVia } from "./findPath.js";
import { round, waver } from "./lines.js";

// A new way joins an old one or keeps its distance, and so never runs right beside it.
const VERGE_M = 45;
const VERGE_COST = 6;

/** The roads and paths as one connected network, in which ways that meet share a node. */
export const createNetwork = land => {
  const links = new Map();
  const stops = new Set();
  const obstacles = land.obstacles.slice();

  const join = (from, to, link) => links.set(from, (links.get(from) ?? new Map()).set(to, link));

  /** Lays a way through some cells and returns all its cells. New stretches get `tagsAt(cell)`. */
  const lay = (via, gait, tagsAt) => {
    const cells = [via[0]];
    for (const stop of via.slice(1)) {
      for (const cell of findPathVia({ ...land, obstacles }, [cells.at(-1), stop], gait, links).slice(1)) {
        const previous = cells.at(-1);
        // A way that touches a stop and comes straight back only passes by.
        if (cell === cells.at(-2)) cells.pop();
        else cells.push(cell);
        if (links.get(previous)?.has(cell)) continue;
        const link = { tags: tagsAt(cell) };
        join(previous, cell, link);
        join(cell, previous, link);
      }
    }
    for (const near of cells.flatMap(cell => cellsAround(pointOf(cell), VERGE_M))) obstacles[near] = VERGE_COST;
    via.forEach(cell => stops.add(cell));
    return cells;
  };

  const endsWay = cell => {
    const [first, second, third] = links.get(cell).values();
    return stops.has(cell) || !second || third || first.tags !== second.tags;
  };

  /** Adds the network, cut into ways at each junction and change of tags. Returns the ways' `{ points, tags }`. */
  const addTo = osm => {
    const ways = [];
    for (const start of [...links.keys()].filter(endsWay)) {
      for (const [second, { tags, way: added }] of links.get(start)) {
        if (added) continue;
        const cells = [start, second];
        while (!endsWay(cells.at(-1)))
          cells.push([...links.get(cells.at(-1)).keys()].find(cell => cell !== cells.at(-2)));
        const points = round(waver(cells.map(pointOf), tags.highway === "path" ? 6 : 2));
        const way = osm.addWay(points, tags);
        cells.slice(1).forEach((cell, index) => (links.get(cells[index]).get(cell).way = way));
        ways.push({ points, tags });
      }
    }
    return ways;
  };

  /** The ways along cells from `lay`, as a relation's members. Call it after `addTo`. */
  const waysAlong = cells => [...new Set(cells.slice(1).map((cell, index) => links.get(cells[index]).get(cell).way))];

  return { lay, addTo, waysAlong };
};
