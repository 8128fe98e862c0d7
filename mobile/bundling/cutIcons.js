// Writes the font and the glyph map of the icons in use to the two files given.
const { mkdirSync, readFileSync, renameSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const subsetFont = require("subset-font");
const { iconsInUse, WHOLE_SET } = require("./iconsInUse");

// Another build may be reading the file.
const replace = (file, content) => {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(`${file}.${process.pid}`, content);
  renameSync(`${file}.${process.pid}`, file);
};

const [fontFile, glyphsFile] = process.argv.slice(2);
const glyphs = iconsInUse();

subsetFont(readFileSync(WHOLE_SET.font), String.fromCodePoint(...Object.values(glyphs))).then(font => {
  replace(fontFile, font);
  replace(glyphsFile, JSON.stringify(glyphs));
});
