import { availableParallelism } from "node:os";
import { Piscina } from "piscina";

// Below 2 GB, V8 collects garbage well before a heap has grown to four times what is in use.
const HEAP_LIMITS = { maxOldGenerationSizeMb: 1900 };

/** A task's result whose large typed `arrays` move to the main thread, and are not copied. */
export const handOver = (result, arrays) =>
  Piscina.move({
    [Piscina.transferableSymbol]: [...new Set(arrays.map(({ buffer }) => buffer))],
    [Piscina.valueSymbol]: result,
  });

/** Splits `items` into consecutive batches that each weigh about `batchWeight`. */
export const inBatches = (items, weightOf, batchWeight) => {
  const batches = [];
  let weight = Infinity;
  for (const item of items) {
    if (weight >= batchWeight) {
      batches.push([]);
      weight = 0;
    }
    batches.at(-1).push(item);
    weight += weightOf(item);
  }
  return batches;
};

/** A worker thread per core. A task is a module whose default export gets the task's input. */
export const createWorkers = ({ onProgress, threads = availableParallelism() }) => {
  // geotiff fails to load in a thread that has no workerData.
  const pool = new Piscina({
    minThreads: threads,
    maxThreads: threads,
    recordTiming: false,
    workerData: {},
    resourceLimits: HEAP_LIMITS,
  });
  const run = (task, input) => pool.run(input, { filename: task.href });

  /** Runs a task per input, and resolves to what `take` makes of each result, in the inputs' order. */
  const map = async (step, task, inputs, take = result => result) => {
    const taken = [];
    let next = 0;
    let done = 0;
    onProgress(step, 0);
    // Only a few tasks are under way, so results cannot pile up while the main thread stores them.
    const lane = async () => {
      while (next < inputs.length) {
        const index = next++;
        taken[index] = take(await run(task, inputs[index]), inputs[index]);
        onProgress(step, ++done / inputs.length);
      }
    };
    await Promise.all(Array.from({ length: 2 * threads }, lane)).finally(() => (next = Infinity));
    return taken;
  };

  return { threads, run, map, close: () => pool.destroy() };
};
