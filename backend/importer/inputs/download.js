import { createHash } from "node:crypto";
import {
  createWriteStream,
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { setTimeout as sleep } from "node:timers/promises";

const DEFAULTS = { attempts: 6, firstPauseMs: 1000, stallMs: 60_000 };
const MAX_PAUSE_MS = 120_000;
const PASSING_STATUSES = new Set([408, 416, 429, 500, 502, 503, 504]);

class FinalError extends Error {}

const sizeOf = file => statSync(file, { throwIfNoEntry: false })?.size ?? 0;
const textOf = file => (existsSync(file) ? readFileSync(file, "utf8") : "");

// A weak ETag cannot vouch for a range of bytes.
const validatorOf = ({ headers }) =>
  /^"/.test(headers.get("etag")) ? headers.get("etag") : (headers.get("last-modified") ?? "");

/** Where an address is kept. The name stays at the end, since an .hgt file is placed by it. */
const keptPath = (folder, url) => {
  const name = path.posix
    .basename(new URL(url).pathname)
    .replaceAll(/[^\w.-]/g, "_")
    .slice(-120);
  return path.join(folder, `${createHash("sha256").update(url).digest("hex").slice(0, 12)}-${name}`);
};

const checkReply = response => {
  const answer = `the server answered ${response.status} ${response.statusText}`.trim();
  if (PASSING_STATUSES.has(response.status)) {
    throw Object.assign(new Error(answer), { pauseMs: 1000 * Number(response.headers.get("retry-after")) });
  }
  if (response.status !== 200 && response.status !== 206) throw new FinalError(answer);
  if (response.headers.get("content-type")?.includes("text/html"))
    throw new FinalError("it is a web page, not a data file");
};

/** One request. It goes on from the bytes that are there, if the server's file is still the same. */
const fetchOnce = async (url, file, { stallMs, onBytes }) => {
  const [part, partTag, keptTag] = [`${file}.part`, `${file}.part.tag`, `${file}.tag`];
  const held = textOf(partTag) ? sizeOf(part) : 0;
  const abort = new AbortController();
  const stall = setTimeout(() => abort.abort(new Error("the server stopped sending")), stallMs);
  try {
    const range = held > 0 ? { range: `bytes=${held}-`, "if-range": textOf(partTag) } : {};
    const response = await fetch(url, { headers: { "accept-encoding": "identity", ...range }, signal: abort.signal });
    const validator = validatorOf(response);
    const [, first, whole] = /^bytes (\d+)-\d+\/(\d+)$/.exec(response.headers.get("content-range")) ?? [];
    const resumes = response.status === 206;
    if (response.status === 416 || (resumes && (Number(first) !== held || validator !== textOf(partTag)))) {
      rmSync(part, { force: true });
      throw new Error("the server cannot continue the download");
    }
    checkReply(response);
    if (existsSync(file) && validator !== "" && validator === textOf(keptTag)) return;

    // The old bytes go before the new tag comes, so that a kill in between cannot mix two versions.
    if (!resumes) rmSync(part, { force: true });
    writeFileSync(partTag, validator);
    const total = Number(resumes ? whole : response.headers.get("content-length"));
    let bytes = resumes ? held : 0;
    const counted = async function* (chunks) {
      for await (const chunk of chunks) {
        stall.refresh();
        onBytes((bytes += chunk.length), total);
        yield chunk;
      }
    };
    await pipeline(response.body, counted, createWriteStream(part, { flags: "a" }));
    if (bytes < total) throw new Error("the download ended early");
    renameSync(part, file);
    renameSync(partTag, keptTag);
  } finally {
    clearTimeout(stall);
    abort.abort();
  }
};

/**
 * The path of an address's kept copy in `folder`, after downloading it if need be. With `refresh`, a kept copy is
 * replaced when the server has another.
 */
export const download = async (url, folder, { refresh = false, onProgress = () => {}, ...timing } = {}) => {
  const { attempts, firstPauseMs, stallMs } = { ...DEFAULTS, ...timing };
  const file = keptPath(folder, url);
  if (existsSync(file) && !refresh) return file;
  mkdirSync(folder, { recursive: true });
  // An address's query may hold a key.
  const shown = url.replace(/\?.*/, "");
  const step = `Downloading ${shown}`;
  const onBytes = (bytes, total) => onProgress(step, total > 0 ? bytes / total : undefined);
  for (let failures = 0, mostBytes = sizeOf(`${file}.part`); ;) {
    try {
      onProgress(step);
      await fetchOnce(url, file, { stallMs, onBytes });
      return file;
    } catch (error) {
      if (error.syscall) throw error;
      // A connection that keeps dropping but gets further each time is worth going on with.
      failures = sizeOf(`${file}.part`) > mostBytes ? 1 : failures + 1;
      mostBytes = Math.max(mostBytes, sizeOf(`${file}.part`));
      const reason = error.cause?.message || error.message;
      if (error instanceof FinalError || failures >= attempts) {
        throw new Error(`Could not download ${shown}: ${reason}`, { cause: error });
      }
      onProgress(`Trying again, because ${reason}`);
      await sleep(Math.min(MAX_PAUSE_MS, error.pauseMs || firstPauseMs * 2 ** (failures - 1)));
    }
  }
};
