import { isCovered } from "#core/tiles/coverage.js";
import { PRIORITY, QueueFullError } from "../tiles/workers/drawQueue.js";

// Well inside the app's time-out, with room for sending the tiles over a weak signal.
const PATIENCE_MS = 5000;

/**
 * Gathers the tiles of a batch request for `encodeBatch`, all of one map version.
 * Those that are not drawn within the patience, or find no room in the queue, are left out.
 */
export const collectBatch = async (
  service,
  { style, format, tiles },
  { signal, onError, patienceMs = PATIENCE_MS }
) => {
  const { version, atlas } = service.edition;

  const entryFor = async ({ crc32: heldCrc32, ...position }) => {
    if (!isCovered(atlas.regions, position)) return { ...position, status: "outside" };
    try {
      const drawn = await service.get({ style, format, ...position }, { priority: PRIORITY.download, signal });
      if (drawn.version !== version) return null;
      if (drawn.crc32 === heldCrc32) return { ...position, status: "unchanged", crc32: heldCrc32 };
      return { ...position, status: "ok", crc32: drawn.crc32, bytes: drawn.bytes };
    } catch (error) {
      if (signal.aborted || error instanceof QueueFullError) return null;
      onError(error);
      return { ...position, status: "failed" };
    }
  };

  const entries = [];
  let timer;
  await Promise.race([
    Promise.all(tiles.map(async (tile, index) => (entries[index] = await entryFor(tile)))),
    new Promise(resolve => (timer = setTimeout(resolve, patienceMs))),
  ]);
  clearTimeout(timer);
  return { version, tiles: entries.filter(Boolean) };
};
