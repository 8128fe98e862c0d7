import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** A hash of the files in some folders, tests aside, so that nobody has to remember to raise a version number. */
export const hashSources = folders => {
  const hash = createHash("sha256");
  const files = folders.flatMap(folder =>
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile() && !path.relative(folder, entry.parentPath).includes("__tests__"))
      .map(entry => path.join(entry.parentPath, entry.name))
  );
  for (const file of files.sort()) hash.update(readFileSync(file));
  return hash.digest("hex");
};
