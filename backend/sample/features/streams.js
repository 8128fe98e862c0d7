import { cellsAround, makeField, pointOf } from "../grid.js";
import { VALLEYS } from "../plan/landscape.js";
import { verticesOf } from "../terrain/skeleton.js";
import { relax, runsOf, thin, waver } from "./lines.js";

// In cells drained.
const SOURCE = 350;
const STREAM = 900;
const ALL_YEAR = 2200;
const RIVER = 200_000;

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

// A valley's stream is the largest one near its second vertex.
const namedCells = ({ catchment }) =>
  VALLEYS.filter(({ stream }) => stream).map(({ stream, line }) => {
    const [cell] = cellsAround(verticesOf(line)[1], 250).sort((a, b) => catchment[b] - catchment[a]);
    return { cell, name: stream };
  });

/** Adds the streams, each drawn downhill. Returns a field that is 1 in their beds, and less in those that fall dry. */
export const addStreams = (osm, terrain) => {
  const { catchment, ice, water } = terrain;
  const names = namedCells(terrain);
  const drawnAt = new Map();
  coursesOf(terrain).forEach((cells, rank) => {
    const { name } = names.find(({ cell }) => cells.slice(0, -1).includes(cell)) ?? {};
    const points = relax(
      relax(
        waver(
          cells.map(cell => drawnAt.get(cell) ?? pointOf(cell)),
          6
        )
      )
    );
    cells.forEach((cell, index) => drawnAt.set(cell, points[index]));
    if (rank % 5 === 4 && terrain.heights[cells[0]] < 2400) osm.addNode(points[0], { natural: "spring" });
    for (const run of runsOf(cells, cell => ice[cell] < 10 && water[cell] < 20).filter(run => run.length > 3)) {
      const flow = catchment[run.at(-2)];
      const line = run.map(cell => drawnAt.get(cell));
      osm.addWay(thin(line, 0.1), {
        waterway: flow > RIVER ? "river" : "stream",
        ...(flow < ALL_YEAR ? { intermittent: "yes" } : name && { name }),
      });
    }
  });
  return makeField((x, y, cell) =>
    catchment[cell] >= SOURCE && ice[cell] < 0 ? Math.min(1, catchment[cell] / ALL_YEAR) : 0
  );
};
