import { countRuns, tilesOf } from "#core/tiles/tileRuns.js";
import { tileKey } from "./cache/tileCache.js";
import { PRIORITY } from "./workers/drawQueue.js";

function* tilesInLooks(runs, styles, formats) {
  for (const position of tilesOf(runs)) {
    for (const style of styles) for (const format of formats) yield { style, format, ...position };
  }
}

/**
 * Draws every tile of `runs` that the cache lacks, so that a second run goes on where the first one ended.
 * Resolves to `{ drawn, kept }`. A tile that fails does not stop the others, and is thrown at the end.
 */
export const prerender = async (service, { runs, styles, formats, onProgress }) => {
  const { edition } = service;
  const total = countRuns(runs) * styles.length * formats.length;
  const pending = tilesInLooks(runs, styles, formats);
  const counts = { drawn: 0, kept: 0 };
  const failures = [];

  const drawPending = async () => {
    for (const tile of pending) {
      if (service.edition !== edition) throw new Error("A region changed while drawing. Run prerender again.");
      if (edition.cache.sizeOf(tile) !== undefined) {
        counts.kept++;
      } else if (edition.cache.isFull) {
        const done = counts.drawn + counts.kept;
        throw new Error(
          `The tile cache is full after ${done} of ${total} tiles. Raise TILE_CACHE_MB or free disk space.`
        );
      } else {
        await service.draw(tile, { priority: PRIORITY.download }).then(
          () => counts.drawn++,
          error => failures.push(`${tileKey(tile)}: ${error.message.split("\n")[0]}`)
        );
      }
      onProgress(`Drawing ${total} tiles`, (counts.drawn + counts.kept + failures.length) / total);
    }
  };

  // One more than there are workers, so that none idles while a tile is being stored.
  await Promise.all(Array.from({ length: service.workers.length + 1 }, drawPending));
  if (failures.length > 0) throw new Error(`${failures.length} of ${total} tiles failed, first ${failures[0]}`);
  return counts;
};
