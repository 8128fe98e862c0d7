/** Lower goes first. */
export const PRIORITY = { view: 0, estimate: 1, download: 2, background: 3 };

// Each priority has room of its own, so that downloads cannot crowd out someone who looks at the map.
const MAX_WAITING_PER_PRIORITY = 1024;

/** More tiles are waiting than the queue holds. */
export class QueueFullError extends Error {}

/** Hands jobs to workers by priority, one job for all who ask for the same key, and drops jobs that nobody waits for. */
export class DrawQueue {
  #idle;
  #maxWaiting;
  #jobs = new Map();
  #lanes = Object.values(PRIORITY).map(() => new Set());

  constructor(workers, { maxWaiting = MAX_WAITING_PER_PRIORITY } = {}) {
    this.#idle = [...workers];
    this.#maxWaiting = maxWaiting;
  }

  /** Resolves to what `run(worker)` gives. Rejects with the signal's reason once the caller has given up. */
  async request(key, run, { priority, signal }) {
    signal?.throwIfAborted();
    if (!this.#jobs.has(key)) {
      if (this.#lanes[priority].size >= this.#maxWaiting) throw new QueueFullError("Too many tiles are waiting.");
      this.#jobs.set(key, { key, run, waiters: new Set(), lane: null, isStarted: false });
    }
    const job = this.#jobs.get(key);

    let giveUp;
    return new Promise((resolve, reject) => {
      const waiter = { priority, resolve, reject };
      giveUp = () => {
        job.waiters.delete(waiter);
        this.#place(job);
        reject(signal.reason);
      };
      signal?.addEventListener("abort", giveUp);
      job.waiters.add(waiter);
      this.#place(job);
      this.#startJobs();
    }).finally(() => signal?.removeEventListener("abort", giveUp));
  }

  /** Puts a waiting job in the lane of its most urgent waiter, or forgets it when it has none. */
  #place(job) {
    if (job.isStarted) return;
    const lane = this.#lanes[Math.min(...Array.from(job.waiters, waiter => waiter.priority))];
    if (lane === job.lane) return;
    job.lane?.delete(job);
    job.lane = lane;
    if (lane) lane.add(job);
    else this.#jobs.delete(job.key);
  }

  #startJobs() {
    for (const lane of this.#lanes) {
      for (const job of lane) {
        if (this.#idle.length === 0) return;
        lane.delete(job);
        this.#runJob(job, this.#idle.pop());
      }
    }
  }

  async #runJob(job, worker) {
    job.isStarted = true;
    const [outcome] = await Promise.allSettled([job.run(worker)]);
    this.#jobs.delete(job.key);
    for (const { resolve, reject } of job.waiters) {
      if (outcome.status === "fulfilled") resolve(outcome.value);
      else reject(outcome.reason);
    }
    this.#idle.push(worker);
    this.#startJobs();
  }
}
