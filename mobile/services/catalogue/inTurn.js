/** Wraps an async task so that only one run is under way. All calls made meanwhile share the one run after it. */
export const inTurn = task => {
  let last = Promise.resolve();
  let waiting = null;
  const run = () => {
    waiting = null;
    return task();
  };
  return () => (waiting ??= last = last.then(run, run));
};
