// Icons and patterns are drawn by Skia once, and copied from then on.
import { createCanvas, Path2D } from "@napi-rs/canvas";
import { blend, pixels, PX_PER_POINT, SIZE } from "./surface.js";

const spritesByShape = new WeakMap();

const drawPaths = (context, paths) => {
  for (const { d, fill, stroke, strokeWidth } of paths) {
    const path = new Path2D(`M0 0${d}`);
    if (fill) Object.assign(context, { fillStyle: fill }).fill(path);
    if (stroke) Object.assign(context, { strokeStyle: stroke, lineWidth: strokeWidth }).stroke(path);
  }
};

const renderSprite = (side, zoom, paths) => {
  const context = createCanvas(side, side).getContext("2d");
  context.setTransform(zoom, 0, 0, zoom, side / 2, side / 2);
  Object.assign(context, { lineJoin: "round", lineCap: "round" });
  drawPaths(context, paths);
  const words = new Uint32Array(context.getImageData(0, 0, side, side).data.slice().buffer);
  return {
    side,
    rgb: Int32Array.from(words, word => word & 0xffffff),
    alpha: Uint16Array.from(words, word => (word >>> 24) + (word >>> 31)),
  };
};

const remembered = (shape, key, render) => {
  if (!spritesByShape.has(shape)) spritesByShape.set(shape, new Map());
  const sprites = spritesByShape.get(shape);
  if (!sprites.has(key)) sprites.set(key, render());
  return sprites.get(key);
};

/** One repeat of a style's pattern. */
export const patternSprite = pattern =>
  remembered(pattern, 1, () => renderSprite(pattern.size * PX_PER_POINT, PX_PER_POINT, pattern.paths));

/** A style's icon, enlarged by `growth`, on a halo. */
export const iconSprite = (icon, growth, haloColor) =>
  remembered(icon, growth, () => {
    const halo = icon.paths.map(({ d, strokeWidth = 0 }) => ({ d, stroke: haloColor, strokeWidth: strokeWidth + 1.4 }));
    const zoom = growth * PX_PER_POINT;
    return renderSprite(2 * Math.ceil((icon.radius + 2) * zoom), zoom, [...halo, ...icon.paths]);
  });

/** Draws a sprite centred on a whole pixel position. */
export const paintSprite = ({ side, rgb, alpha }, centreX, centreY) => {
  const left = centreX - side / 2;
  const top = centreY - side / 2;
  for (let y = Math.max(0, top); y < Math.min(SIZE, top + side); y++) {
    for (let x = Math.max(0, left); x < Math.min(SIZE, left + side); x++) {
      const source = (y - top) * side + x - left;
      pixels[y * SIZE + x] = blend(pixels[y * SIZE + x], rgb[source], alpha[source]);
    }
  }
};
