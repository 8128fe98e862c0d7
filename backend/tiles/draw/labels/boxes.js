// A label takes up boxes `[left, top, right, bottom]`, in pixels.

export const boxAround = (x, y, halfWidth, halfHeight = halfWidth) => [
  x - halfWidth,
  y - halfHeight,
  x + halfWidth,
  y + halfHeight,
];

export const grown = ([left, top, right, bottom], by) => [left - by, top - by, right + by, bottom + by];

export const overlaps = (a, b) => a[0] < b[2] && a[2] > b[0] && a[1] < b[3] && a[3] > b[1];

/** The smallest box that holds all the boxes. */
export const hullOf = boxes => {
  const hull = [Infinity, Infinity, -Infinity, -Infinity];
  for (const box of boxes) {
    hull[0] = Math.min(hull[0], box[0]);
    hull[1] = Math.min(hull[1], box[1]);
    hull[2] = Math.max(hull[2], box[2]);
    hull[3] = Math.max(hull[3], box[3]);
  }
  return hull;
};

/** A box for each character of text that is turned or curved. */
export const boxesOfRun = ({ shaped, places }) => places.map(({ x, y }) => boxAround(x, y, shaped.size * 0.52));

export const holds = (box, x, y) => x >= box[0] && y >= box[1] && x <= box[2] && y <= box[3];

export const encloses = (outer, inner) => holds(outer, inner[0], inner[1]) && holds(outer, inner[2], inner[3]);

/** A box in pixels of the world, counted from a frame's corner. */
export const inFrame = (box, { left, top }) => [box[0] - left, box[1] - top, box[2] - left, box[3] - top];
