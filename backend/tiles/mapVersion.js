import { createHash } from "node:crypto";
import { fileURLToPath } from "node:url";
import { hashSources } from "../hashSources.js";

const STYLE_FOLDERS = ["draw", "../../core/map-style"].map(folder => fileURLToPath(new URL(folder, import.meta.url)));
const VERSION_LENGTH = 12;

/** A hash of the code and tables that decide how tiles look. */
export const readStyleVersion = () => hashSources(STYLE_FOLDERS);

/** Names one state of the regions in one state of the style. */
export const mapVersionOf = (atlasVersion, styleVersion) =>
  createHash("sha256").update(`${atlasVersion} ${styleVersion}`).digest("hex").slice(0, VERSION_LENGTH);
