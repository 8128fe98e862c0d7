import { DrawQueue, PRIORITY, QueueFullError } from "../workers/drawQueue.js";

/** A queue whose only worker is held by a first job until `release` is called. */
const blockedQueue = options => {
  const queue = new DrawQueue(["worker"], options);
  const started = [];
  let release;
  queue.request("first", () => new Promise(resolve => (release = resolve)), { priority: PRIORITY.background });
  const ask = (key, priority, signal) =>
    queue.request(key, async () => (started.push(key), `${key} drawn`), { priority, signal });
  return { queue, ask, started, release };
};

test("all who ask for a key share one job", async () => {
  const { ask, started, release } = blockedQueue();
  const answers = Promise.all([ask("a", PRIORITY.view), ask("a", PRIORITY.download), ask("a", PRIORITY.view)]);
  release();
  expect(await answers).toEqual(["a drawn", "a drawn", "a drawn"]);
  expect(started).toEqual(["a"]);
});

test("a tile that someone looks at goes before downloads, also when a download asked for it first", async () => {
  const { ask, started, release } = blockedQueue();
  const answers = [
    ask("sample", PRIORITY.background),
    ...["a", "b", "c"].map(key => ask(key, PRIORITY.download)),
    ...["seen", "c"].map(key => ask(key, PRIORITY.view)),
  ];
  release();
  await Promise.all(answers);
  expect(started).toEqual(["seen", "c", "a", "b", "sample"]);
});

test("a job is dropped when its last waiter gives up, and falls back when its most urgent one does", async () => {
  const { ask, started, release } = blockedQueue();
  const viewer = new AbortController();
  const kept = [ask("a", PRIORITY.download), ask("shared", PRIORITY.download)];
  const abandoned = Promise.allSettled(["shared", "alone"].map(key => ask(key, PRIORITY.view, viewer.signal)));
  viewer.abort();
  release();
  await Promise.all(kept);
  expect((await abandoned).map(({ status }) => status)).toEqual(["rejected", "rejected"]);
  expect(started).toEqual(["a", "shared"]);
});

test("a queue full of downloads refuses more of them, and still takes a view", async () => {
  const { ask, release } = blockedQueue({ maxWaiting: 2 });
  const taken = ["a", "b", "a"].map(key => ask(key, PRIORITY.download));
  await expect(ask("c", PRIORITY.download)).rejects.toThrow(QueueFullError);
  taken.push(ask("c", PRIORITY.view));
  release();
  expect(await Promise.all(taken)).toEqual(["a drawn", "b drawn", "a drawn", "c drawn"]);
});

test("a failed job is tried again at the next request", async () => {
  const { queue, ask, release } = blockedQueue();
  release();
  const failing = queue.request("a", () => Promise.reject(new Error("no ink")), { priority: PRIORITY.view });
  await expect(failing).rejects.toThrow("no ink");
  expect(await ask("a", PRIORITY.view)).toBe("a drawn");
});
