import { SIZE } from "../raster/surface.js";

const CELL_PX = 8;

/** How much it matters when text covers each kind of feature. */
export const CLUTTER_WEIGHTS = new Map([
  ...["trail", "ferrata", "skiTour"].map(kind => [kind, 4]),
  ...["track", "piste", "cableCar", "chairLift", "dragLift", "rail", "water", "cliff"].map(kind => [kind, 2]),
  ...["motorway", "mainRoad", "linkRoad", "minorRoad", "street", "lane", "river"].map(kind => [kind, 2]),
  ...["stream", "building", "footway", "countryBorder"].map(kind => [kind, 1]),
]);

/** A coarse picture of what lies in a frame and its margin, for putting text where it hides least. */
export const mapClutter = (features, { scale, left, top }, marginPx = 0) => {
  const side = (SIZE + 2 * marginPx) / CELL_PX;
  const cells = new Uint8Array(side * side);
  const zoom = scale / CELL_PX;
  const originX = (left - marginPx) / CELL_PX;
  const originY = (top - marginPx) / CELL_PX;

  const raise = (x, y, weight) => {
    const at = (y | 0) * side + (x | 0);
    if (x >= 0 && y >= 0 && x < side && y < side && cells[at] < weight) cells[at] = weight;
  };

  const addOutline = ({ coords, ends }, weight) => {
    for (let part = 0, start = 0; part < ends.length; start = ends[part++] * 2) {
      for (let at = start + 2; at < ends[part] * 2; at += 2) {
        const x = coords[at - 2] * zoom - originX;
        const y = coords[at - 1] * zoom - originY;
        const dx = coords[at] * zoom - originX - x;
        const dy = coords[at + 1] * zoom - originY - y;
        const reach = Math.max(Math.abs(dx), Math.abs(dy));
        if (x < -reach || y < -reach || x > side + reach || y > side + reach) continue;
        const steps = (reach | 0) + 1;
        for (let step = 0; step < steps; step++) raise(x + (dx * step) / steps, y + (dy * step) / steps, weight);
      }
    }
  };

  for (const feature of features) {
    const weight = CLUTTER_WEIGHTS.get(feature.kind);
    if (weight) addOutline(feature, weight);
  }

  const eachCell = (box, visit) => {
    const cellAt = px => Math.max(0, Math.min(side - 1, Math.floor((px + marginPx) / CELL_PX)));
    const [fromX, fromY, toX, toY] = box.map(cellAt);
    for (let y = fromY; y <= toY; y++) for (let x = fromX; x <= toX; x++) visit(y * side + x);
  };

  return {
    /** Marks a box, in the frame's pixels, as taken. */
    add: (box, weight) => eachCell(box, at => (cells[at] = Math.max(cells[at], weight))),
    /** The weight of what lies in a box. */
    within: box => {
      let sum = 0;
      eachCell(box, at => (sum += cells[at]));
      return sum;
    },
  };
};
