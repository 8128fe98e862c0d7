import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

const NOT_SOURCES = /^(\..*|node_modules|__tests__|dist|generated|android|ios|maestro)$/;

const filesIn = entry =>
  statSync(path.join(ROOT, entry)).isDirectory()
    ? readdirSync(path.join(ROOT, entry))
        .filter(name => !NOT_SOURCES.test(name))
        .sort()
        .flatMap(name => filesIn(path.join(entry, name)))
    : [entry];

/** A hash over files and folders of the checkout, to tell whether something built from them is current. */
export const fingerprint = (entries, extra = "") =>
  entries
    .flatMap(filesIn)
    .reduce((hash, file) => hash.update(file).update(readFileSync(path.join(ROOT, file))), createHash("sha1"))
    .update(extra)
    .digest("hex");
