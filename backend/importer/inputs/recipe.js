import { existsSync, readFileSync, readdirSync, statSync } from "node:fs";
import { homedir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { z } from "zod";
import { bboxSchema, bboxTextSchema } from "#core/geo/bbox.js";

const SHIPPED_DIR = fileURLToPath(new URL("../../../recipes", import.meta.url));
const MAX_BYTES = 5 * 2 ** 20;

const text = z.string().trim().min(1);
const list = z.preprocess(value => (typeof value === "string" ? [value] : value), z.array(text));
const sources = list.refine(items => items.length > 0, "needs at least one file or address");

// Unknown keys are refused: a misspelt "bbox" or "credits" would otherwise change the map without a word.
const recipeSchema = z.strictObject({
  name: text,
  bbox: z
    .preprocess(
      value => (typeof value === "string" ? (bboxTextSchema.safeParse(value).data ?? value) : value),
      bboxSchema
    )
    .optional(),
  credits: list.default([]),
  osm: sources,
  dem: sources,
});

const findRecipe = given => {
  if (statSync(given, { throwIfNoEntry: false })?.isFile()) return path.resolve(given);
  const shipped = path.join(SHIPPED_DIR, `${path.basename(given, ".json")}.json`);
  if (path.basename(given) === given && existsSync(shipped)) return shipped;
  const names = readdirSync(SHIPPED_DIR).map(name => path.basename(name, ".json"));
  throw new Error(`The recipe ${given} does not exist. Give a file, or one of: ${names.join(", ")}`);
};

const readJson = file => {
  if (statSync(file).size > MAX_BYTES) throw new Error(`${file} is too large for a recipe`);
  const bytes = readFileSync(file);
  let json;
  try {
    json = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Error(`${file} is not UTF-8 text. Save it as UTF-8`, { cause: error });
  }
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new Error(`${file} is not valid JSON: ${error.message}`, { cause: error });
  }
};

const withLowerCaseKeys = value =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).map(([key, item]) => [key.trim().toLowerCase(), item]))
    : value;

/** `importRegion`'s options from a recipe file, or from the name of a shipped one. Paths count from the file. */
export const readRecipe = given => {
  const file = findRecipe(given);
  const { data, error } = recipeSchema.safeParse(withLowerCaseKeys(readJson(file)));
  if (error) {
    const problems = error.issues.map(issue => [issue.path.join("."), issue.message].filter(Boolean).join(": "));
    throw new Error(`${file} is not a valid recipe. ${problems.slice(0, 3).join("; ")}`);
  }
  const resolve = source =>
    source.includes("://") ? source : path.resolve(path.dirname(file), source.replace(/^~(?=[/\\])/, homedir()));
  const { osm, dem, ...rest } = data;
  return { ...rest, osmFiles: osm.map(resolve), demFiles: dem.map(resolve), recipe: file };
};
