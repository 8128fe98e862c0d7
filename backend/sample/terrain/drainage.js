import FlatQueue from "flatqueue";
import { widthOf } from "../grid.js";

const LEAST_FALL_M = 0.002;

/**
 * Raises the hollows in `heights` until water runs from every cell to the edge, and says how it runs:
 * `downstream` is each cell's next cell (-1 at the edge), `catchment` counts the cells that drain through it, and
 * `order` lists the cells from low to high. Chance sways the choice of way, or streams would follow the grid's lines.
 */
export const drain = (heights, random) => {
  const width = widthOf(heights);
  const offsets = [-1, 1, -width, width, -width - 1, -width + 1, width - 1, width + 1];
  const downstream = new Int32Array(heights.length).fill(-1);
  const order = new Int32Array(heights.length);
  const isEdge = new Uint8Array(heights.length).fill(1, 0, width).fill(1, -width);
  for (let cell = width; cell < heights.length; cell += width) isEdge.fill(1, cell - 1, cell + 1);
  const isQueued = isEdge.slice();
  const queue = new FlatQueue();
  isEdge.forEach((edge, cell) => edge && queue.push(cell, heights[cell]));

  for (let rank = 0; rank < order.length; rank++) {
    const cell = (order[rank] = queue.pop());
    let steepest = 0;
    for (let side = 0; side < 8; side++) {
      const next = cell + offsets[side];
      if (isQueued[next] === 0) {
        isQueued[next] = 1;
        heights[next] = Math.max(heights[next], heights[cell] + LEAST_FALL_M);
        queue.push(next, heights[next]);
      } else if (!isEdge[cell] && heights[next] < heights[cell]) {
        const fall = (heights[cell] - heights[next]) * (side < 4 ? 1 : Math.SQRT1_2) * (0.6 + random());
        if (fall > steepest) [steepest, downstream[cell]] = [fall, next];
      }
    }
  }

  const catchment = new Float32Array(heights.length).fill(1);
  for (let rank = order.length - 1; rank >= 0; rank--) {
    if (downstream[order[rank]] >= 0) catchment[downstream[order[rank]]] += catchment[order[rank]];
  }
  return { downstream, catchment, order };
};
