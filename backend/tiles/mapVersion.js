import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

const STYLE_FOLDERS = ["draw", "../../core/map-style"].map(folder => fileURLToPath(new URL(folder, import.meta.url)));
const VERSION_LENGTH = 12;

/** A hash of the code and tables that decide how tiles look, so that nobody has to remember to raise a number. */
export const readStyleVersion = (folders = STYLE_FOLDERS) => {
  const hash = createHash("sha256");
  const files = folders.flatMap(folder =>
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile() && !path.relative(folder, entry.parentPath).includes("__tests__"))
      .map(entry => path.join(entry.parentPath, entry.name))
  );
  for (const file of files.sort()) hash.update(readFileSync(file));
  return hash.digest("hex");
};

/** Names one state of the regions in one state of the style. */
export const mapVersionOf = (atlasVersion, styleVersion) =>
  createHash("sha256").update(`${atlasVersion} ${styleVersion}`).digest("hex").slice(0, VERSION_LENGTH);
