import { makeField, pointOf } from "../grid.js";
import { STREAM_NAMES } from "../plan/landscape.js";
import { relax, runsOf, thin } from "./lines.js";

// In cells drained.
const SOURCE = 350;
const STREAM = 900;
const ALL_YEAR = 2200;
const RIVER = 60_000;

// Each course follows the largest feeder up from its mouth. Larger courses come first.
const coursesOf = ({ downstream, catchment }) => {
  const mainFeeder = new Map();
  const wet = [...catchment.keys()].filter(cell => catchment[cell] >= SOURCE);
  wet.sort((a, b) => catchment[b] - catchment[a]);
  const mouths = wet.filter(cell => {
    if (downstream[cell] < 0 || mainFeeder.has(downstream[cell])) return catchment[cell] >= STREAM;
    mainFeeder.set(downstream[cell], cell);
    return false;
  });
  return mouths.map(mouth => {
    const cells = downstream[mouth] < 0 ? [mouth] : [downstream[mouth], mouth];
    while (mainFeeder.has(cells.at(-1))) cells.push(mainFeeder.get(cells.at(-1)));
    return cells.reverse();
  });
};

/** Adds the streams, each drawn downhill. Returns a field that is 1 in their beds, and less in those that fall dry. */
export const addStreams = (osm, terrain) => {
  const { catchment, ice, water } = terrain;
  const drawnAt = new Map();
  coursesOf(terrain).forEach((cells, rank) => {
    const points = relax(relax(cells.map(cell => drawnAt.get(cell) ?? pointOf(cell))));
    cells.forEach((cell, index) => drawnAt.set(cell, points[index]));
    for (const run of runsOf(cells, cell => ice[cell] < 10 && water[cell] < 20).filter(run => run.length > 3)) {
      const flow = catchment[run.at(-2)];
      const line = run.map(cell => drawnAt.get(cell));
      osm.addWay(thin(line, 0.1), {
        waterway: rank === 0 && flow > RIVER ? "river" : "stream",
        ...(flow < ALL_YEAR ? { intermittent: "yes" } : STREAM_NAMES[rank] && { name: STREAM_NAMES[rank] }),
      });
    }
  });
  return makeField((x, y, cell) =>
    catchment[cell] >= SOURCE && ice[cell] < 0 ? Math.min(1, catchment[cell] / ALL_YEAR) : 0
  );
};
