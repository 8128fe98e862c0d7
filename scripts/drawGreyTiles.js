// Draws the grey "Not downloaded" tile in each language into mobile/assets/greyTiles.json.
// Run it after changing that text or adding a language.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
import sharp from "sharp";
import { TILE_PX } from "#core/tiles/grid.js";

const LOCALES = new URL("../mobile/locales/", import.meta.url);
const FONT = "@expo-google-fonts/source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf";

const drawTile = text => {
  const canvas = createCanvas(TILE_PX, TILE_PX);
  const context = canvas.getContext("2d");
  context.fillStyle = "#cfcfcf";
  context.fillRect(0, 0, TILE_PX, TILE_PX);
  context.fillStyle = "#dedede";
  context.fillRect(1, 1, TILE_PX - 2, TILE_PX - 2);
  Object.assign(context, { fillStyle: "#5c5c5c", font: "32px Label", textAlign: "center", textBaseline: "middle" });
  context.fillText(text, TILE_PX / 2, TILE_PX / 2);
  return sharp(canvas.toBuffer("image/png")).png({ palette: true, colours: 16, dither: 0 }).toBuffer();
};

GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(FONT), "Label");
const tiles = {};
for (const { name } of readdirSync(LOCALES, { withFileTypes: true }).filter(entry => entry.isDirectory())) {
  const { fallback } = JSON.parse(readFileSync(new URL(`${name}/offline.json`, LOCALES), "utf8"));
  tiles[name] = (await drawTile(fallback.all)).toString("base64");
}
writeFileSync(new URL("../mobile/assets/greyTiles.json", import.meta.url), `${JSON.stringify(tiles, null, 2)}\n`);
