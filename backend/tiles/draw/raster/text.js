// Each glyph is turned into a distance field once. That one picture serves every size, angle and halo.
import { createRequire } from "node:module";
import TinySDF from "@mapbox/tiny-sdf";
import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
import { LRUCache } from "lru-cache";
import * as mask from "./mask.js";
import * as surface from "./surface.js";

const { cover, paintMask } = mask;
const { SIZE } = surface;
const { abs, max, min } = Math;

const FONT_FILES = { regular: "500Medium", italic: "500Medium_Italic", semibold: "600SemiBold", bold: "700Bold" };
const EM = 48;
const BUFFER = 10;
const RADIUS = 16;
const CUTOFF = 0.25;
const EDGE_VALUE = 255 * (1 - CUTOFF);
// From the baseline to the middle of a line of text, in ems.
const MIDDLE = 0.31;

class SkiaSdf extends TinySDF {
  _createCanvas(size) {
    return createCanvas(size, size);
  }
}

const loadFont = name => {
  const file = `@expo-google-fonts/source-sans-3/${FONT_FILES[name]}/SourceSans3_${FONT_FILES[name]}.ttf`;
  const fontFamily = `map-${name}`;
  GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(file), fontFamily);
  const sdf = new SkiaSdf({ fontSize: EM, buffer: BUFFER, radius: RADIUS, cutoff: CUTOFF, fontFamily });
  const widths = new LRUCache({ max: 20_000, memoMethod: text => sdf.ctx.measureText(text).width });
  const glyphs = new LRUCache({
    max: 1000,
    memoMethod: character => {
      sdf.ctx.reset();
      sdf.ctx.font = `${EM}px ${fontFamily}`;
      return sdf.draw(character);
    },
  });
  return { widths, glyphs };
};

const fonts = {};
const fontOf = name => (fonts[name] ??= loadFont(name));

const setLine = (text, font, spacing) => {
  const { widths } = fontOf(font);
  const characters = [...text];
  let pen = 0;
  const middles = characters.map((character, at) => {
    const advance = widths.memo(character);
    const next = characters[at + 1];
    const middle = (pen + advance / 2) / EM;
    // Kerning is what a pair lacks of its two widths; a ligature's saving is not wanted.
    const isKerned = next !== undefined && character !== "f";
    pen += isKerned ? widths.memo(character + next) - widths.memo(next) : advance;
    if (next !== undefined) pen += spacing * EM;
    return middle;
  });
  return { characters, middles, width: pen / EM };
};

const setLines = new LRUCache({ max: 4000 });

/** Text set in one line: its width, and the middle of each character. `size` is in pixels, `spacing` in ems. */
export const shapeText = (text, { font, size, spacing = 0 }) => {
  const key = `${font} ${spacing} ${text}`;
  let line = setLines.get(key);
  if (!line) setLines.set(key, (line = setLine(text, font, spacing)));
  return {
    font,
    size,
    characters: line.characters,
    middles: line.middles.map(middle => middle * size),
    width: line.width * size,
  };
};

/** Shaped text on a straight line through its centre, as a run for `paintText`. */
export const straightRun = (shaped, color, x, y, cos = 1, sin = 0) => ({
  shaped,
  color,
  places: shaped.middles.map(middle => {
    const offset = middle - shaped.width / 2;
    return { x: x + offset * cos, y: y + offset * sin, cos, sin };
  }),
});

const coverGlyph = (glyph, size, x, y, cos, sin, spread) => {
  const { data, width, height } = glyph;
  const zoom = size / EM;
  // The field's position of the glyph's middle, and the part of the field that can get ink.
  const originU = glyph.glyphAdvance / 2 - glyph.glyphLeft + BUFFER - 0.5;
  const originV = glyph.glyphTop + BUFFER - MIDDLE * EM - 0.5;
  const inset = max(0, BUFFER - (spread + 1) / zoom);
  const maxU = width - 1 - inset;
  const maxV = height - 1 - inset;
  const offsetU = ((width - 1) / 2 - originU) * zoom;
  const offsetV = ((height - 1) / 2 - originV) * zoom;
  const halfU = ((maxU - inset) / 2) * zoom;
  const halfV = ((maxV - inset) / 2) * zoom;
  const centreX = x + offsetU * cos - offsetV * sin;
  const centreY = y + offsetU * sin + offsetV * cos;
  const reachX = halfU * abs(cos) + halfV * abs(sin);
  const reachY = halfU * abs(sin) + halfV * abs(cos);
  const minX = max(0, centreX - reachX) | 0;
  const maxX = min(SIZE - 1, centreX + reachX);
  const maxY = min(SIZE - 1, centreY + reachY);
  const gain = RADIUS * zoom;
  const bias = (0.5 + spread) * 255 - EDGE_VALUE * gain;
  const stepU = cos / zoom;
  const stepV = sin / zoom;
  for (let row = max(0, centreY - reachY) | 0; row <= maxY; row++) {
    for (let column = minX; column <= maxX; column++) {
      const u = originU + (column + 0.5 - x) * stepU + (row + 0.5 - y) * stepV;
      const v = originV - (column + 0.5 - x) * stepV + (row + 0.5 - y) * stepU;
      if (u < inset || v < inset || u >= maxU || v >= maxV) continue;
      const at = (v | 0) * width + (u | 0);
      const across = u - (u | 0);
      const upper = data[at] + (data[at + 1] - data[at]) * across;
      const lower = data[at + width] + (data[at + width + 1] - data[at + width]) * across;
      const amount = (upper + (lower - upper) * (v - (v | 0))) * gain + bias;
      cover(row * SIZE + column, amount > 255 ? 255 : amount | 0);
    }
  }
};

const coverRun = ({ shaped, places }, left, top, spread) => {
  const { glyphs } = fontOf(shaped.font);
  places.forEach(({ x, y, cos, sin }, at) => {
    const glyph = glyphs.memo(shaped.characters[at]);
    if (glyph.glyphWidth > 0) coverGlyph(glyph, shaped.size, x - left, y - top, cos, sin, spread);
  });
};

/** Draws runs `{ shaped, color, places }`, whose places are counted from `left` and `top`, on an optional halo. */
export const paintText = (runs, { left, top }, halo) => {
  if (halo) {
    for (const run of runs) coverRun(run, left, top, halo.width);
    paintMask(halo.color);
  }
  for (const run of runs) {
    coverRun(run, left, top, 0);
    paintMask(run.color);
  }
};
