import { boundsOf, boundsTouch } from "./world.js";

const STRETCH_VERTICES = 32;

/** The bounds of each ring of a large area, and of each short stretch of the ring. */
export const indexRings = ({ coords, ends }) =>
  ends.map((end, ring) => {
    const start = ring === 0 ? 0 : ends[ring - 1];
    const stretches = [];
    for (let from = start; from < end - 1; from += STRETCH_VERTICES) {
      const to = Math.min(from + STRETCH_VERTICES, end - 1);
      stretches.push({ from, to, ...boundsOf(coords, from, to + 1) });
    }
    return { ...boundsOf(coords, start, end), start, stretches };
  });

const sidesBeyond = (stretch, view) =>
  (stretch.maxX < view.minX ? 1 : 0) |
  (stretch.minX > view.maxX ? 2 : 0) |
  (stretch.maxY < view.minY ? 4 : 0) |
  (stretch.minY > view.maxY ? 8 : 0);

/**
 * An area with the same fill and outline inside `view`, and few vertices outside it. Stretches that all lie beyond
 * one side of the view become one straight edge, which lies beyond that side too, so no new edge can be seen.
 */
export const trimArea = (coords, rings, view) => {
  const kept = [];
  const ends = [];
  for (const ring of rings) {
    if (!boundsTouch(ring, view)) continue;
    kept.push(coords[2 * ring.start], coords[2 * ring.start + 1]);
    let sharedSides = 0;
    for (const stretch of ring.stretches) {
      const sides = sidesBeyond(stretch, view);
      if (sides & sharedSides) kept.length -= 2;
      sharedSides = sides & sharedSides || sides;
      for (let at = sides ? stretch.to : stretch.from + 1; at <= stretch.to; at++) {
        kept.push(coords[2 * at], coords[2 * at + 1]);
      }
    }
    ends.push(kept.length / 2);
  }
  return { coords: new Int32Array(kept), ends };
};
