// Rock is drawn as broken strokes down the fall line and scree as trails of stones, both heavier in shade.
// Each mark belongs to a cell of a world-wide lattice, so the two tiles that share it draw the same.
import { noiseAt } from "../frame.js";
import * as mask from "../raster/mask.js";
import { coverStroke } from "../raster/marks.js";
import * as surface from "../raster/surface.js";
import { gradientAt, valueAt } from "./mesh.js";
import { FLAT_TONE } from "./relief.js";

const { paintMask } = mask;
const { GROUND, ground, SIZE } = surface;
const { ceil, max, min, sqrt } = Math;

const CELL_PX = 8;
const REACH_PX = 12;

const clamp = value => (value < 0 ? 0 : value >= SIZE ? SIZE - 1 : value | 0);

const isNear = (material, x, y) =>
  ground[clamp(y) * SIZE + clamp(x)] === material ||
  ground[clamp(y - 6) * SIZE + clamp(x - 6)] === material ||
  ground[clamp(y - 6) * SIZE + clamp(x + 6)] === material ||
  ground[clamp(y + 6) * SIZE + clamp(x - 6)] === material ||
  ground[clamp(y + 6) * SIZE + clamp(x + 6)] === material;

const rockMark = ({ x, y, downX: fallX, downY: fallY, steepness, darkness: shade, column, row }) => {
  // Strokes group into facets, which lean left into the shade or right into the light, as the sides of ribs do.
  const facet =
    noiseAt((column + (row >> 2) + (noiseAt(column, row, 7) < 0.3)) >> 1, (row + (column >> 1)) >> 2, 8) - 0.5;
  const darkness = max(0, shade + facet * 0.75 + 0.1);
  if (noiseAt(column, row, 2) > 0.3 + darkness * 1.3) return;
  const downX = fallX - fallY * facet * 0.55;
  const downY = fallY + fallX * facet * 0.55;
  const length = 3 + (2 + 4 * steepness) * noiseAt(column, row, 3) + 2 * steepness;
  const width = 0.8 + min(darkness, 0.9) * 1.35;
  const kink = (noiseAt(column, row, 5) - 0.5) * 2.5;
  const topX = x - downX * length * 0.7 - downY * kink;
  const topY = y - downY * length * 0.7 + downX * kink;
  coverStroke(topX, topY, x + downX * length, y + downY * length, width, 0.45);
  if (noiseAt(column, row, 6) > 0.45) return;
  // A ledge from the stroke's top makes a step in the rock.
  const side = facet < 0 ? 5 : -5;
  coverStroke(topX, topY, topX + downY * side + downX * 2, topY - downX * side + downY * 2, width, 0.6);
};

const screeMark = ({ x, y, downX, downY, darkness, column, row }) => {
  if (noiseAt(column, row, 2) > 0.5 + darkness * 0.55) return;
  const size = 1.4 + darkness * 0.6 + noiseAt(column, row, 3) ** 3 * 1.2;
  // The larger stones roll furthest.
  for (let stone = -1; stone <= 1; stone++) {
    if (stone < 0 && noiseAt(column, row, 4) > 0.35 + darkness) continue;
    const stoneX = x + downX * stone * 4.2;
    const stoneY = y + downY * stone * 4.2;
    coverStroke(stoneX, stoneY, stoneX, stoneY, size * (0.8 + stone * 0.2));
  }
};

const MARKS = { rock: rockMark, scree: screeMark };

/** Draws the texture of `rock` or `scree` wherever the ground is made of it. */
export const paintRockTexture = (name, mesh, tones, frame, { ink, opacity }) => {
  const material = GROUND[name];
  const pixelM = frame.metresPerPxAt(SIZE / 2);
  const beyond = ceil(REACH_PX / CELL_PX);
  for (let down = -beyond; down < SIZE / CELL_PX + beyond; down++) {
    for (let across = -beyond; across < SIZE / CELL_PX + beyond; across++) {
      if (!isNear(material, (across + 0.5) * CELL_PX, (down + 0.5) * CELL_PX)) continue;
      const column = frame.left / CELL_PX + across;
      const row = frame.top / CELL_PX + down;
      const x = (across + noiseAt(column, row, 0)) * CELL_PX;
      const y = (down + noiseAt(column, row, 1)) * CELL_PX;
      const { east, south } = gradientAt(mesh, x, y);
      const rise = sqrt(east * east + south * south);
      const isSloping = rise > 0;
      const tone = isSloping ? valueAt(mesh, tones, x, y) : FLAT_TONE;
      MARKS[name]({
        x,
        y,
        downX: isSloping ? -east / rise : 0,
        downY: isSloping ? -south / rise : 1,
        steepness: isSloping ? min(1, rise / pixelM) : 0,
        darkness: 1 - tone / 255,
        column,
        row,
      });
    }
  }
  paintMask(ink, opacity, material);
};
