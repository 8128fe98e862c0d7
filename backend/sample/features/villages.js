import { CELL_M, cellAt, cellsAround, gapM, makeField, pointOf, ramp } from "../grid.js";
import { createRandom } from "../random.js";
import { GAITS } from "./findPath.js";

const STREET = { highway: "residential" };
const STREET_GAIT = { ...GAITS.track, hairpinM: 60, strayM: 200 };
const STREET_SPACING_M = 105;
const PLOT_M = 26;

const villagesOf = ({ sites }) => Object.values(sites).filter(site => site.radiusM);

const isBuildable = ({ slopes, water, wet }, cell) => slopes[cell] < 24 && water[cell] < -25 && wet[cell] < 0.1;

/** Lays each village's streets, which branch off the roads and off one another. */
export const layStreets = (network, land) => {
  const random = createRandom(30);
  for (const { cell, point, radiusM } of villagesOf(land)) {
    const plots = cellsAround(point, radiusM).filter(plot => isBuildable(land, plot) && land.slopes[plot] < 17);
    const paved = [cell];
    for (let attempt = 0; attempt < radiusM / 7 && plots.length > 0; attempt++) {
      const end = plots[Math.floor(random() * plots.length)];
      if (paved.some(other => gapM(pointOf(other), pointOf(end)) < STREET_SPACING_M)) continue;
      paved.push(...network.lay([end, cell], STREET_GAIT, () => STREET));
    }
  }
};

// Points every few metres along a line, each with the line's direction.
function* walk(points, stepM) {
  let aheadM = 0;
  for (const [index, to] of points.slice(1).entries()) {
    const [from, lengthM] = [points[index], gapM(points[index], to)];
    const angle = Math.atan2(to[1] - from[1], to[0] - from[0]);
    for (; aheadM < lengthM; aheadM += stepM) yield { point: offset(from, angle, aheadM, 0), angle };
    aheadM -= lengthM;
  }
}

const offset = ([x, y], angle, aheadM, asideM) => [
  x + (aheadM * Math.cos(angle) - asideM * Math.sin(angle)) / CELL_M,
  y + (aheadM * Math.sin(angle) + asideM * Math.cos(angle)) / CELL_M,
];

const CORNERS = [
  [-0.5, -0.5],
  [0.5, -0.5],
  [0.5, 0.5],
  [-0.5, 0.5],
  [-0.5, -0.5],
];

/** Adds the houses along `ways`, and each village's church, bus stop and car park. Returns where houses stand. */
export const addBuildings = (osm, land, ways) => {
  const random = createRandom(31);
  const builtUp = makeField(() => 0);
  const villages = villagesOf(land);
  const roadside = ways.flatMap(({ points, tags }) => [...walk(points, 8)].map(spot => ({ ...spot, tags })));
  const houses = [];

  const build = (point, angle, tags, lengthM = 12 + 9 * random()) => {
    if (houses.some(house => gapM(house, point) < PLOT_M)) return false;
    const depthM = 9 + 4 * random();
    houses.push(point);
    osm.addWay(
      CORNERS.map(([ahead, aside]) => offset(point, angle, ahead * lengthM, aside * depthM)),
      tags
    );
    return true;
  };

  for (const site of Object.values(land.sites).filter(({ houses: count }) => count)) {
    for (let house = 0; house < site.houses; house++) {
      const angle = random() * 2 * Math.PI;
      build(offset(site.point, angle, house === 0 ? 0 : 30 + 50 * random(), 0), angle, { building: "yes" });
    }
  }

  for (const village of villages) {
    const awayM = ({ point }) => gapM(point, village.point);
    const nearby = roadside.filter(spot => awayM(spot) < village.radiusM * 1.5).sort((a, b) => awayM(a) - awayM(b));
    const streets = nearby.filter(({ tags }) => !["path", "track"].includes(tags.highway));
    const church = { building: village.tags.place === "village" ? "church" : "chapel", amenity: "place_of_worship" };
    const landmarks = [church, { amenity: "parking" }];
    osm.addNode(streets[Math.min(24, streets.length - 1)].point, { highway: "bus_stop" });
    for (const spot of streets) {
      const point = offset(spot.point, spot.angle, 0, (random() < 0.5 ? -1 : 1) * (17 + 36 * random() ** 2));
      const density = 0.02 + ramp(awayM(spot), village.radiusM * 1.25, village.radiusM * 0.4);
      if (random() > density || !isBuildable(land, cellAt(point))) continue;
      if (nearby.some(other => gapM(other.point, point) < 15)) continue;
      const landmark = awayM(spot) > (landmarks.length === 2 ? 45 : 110) ? landmarks[0] : undefined;
      if (!build(point, spot.angle, landmark ?? { building: "yes" }, landmark && 28)) continue;
      if (landmark) landmarks.shift();
      for (const cell of cellsAround(point, 38)) builtUp[cell] = 1;
    }
  }
  return builtUp;
};
