/**
 * The least and greatest x, between `row` and `row + 1`, of the ground within `radius` of a segment; null if none.
 * That ground is convex, so its extremes lie on one of the two end circles or the two long sides.
 */
export const corridorSpan = (from, to, radius, row) => {
  const reached = [];

  for (const [x, y] of [from, to]) {
    const gap = Math.max(0, row - y, y - row - 1);
    if (gap > radius) continue;
    const halfChord = Math.sqrt(radius * radius - gap * gap);
    reached.push(x - halfChord, x + halfChord);
  }

  const dx = to[0] - from[0];
  const dy = to[1] - from[1];
  if (dy !== 0) {
    const scale = radius / Math.hypot(dx, dy);
    for (const side of [scale, -scale]) {
      for (const edge of [row, row + 1]) {
        const along = (edge - from[1] - dx * side) / dy;
        if (along >= 0 && along <= 1) reached.push(from[0] - dy * side + dx * along);
      }
    }
  }

  return reached.length > 0 ? [Math.min(...reached), Math.max(...reached)] : null;
};
