import { createCanvas } from "@napi-rs/canvas";
import fc from "fast-check";
import { paintSpans, spansOf } from "../raster/fill.js";
import { paintTrace, traceLines } from "../raster/stroke.js";
import { clearSurface, pixels, SIZE } from "../raster/surface.js";

const FRAME = { scale: 1 / 16, left: 0, top: 0 };
const RUNS = { seed: 7, numRuns: 25 };
const coordinate = fc.oneof(fc.integer({ min: -3000, max: 11_000 }), fc.constantFrom(0, 4096, SIZE * 16));
const points = length => fc.array(fc.tuple(coordinate, coordinate), { minLength: length, maxLength: length });
const featureOf = vertices => ({ coords: Int32Array.from(vertices.flat()), ends: [vertices.length] });

// The pixels where our picture and Skia's clearly differ.
const differencesFromSkia = (vertices, finish) => {
  const context = createCanvas(SIZE, SIZE).getContext("2d");
  for (const [x, y] of vertices) context.lineTo(x * FRAME.scale, y * FRAME.scale);
  finish(context);
  const { data } = context.getImageData(0, 0, SIZE, SIZE);
  let count = 0;
  for (let index = 0; index < pixels.length; index++) {
    const difference = (pixels[index] & 255) - data[index * 4 + 3];
    if (difference > 110 || difference < -110) count++;
  }
  return count;
};

test("fills cover what Skia's do, also where they leave the tile", () => {
  const matches = triangle => {
    clearSurface("#000000");
    paintSpans(spansOf([featureOf(triangle)], FRAME), "#ffffff");
    expect(differencesFromSkia(triangle, context => context.fill())).toBeLessThan(4);
  };
  fc.assert(fc.property(points(3), matches), RUNS);
});

test("strokes cover what Skia's do, with round joins and caps", () => {
  const matches = (line, lineWidth) => {
    clearSurface("#000000");
    paintTrace(traceLines([featureOf(line)], FRAME, lineWidth), { color: "#ffffff", width: lineWidth });
    const stroke = context => Object.assign(context, { lineWidth, lineJoin: "round", lineCap: "round" }).stroke();
    expect(differencesFromSkia(line, stroke)).toBeLessThan(12);
  };
  fc.assert(fc.property(points(4), fc.integer({ min: 2, max: 30 }), matches), RUNS);
});

test("two areas that share an edge leave no line between them", () => {
  clearSurface("#000000");
  const [a, b, c, d] = [
    [-100, -333],
    [9000, -100],
    [9000, 8777],
    [-100, 9000],
  ];
  paintSpans(spansOf([featureOf([a, b, c]), featureOf([a, c, d])], FRAME), "#ffffff");
  expect(pixels.every(pixel => pixel === 0xffffff)).toBe(true);
});
