import { fork } from "node:child_process";
import { fileURLToPath } from "node:url";

const WORKER_MAIN = fileURLToPath(new URL("workerMain.js", import.meta.url));
const HANG_LIMIT_MS = 60_000;
const MEMORY_LIMIT_BYTES = 250e6;
// Left alone, V8 sizes each heap for the whole machine and collects garbage late.
const HEAP_FLAGS = ["--max-semi-space-size=4", "--max-old-space-size=512"];

/**
 * Draws one tile at a time in a process that starts on demand, and is replaced when it dies, hangs or grows too large.
 * A thread would not do: a fault in the native canvas or encoder would take the whole server with it.
 */
export class TileWorker {
  #dataDir;
  #limits;
  #child = null;
  #job = null;
  #isStale = false;

  constructor(dataDir, { hangLimitMs = HANG_LIMIT_MS, memoryLimitBytes = MEMORY_LIMIT_BYTES } = {}) {
    this.#dataDir = dataDir;
    this.#limits = { hangLimitMs, memoryLimitBytes };
  }

  /** The id of its process, if one is running. */
  get pid() {
    return this.#child?.pid;
  }

  /** Draws `{ style, format, z, x, y }` from the named regions, and resolves to `{ bytes, atlasVersion }`. */
  async draw(tile, regionNames) {
    const timer = setTimeout(() => this.stop("it hung"), this.#limits.hangLimitMs);
    try {
      const { failure, memoryBytes, ...drawn } = await new Promise((resolve, reject) => {
        this.#job = { resolve, reject };
        this.#child ??= this.#start(regionNames);
        this.#child.send(tile);
      });
      if (failure || memoryBytes > this.#limits.memoryLimitBytes) this.#isStale = true;
      if (failure) throw new Error(`A tile could not be drawn: ${failure}`);
      return drawn;
    } finally {
      clearTimeout(timer);
      this.#job = null;
      if (this.#isStale) this.stop();
    }
  }

  /** Lets the present tile finish, and has the next one drawn by a new process, which opens the regions anew. */
  renew() {
    if (this.#job) this.#isStale = true;
    else this.stop();
  }

  /** Ends the process at once; its tile fails. */
  stop(reason = "the server is closing") {
    this.#child?.kill("SIGKILL");
    this.#child = null;
    this.#isStale = false;
    this.#job?.reject(new Error(`A tile worker stopped: ${reason}.`));
  }

  #start(regionNames) {
    const child = fork(WORKER_MAIN, [this.#dataDir, ...regionNames], {
      serialization: "advanced",
      execArgv: HEAP_FLAGS,
      // With an arena per thread, glibc keeps most of what the encoder frees.
      env: { MALLOC_ARENA_MAX: "1", ...process.env },
      stdio: ["ignore", "inherit", "inherit", "ipc"],
    });
    const isCurrent = () => this.#child === child;
    child.on("message", answer => isCurrent() && this.#job?.resolve(answer));
    child.on("error", error => isCurrent() && this.stop(error.message));
    child.on("exit", (code, signal) => isCurrent() && this.stop(signal ?? `exit code ${code}`));
    return child;
  }
}
