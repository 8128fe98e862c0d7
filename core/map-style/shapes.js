// SVG path data in points, all relative, so that a shape can be put anywhere by starting it with a move.

/** A circle around an offset from the anchor. */
export const circle = (radius, x = 0, y = 0) =>
  `m${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

/** A square with round corners around the anchor. */
export const plate = (side, corner = 1.6) => {
  const straight = side - 2 * corner;
  const turn = (dx, dy) => `a${corner} ${corner} 0 0 1 ${dx * corner} ${dy * corner}`;
  return (
    `m${-straight / 2} ${-side / 2}h${straight}${turn(1, 1)}v${straight}${turn(-1, 1)}` +
    `h${-straight}${turn(-1, -1)}v${-straight}${turn(1, -1)}z`
  );
};

export const filled = (d, fill) => ({ d, fill });
export const stroked = (d, stroke, strokeWidth) => ({ d, stroke, strokeWidth });
