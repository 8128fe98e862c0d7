import { rmSync, writeFileSync } from "node:fs";
import { createWorkshop } from "../../importer/__tests__/support/fixtures.js";
import { openAtlas } from "../atlas.js";
import { regionPath, removeRegion } from "../regionFolder.js";
import { watchRegions } from "../watchRegions.js";

const { newFile, imported } = createWorkshop();
const namesOf = atlas => atlas.regions.map(({ name }) => name);

test("follows imports and removals, and keeps the last good map over a bad file", async () => {
  const dataDir = newFile("-data");
  let wake;
  const next = () => new Promise(resolve => (wake = resolve));
  const regions = watchRegions(dataDir, { pollMs: 5, onError: error => wake(error) });
  regions.onChange(atlas => wake(atlas));
  // The watcher's own timer keeps no process alive.
  const keepAlive = setInterval(() => {}, 1000);
  try {
    expect(namesOf(regions.atlas)).toEqual([]);
    const [first] = await Promise.all([next(), imported({ dataDir })]);
    expect(regions.atlas).toBe(first);

    writeFileSync(regionPath(dataDir, "bad"), "not a database");
    expect((await next()).message).toMatch(/bad\.region is damaged/);
    expect(regions.atlas).toBe(first);
    const named = openAtlas(dataDir, { names: namesOf(first) });
    expect(named.version).toBe(first.version);
    named.close();

    rmSync(regionPath(dataDir, "bad"));
    removeRegion(dataDir, "test");
    expect(namesOf(await next())).toEqual([]);
    expect(first.altitudeAt(11.05, 47.02)).toBeCloseTo(1500, 0);
  } finally {
    clearInterval(keepAlive);
    regions.close();
  }
});
