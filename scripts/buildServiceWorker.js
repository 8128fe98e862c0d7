import { createHash } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

const WORKER = "service-worker.js";
const NOT_NEEDED = [WORKER, "metadata.json"];

/** Tells the service worker of a web build which files make up the app, so that it can keep them for offline use. */
export const buildServiceWorker = outDir => {
  const names = readdirSync(outDir, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.relative(outDir, path.join(entry.parentPath, entry.name)).split(path.sep).join("/"))
    .filter(name => !NOT_NEEDED.includes(name))
    .sort();
  const hash = createHash("sha256");
  for (const name of names) hash.update(name).update(readFileSync(path.join(outDir, name)));

  const build = { version: hash.digest("hex").slice(0, 16), files: names.map(name => `/${name}`) };
  const worker = path.join(outDir, WORKER);
  writeFileSync(worker, `self.BUILD = ${JSON.stringify(build)};\n${readFileSync(worker, "utf8")}`);
};
