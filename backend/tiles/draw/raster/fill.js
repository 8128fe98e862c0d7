// Anti-aliased polygon filling by signed area. Edges add to the cells that they cross, and a sweep over just those
// cells gives spans of equal coverage, so the cost follows the outline's length rather than the area.
import * as surface from "./surface.js";

const { blend, ground, inkOf, pixels, SIZE } = surface;

const WORDS_PER_ROW = SIZE / 32 + 1;
const STRIDE = WORDS_PER_ROW * 32;
const LONG_SPAN = 24;
// Whole numbers add up exactly, so nothing is left over to the right of a polygon.
const ONE = 1 << 16;

const cells = new Int32Array(STRIDE * SIZE);
const usedCells = new Int32Array(WORDS_PER_ROW * SIZE);
const spanStore = new Int32Array(SIZE * SIZE * 3);

const addCell = (cell, amount) => {
  cells[cell] += amount;
  usedCells[cell >> 5] |= 1 << (cell & 31);
};

const addCrossing = (cell, height, middle) => {
  const right = (height * middle) | 0;
  addCell(cell, height - right);
  addCell(cell + 1, right);
};

const addShallowCrossing = (rowStart, left, right, height) => {
  const perPixel = height / (right - left);
  let done = left < 0 ? (-left * perPixel) | 0 : 0;
  if (done !== 0) addCell(rowStart, done);
  for (let column = left < 0 ? 0 : left | 0; column < right && column < SIZE; column++) {
    const from = column > left ? column : left;
    const to = column + 1 < right ? column + 1 : right;
    const reached = to === right ? height : ((to - left) * perPixel) | 0;
    addCrossing(rowStart + column, reached - done, (from + to) / 2 - column);
    done = reached;
  }
};

const addDownwardEdge = (x0, y0, x1, y1, sign) => {
  const slant = (x1 - x0) / (y1 - y0);
  const bottom = y1 < SIZE ? y1 : SIZE;
  let y = y0 > 0 ? y0 : 0;
  let x = x0 + (y - y0) * slant;
  for (let row = y | 0; row < bottom; row++) {
    const nextY = row + 1 < bottom ? row + 1 : bottom;
    const nextX = x0 + (nextY - y0) * slant;
    const height = (((nextY * ONE) | 0) - ((y * ONE) | 0)) * sign;
    const left = x < nextX ? x : nextX;
    const right = x < nextX ? nextX : x;
    if (right <= 0) addCell(row * STRIDE, height);
    else if (left < SIZE) {
      const column = left | 0;
      if (left >= 0 && right <= column + 1) addCrossing(row * STRIDE + column, height, (left + right) / 2 - column);
      else addShallowCrossing(row * STRIDE, left, right, height);
    }
    x = nextX;
    y = nextY;
  }
};

const addRings = ({ coords, ends }, { scale, left, top }) => {
  let start = 0;
  for (let ring = 0; ring < ends.length; ring++) {
    const end = ends[ring] * 2;
    let x0 = coords[end - 2] * scale - left;
    let y0 = coords[end - 1] * scale - top;
    for (let at = start; at < end; at += 2) {
      const x1 = coords[at] * scale - left;
      const y1 = coords[at + 1] * scale - top;
      if (x0 < SIZE || x1 < SIZE) {
        if (y0 < y1 && y1 > 0 && y0 < SIZE) addDownwardEdge(x0, y0, x1, y1, 1);
        else if (y1 < y0 && y0 > 0 && y1 < SIZE) addDownwardEdge(x1, y1, x0, y0, -1);
      }
      x0 = x1;
      y0 = y1;
    }
    start = end;
  }
};

const sweep = () => {
  let length = 0;
  for (let row = 0; row < SIZE; row++) {
    let sum = 0;
    let alpha = 0;
    let from = 0;
    for (let word = 0; word < WORDS_PER_ROW; word++) {
      let bits = usedCells[row * WORDS_PER_ROW + word];
      if (bits === 0) continue;
      usedCells[row * WORDS_PER_ROW + word] = 0;
      for (; bits !== 0; bits &= bits - 1) {
        const column = word * 32 + 31 - Math.clz32(bits & -bits);
        sum += cells[row * STRIDE + column];
        cells[row * STRIDE + column] = 0;
        const size = ((sum < 0 ? -sum : sum) + 128) >> 8;
        const nextAlpha = size > 256 ? 256 : size;
        if (nextAlpha === alpha) continue;
        if (alpha > 0) {
          spanStore[length++] = row * SIZE + from;
          spanStore[length++] = row * SIZE + column;
          spanStore[length++] = alpha;
        }
        alpha = nextAlpha;
        from = column;
      }
    }
    if (alpha > 0 && from < SIZE) {
      spanStore[length++] = row * SIZE + from;
      spanStore[length++] = (row + 1) * SIZE;
      spanStore[length++] = alpha;
    }
  }
  return spanStore.subarray(0, length);
};

/** The union of areas as spans `[first pixel, end pixel, alpha, ...]`, valid until the next call. */
export const spansOf = (areas, frame) => {
  for (const area of areas) addRings(area, frame);
  return sweep();
};

/** Fills spans with a colour. */
export const paintSpans = (spans, color) => {
  const { rgb, alpha: opacity } = inkOf(color);
  for (let at = 0; at < spans.length; at += 3) {
    const start = spans[at];
    const end = spans[at + 1];
    const alpha = (spans[at + 2] * opacity) >> 8;
    if (alpha < 256) for (let index = start; index < end; index++) pixels[index] = blend(pixels[index], rgb, alpha);
    else if (end - start > LONG_SPAN) pixels.fill(rgb, start, end);
    else for (let index = start; index < end; index++) pixels[index] = rgb;
  }
};

/** Records what the ground under spans is made of. */
export const markGround = (spans, material) => {
  for (let at = 0; at < spans.length; at += 3) {
    if (spans[at + 2] < 128) continue;
    for (let index = spans[at], end = spans[at + 1]; index < end; index++) ground[index] = material;
  }
};

/** Fills spans with a repeating sprite whose side is a power of two. */
export const paintPattern = (spans, { side, rgb, alpha }) => {
  const wrap = side - 1;
  for (let at = 0; at < spans.length; at += 3) {
    const rowStart = (((spans[at] / SIZE) | 0) & wrap) * side;
    const strength = spans[at + 2];
    for (let index = spans[at], end = spans[at + 1]; index < end; index++) {
      const source = rowStart + (index & wrap);
      if (alpha[source] !== 0) pixels[index] = blend(pixels[index], rgb[source], (alpha[source] * strength) >> 8);
    }
  }
};
