// The real server as a process of its own, for the browser tests, the phone tests and the benchmarks.
// CommonJS, because the phone tests load it through Jest's React Native presets.
const { execFileSync, spawn } = require("node:child_process");
const { once } = require("node:events");
const { rmSync } = require("node:fs");
const path = require("node:path");

const CLI = path.join(__dirname, "../backend/cli/main.js");

/** A new data folder that holds "sample", "liechtenstein" (needs ALPINE_TEST_DATA) or "empty". The caller removes it. */
const makeDataDir = (region = "sample") =>
  execFileSync(process.execPath, [path.join(__dirname, "testDataDir.js"), region], { encoding: "utf8" }).trim();

const launch = ({ cli = CLI, dataDir, port = 0, webDir, environment }) =>
  new Promise((resolve, reject) => {
    const child = spawn(process.execPath, [cli, "serve", ...(webDir ? ["--web", webDir] : [])], {
      env: { ...process.env, ALPINE_DATA_DIR: dataDir, HOST: "127.0.0.1", PORT: String(port), ...environment },
      stdio: ["ignore", "pipe", "pipe"],
    });
    let output = "";
    const read = chunk => {
      output += chunk;
      const [, url] = /running at (\S+)\n/.exec(output) ?? [];
      if (url) resolve({ child, url, output: () => output });
    };
    child.stdout.on("data", read);
    child.stderr.on("data", read);
    child.on("exit", () => reject(new Error(`The server did not start:\n${output}`)));
  });

/**
 * Starts `alpine-tours serve` on a free port. `stop` cuts it off as a lost network would, `start` brings it back at the
 * same address, `freeze` makes it hang until `thaw`, and `remove` stops it and deletes its data folder.
 */
const startServerProcess = async ({ region, dataDir = makeDataDir(region), ...options } = {}) => {
  const first = await launch({ ...options, dataDir });
  let { child } = first;
  const stop = async (signal = "SIGKILL") => {
    if (child.kill(signal)) await once(child, "exit");
    return child.exitCode;
  };
  return {
    url: first.url,
    output: first.output,
    dataDir,
    get pid() {
      return child.pid;
    },
    stop,
    start: async () => {
      ({ child } = await launch({ ...options, dataDir, port: new URL(first.url).port }));
    },
    freeze: () => child.kill("SIGSTOP"),
    thaw: () => child.kill("SIGCONT"),
    remove: async () => {
      await stop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
};

module.exports = { CLI, makeDataDir, startServerProcess };
