import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { rmSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { tileAt } from "#core/tiles/grid.js";
import { countRuns, coveredRuns } from "#core/tiles/tileRuns.js";
import { CLI } from "../../../scripts/serverProcess.cjs";
import { makeDataDir } from "../../__tests__/support/sampleData.js";
import { startTestServer } from "../../__tests__/support/testServer.js";
import { importSlope } from "./slopeRegion.js";

const ONE_LOOK = ["--style", "winter", "--format", "jpg"];

let dataDir;
const command = (args, environment) => [
  process.execPath,
  [CLI, "prerender", "--workers", "1", ...args],
  { env: { ...process.env, ALPINE_DATA_DIR: dataDir, ...environment }, encoding: "utf8" },
];

beforeAll(async () => {
  dataDir = makeDataDir("empty");
  await importSlope(dataDir, 3000);
});

test.each([
  [["--bbox", "12,47,13,48"], "outside every region"],
  [["--bbox", "12,47"], "west,south,east,north"],
  [["--max-zoom", "18"], "from 6 to 17"],
])("%j is refused in one line", (args, cause) => {
  const { status, stderr } = spawnSync(...command(args));
  expect([status, stderr.trim().split("\n")]).toEqual([1, [expect.stringContaining(cause)]]);
});

test("it stops at a full cache and does not push out its own tiles", () => {
  const { status, stderr } = spawnSync(...command(["--format", "jpg"], { TILE_CACHE_MB: "1" }));
  expect([status, stderr]).toEqual([1, expect.stringContaining("Raise TILE_CACHE_MB")]);
  rmSync(path.join(dataDir, "tiles"), { recursive: true });
});

test("a killed run is resumed, and a running server serves what it drew", async () => {
  const { app, stop } = await startTestServer({ dataDir });
  const isCached = z => Boolean(app.tiles.cached({ style: "winter", format: "jpg", ...tileAt(11.025, 47.015, z) }));
  try {
    const killed = spawn(...command(ONE_LOOK));
    const exit = once(killed, "exit");
    while (!isCached(6) && killed.exitCode === null) await sleep(10);
    killed.kill("SIGKILL");
    await exit;

    const { stdout } = spawnSync(...command(ONE_LOOK));
    const [, drawn, kept] = /Drew (\d+) tiles; (\d+) were/.exec(stdout).map(Number);
    expect(kept).toBeGreaterThan(0);
    expect(drawn + kept).toBe(countRuns(coveredRuns(app.regions.atlas.regions)));
    expect([15, 16].map(isCached)).toEqual([true, false]);
  } finally {
    await stop();
  }
});
