import { pointOf } from "../grid.js";
import { DESCRIPTIONS, ROCK_ROUTES, SNOW_ROUTES, WALKS } from "../plan/tours.js";
import { APPROACHES, LIFTS, PISTES, ROADS, TRACKS } from "../plan/ways.js";
import { findPathVia, GAITS } from "./findPath.js";
import { relax, round, waver } from "./lines.js";
import { createNetwork } from "./network.js";
import { layStreets } from "./villages.js";

const SAC_SCALE = [
  "hiking",
  "mountain_hiking",
  "demanding_mountain_hiking",
  "alpine_hiking",
  "demanding_alpine_hiking",
  "difficult_alpine_hiking",
];
const TRACK = { highway: "track", tracktype: "grade2", sac_scale: "hiking" };

const cellsOf = (via, { sites }) => via.split(" ").map(key => sites[key].cell);

const routeTags = (route, name) => ({
  type: "route",
  route,
  name,
  ...(DESCRIPTIONS[name] && { description: DESCRIPTIONS[name] }),
});

const layTrail = (network, land, via, grade) => {
  const onGround = { highway: "path", ...(grade && { sac_scale: SAC_SCALE[grade - 1] }) };
  const onIce = { ...onGround, trail_visibility: "no" };
  const gait = grade >= 4 ? GAITS.alpine : GAITS.trail;
  return network.lay(cellsOf(via, land), gait, cell => (land.ice[cell] > 0 ? onIce : onGround));
};

/** Adds roads, streets, tracks and trails, and the walks along them. Returns the ways' `{ points, tags }`. */
export const addNetwork = (osm, land) => {
  const network = createNetwork(land);
  for (const { via, tags } of ROADS) network.lay(cellsOf(via, land), GAITS.road, () => tags);
  layStreets(network, land);
  for (const via of TRACKS) network.lay(cellsOf(via, land), GAITS.track, () => TRACK);
  const walks = WALKS.flatMap(walk => walk.stages ?? walk);
  const cells = new Map(walks.map(walk => [walk, layTrail(network, land, walk.via, walk.grade)]));
  for (const [via, grade] of APPROACHES) layTrail(network, land, via, grade);
  const ways = network.addTo(osm);

  const addWalk = walk =>
    osm.addRelation(walk.stages ? walk.stages.map(addWalk) : network.waysAlong(cells.get(walk)), {
      ...routeTags("hiking", walk.name),
      ...(walk.stages && { type: "superroute" }),
      ...(walk.ref && { ref: walk.ref }),
      network: "lwn",
    });
  WALKS.forEach(addWalk);
  return ways;
};

const traceOf = (via, gait, land) => findPathVia(land, cellsOf(via, land), gait).map(pointOf);

/** Adds the via ferratas and climbs. Returns their lines, which run over bare rock. */
export const addRockRoutes = (osm, land) =>
  ROCK_ROUTES.map(({ name, tags, via }) => {
    const points = traceOf(via, GAITS.rock, land);
    osm.addWay(round(waver(points, 14)), { ...tags, name });
    return points;
  });

/** Adds the tours on snow, which keep to no path. */
export const addSnowRoutes = (osm, land) => {
  for (const { name, tags, via } of SNOW_ROUTES) {
    const gait = ["hike", "sled"].includes(tags["piste:type"]) ? GAITS.track : GAITS.ski;
    const way = osm.addWay(round(relax(traceOf(via, gait, land))), tags);
    osm.addRelation([way], { ...routeTags("piste", name), ...tags });
  }
};

/** Adds lifts and pistes. Returns the pistes' lines, which are kept clear of forest. */
export const addSkiArea = (osm, land) => {
  for (const { via, tags } of LIFTS) osm.addWay(cellsOf(via, land).map(pointOf), tags);
  return PISTES.map(({ via, difficulty }) => {
    const points = relax(relax(traceOf(via, GAITS.ski, land)));
    osm.addWay(round(points), { "piste:type": "downhill", "piste:difficulty": difficulty });
    return points;
  });
};
