import { statSync } from "node:fs";
import { openAtlas } from "./atlas.js";
import { regionPaths } from "./regionFolder.js";

const POLL_MS = 500;
// Work that took the old atlas before a swap may still be reading it.
const GRACE_MS = 120_000;

const folderState = dataDir =>
  regionPaths(dataDir)
    .map(file => {
      const stats = statSync(file, { throwIfNoEntry: false });
      return [file, stats?.ino, stats?.size, stats?.mtimeMs];
    })
    .join();

/**
 * Keeps an atlas in step with a data folder. Listeners get each new atlas. When the folder turns unreadable, or a
 * listener fails, `onError` hears of it and the last good atlas goes on serving.
 */
export const watchRegions = (dataDir, { onError = error => console.error(error.message), pollMs = POLL_MS } = {}) => {
  let state = folderState(dataDir);
  let atlas = openAtlas(dataDir);
  const listeners = new Set();
  const retired = new Map();

  const release = old => {
    clearTimeout(retired.get(old));
    retired.delete(old);
    old.close();
  };

  const refresh = async () => {
    const latest = folderState(dataDir);
    if (latest === state) return;
    state = latest;
    const next = openAtlas(dataDir);
    if (next.version === atlas.version) return next.close();
    retired.set(atlas, setTimeout(release, GRACE_MS, atlas).unref());
    atlas = next;
    await Promise.all([...listeners].map(async listener => listener(next)));
  };

  // Polling also works on network and container mounts, where change events don't arrive.
  const timer = setInterval(() => refresh().catch(onError), pollMs).unref();

  return {
    get atlas() {
      return atlas;
    },
    onChange: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => {
      clearInterval(timer);
      [...retired.keys(), atlas].forEach(release);
    },
  };
};
