import simplify from "simplify-js";
import { CELL_M } from "../grid.js";
import { createNoise } from "../random.js";

/** A line without the points that lie within `tolerance` cells of it. */
export const thin = (points, tolerance) =>
  simplify(
    points.map(([x, y]) => ({ x, y })),
    tolerance,
    true
  ).map(({ x, y }) => [x, y]);

const between = (from, to, share) => from.map((value, axis) => value + (to[axis] - value) * share);

const cutCorners = points => [
  points[0],
  ...points.slice(1).flatMap((to, index) => [0.25, 0.75].map(share => between(points[index], to, share))),
  points.at(-1),
];

/** A line with rounded bends and the same ends. */
export const round = points => thin(cutCorners(cutCorners(points)), 0.05);

/** A line without the grid's stair steps, with the same ends and as many points. */
export const relax = points =>
  points.map((point, index) =>
    index === 0 || index === points.length - 1
      ? point
      : between(point, between(points[index - 1], points[index + 1], 0.5), 0.6)
  );

const SWAY = [createNoise(50, 130), createNoise(51, 130)];

/** A line that sways by up to `reachM` as a trodden path does, with the same ends. */
export const waver = (points, reachM) =>
  points.map((point, index) =>
    index === 0 || index === points.length - 1
      ? point
      : SWAY.map((noise, axis) => point[axis] + (noise(...point) * reachM) / CELL_M)
  );

/** The longest runs of neighbouring items that pass a test. */
export const runsOf = (items, passes) => {
  const runs = [[]];
  items.forEach((item, index) => (passes(item, index) ? runs.at(-1).push(item) : runs.push([])));
  return runs.filter(run => run.length > 0);
};
