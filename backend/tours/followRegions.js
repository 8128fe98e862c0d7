import { syncRegionTours } from "./syncRegionTours.js";

// A large import's tours take minutes, and the map must not wait for them.
const TOURS_BEFORE_SERVING = 500;

/**
 * Keeps the database's tours in step with the regions. `ready` resolves once the first tours are stored, which for a
 * small region is all of them; the rest follow while the server answers. `stop` ends the work at its next step.
 */
export const followRegions = (db, regions, onError) => {
  const stopping = new AbortController();
  const { signal } = stopping;
  let latest;
  const ready = new Promise((resolve, reject) => {
    let isServing = false;
    const onRead = count => {
      isServing = count >= TOURS_BEFORE_SERVING;
      if (isServing) resolve();
    };
    latest = syncRegionTours(db, regions.atlas, { signal, onRead }).then(resolve, error =>
      isServing ? onError(error) : reject(error)
    );
  });
  const stopListening = regions.onChange(() => {
    latest = latest.then(() => syncRegionTours(db, regions.atlas, { signal })).catch(onError);
  });
  const stop = async () => {
    stopListening();
    stopping.abort();
    await latest;
  };
  return { ready, stop };
};
