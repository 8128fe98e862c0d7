import { jest } from "@jest/globals";
import { estimateSchema } from "#core/offline/schemas.js";
import { countRuns, coveredRuns, runsAlong, runsInBbox, tilesOf } from "#core/tiles/tileRuns.js";
import { describeWithRealData } from "../../__tests__/support/realData.js";
import { startTestServer } from "../../__tests__/support/testServer.js";
import { WORLD } from "../../region/world.js";
import { SAMPLE_SPOTS } from "../../sample/extent.js";
import { PRIORITY } from "../../tiles/workers/drawQueue.js";
import { measureFeatures } from "../estimate/measureFeatures.js";
import { chooseProbes } from "../estimate/probes.js";

const SUMMER = { style: "summer", format: "webp" };
const WINTER = { style: "winter", format: "jpg" };
// So that the result does not depend on the speed of the machine.
const UNHURRIED = { measureUntilMs: 100_000, drawUntilMs: 100_000 };

const around = ([lon, lat], reach = 0.02) => [lon - reach, lat - reach * 0.7, lon + reach, lat + reach * 0.7];

let app, stop;
const useServer = region => {
  beforeAll(async () => {
    ({ app, stop } = await startTestServer({ region, environment: { TILE_WORKERS: "2" } }));
  });
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => stop());
};

const realBytes = async (look, runs) => {
  const sizeOf = async tile =>
    (await app.tiles.get({ ...look, ...tile }, { priority: PRIORITY.download })).bytes.length;
  return (await Promise.all(Array.from(tilesOf(runs), sizeOf))).reduce((sum, size) => sum + size);
};

const expectCloseEstimate = async (_name, look, bbox) => {
  const runs = runsInBbox(bbox);
  const draws = jest.spyOn(app.tiles, "draw");
  const { tiles, sizeBytes } = await app.sizeEstimator.estimate(look, runs, UNHURRIED);
  expect(tiles).toBe(countRuns(runs));
  expect(draws.mock.calls.length).toBeLessThan(tiles / 2);
  expect(Math.abs(sizeBytes / (await realBytes(look, runs)) - 1)).toBeLessThan(0.1);
};

describe("on the sample", () => {
  useServer("sample");
  const get = query => app.inject({ url: "/api/offline/estimate", query });
  const post = payload => app.inject({ method: "POST", url: "/api/offline/estimate", payload });

  test("the estimate of ground that was never drawn is within 10 %", () =>
    expectCloseEstimate("village", WINTER, around(SAMPLE_SPOTS.village, 0.035)));

  test("a corridor whose tiles are all drawn is told to the byte, however its runs are ordered or repeated", async () => {
    const runs = runsAlong({ type: "LineString", coordinates: [SAMPLE_SPOTS.village] }, 500);
    const sizeBytes = await realBytes(WINTER, runs);
    const reply = await post({ ...WINTER, runs: [...runs, ...runs].reverse() });
    expect(reply.json()).toEqual({ tiles: countRuns(runs), sizeBytes });
  });

  test("only tiles on the map count, whatever the box", async () => {
    const world = estimateSchema.parse((await get({ ...WINTER, bbox: "-180,-90,180,90" })).json());
    expect(world.tiles).toBe(countRuns(coveredRuns(app.regions.atlas.regions)));
    expect(world.sizeBytes / world.tiles).toBeGreaterThan(10_000);
    expect((await get({ bbox: "-80,10,-79,11" })).json()).toEqual({ tiles: 0, sizeBytes: 0 });
    expect((await post({ runs: [] })).json()).toEqual({ tiles: 0, sizeBytes: 0 });
  });

  test.each([{}, { bbox: "11,47,12" }, { bbox: "12,47,11,48" }, { bbox: "11,47,12,48", style: "spring" }])(
    "the query %j is refused",
    async query => expect((await get(query)).statusCode).toBe(400)
  );

  test.each([[[16, 0, 0, 1]], [[15, 0, 5, 4]], [[6, 0, 0, 64]]])("the run %j is refused", async run =>
    expect((await post({ runs: [run] })).statusCode).toBe(400)
  );

  test("once warmed up, it answers although no worker does", async () => {
    await app.sizeEstimator.calibrate();
    jest.spyOn(app.tiles, "draw").mockReturnValue(new Promise(() => {}));
    const bbox = around(SAMPLE_SPOTS.glacier);
    const { sizeBytes } = (await get({ ...SUMMER, bbox: bbox.join() })).json();
    jest.restoreAllMocks();
    expect(Math.abs(sizeBytes / (await realBytes(SUMMER, runsInBbox(bbox))) - 1)).toBeLessThan(0.2);
  });
});

describeWithRealData("on Liechtenstein, the estimate of ground that was never drawn is within 10 %", () => {
  useServer("liechtenstein");
  test.each([
    ["town", SUMMER, around([9.515, 47.16], 0.035)],
    ["rock", WINTER, around([9.57, 47.075], 0.035)],
    ["forest", SUMMER, around([9.59, 47.18], 0.035)],
  ])("%s", expectCloseEstimate);
});

test("the probes of a huge area are few, and their weights add up to its tiles", async () => {
  const runs = runsInBbox([9, 45.5, 16, 48.5]);
  const probes = await chooseProbes(runs, () => [], Infinity);
  expect(probes.length).toBeLessThan(400);
  expect(probes.reduce((sum, { weight }) => sum + weight, 0)).toBeCloseTo(countRuns(runs));
});

test("features are measured within the tile only", () => {
  const tile = { z: 15, x: 100, y: 200 };
  const shape = (kind, type, ...points) => {
    const coords = points.flatMap(([x, y]) => [tile.x + x, tile.y + y]).map(unit => (unit * WORLD) / 2 ** tile.z);
    return { kind, type, coords, ends: [points.length] };
  };
  const measured = measureFeatures(
    [shape("path", "line", [-1, -1], [3, 3]), shape("lake", "area", [-5, -5], [0.5, -5], [0.5, 5], [-5, 5], [-5, -5])],
    tile
  );
  expect(Object.fromEntries(measured)).toEqual({
    path: { length: expect.closeTo(Math.SQRT2), share: 0 },
    lake: { length: 1, share: 0.5 },
  });
});
