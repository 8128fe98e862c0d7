import { readdirSync, readFileSync } from "node:fs";
import fc from "fast-check";
import { describeWithRealData, realData } from "../../../backend/__tests__/support/realData.js";
import { tourContentSchema } from "../../own-tours/schemas.js";
import { SPORTS } from "../../tours/sports.js";
import { decodeGpx } from "../decodeGpx.js";
import { tourFromGpx } from "../tourFromGpx.js";
import { writeGpx } from "../writeGpx.js";

const read = text => tourContentSchema.parse(tourFromGpx(text, "File"));
const between = (min, max) => fc.double({ min, max, noNaN: true });
const words = fc.array(fc.constantFrom("Höhe", "<b>", "&amp;", "]]>", '"', "'", "⛰️", "a"), { minLength: 1 });
const time = fc.date({ min: new Date(0), max: new Date(4e12), noInvalidDate: true }).map(date => date.toISOString());
const place = { lon: between(5, 17), altM: fc.option(between(1, 4800)) };
const northwards = points => points.map((point, index) => ({ ...point, lat: 46 + index / 7 }));

const details = fc.record({
  title: words.map(parts => parts.join(" ")),
  description: fc.option(words.map(parts => parts.join("\r\n"))),
  sport: fc.constantFrom(...SPORTS),
  durationMin: fc.option(fc.nat(5000)),
  difficulty: fc.option(fc.integer({ min: 1, max: 6 })),
  grade: fc.option(fc.constant("C/D")),
});

const trackPoint = fc.record({ ...place, accuracyM: fc.option(between(1, 50)), t: fc.option(time) });
const stretches = fc.tuple(...[2, 1, 1].map(minLength => fc.array(trackPoint, { minLength })));
const recorded = fc.record({
  track: fc.record({
    startedAt: time,
    endedAt: time,
    points: stretches.map(all =>
      northwards(all.flatMap((points, segment) => points.map(point => ({ ...point, segment }))))
    ),
  }),
});

const waypoint = fc.record({ ...place, segmentMode: fc.constantFrom("routed", "straight"), geometryIndex: fc.nat(9) });
const planned = fc.record({
  waypoints: fc.array(waypoint, { minLength: 2 }).map(northwards),
  geometry: fc
    .array(fc.record(place), { minLength: 2 })
    .map(points => ({ type: "LineString", coordinates: northwards(points).map(({ lon, lat }) => [lon, lat]) })),
});

test.each([
  ["recorded", recorded],
  ["planned", planned],
])("a %s tour comes back from its GPX as it was", (_, line) => {
  const check = (...parts) => {
    const content = tourContentSchema.parse(Object.assign({}, ...parts));
    expect(read(writeGpx(content))).toEqual(content);
  };
  fc.assert(fc.property(details, line, check), { seed: 7, numRuns: 100 });
});

test("a point without a time does not shift the others', and a time without a zone is UTC", () => {
  const times = ["2026-07-01T08:00:00+0200", "", "2026-07-01 06:10:00", "soon"];
  const points = times.map((t, at) => `<trkpt lat="47.${at}" lon="11"><time>${t}</time></trkpt>`).join("");
  const { title, track } = read(`<gpx><trk><trkseg>${points}</trkseg></trk></gpx>`);
  expect(title).toBe("File");
  expect(track.points.map(({ t }) => t)).toEqual(["2026-07-01T06:00:00.000Z", null, "2026-07-01T06:10:00.000Z", null]);
});

describeWithRealData("other programs' files", () => {
  test("are the same tour after an export and another import", () => {
    const names = readdirSync(realData("gpx")).filter(
      name => name.endsWith(".gpx") && !/^(waypoint-only|osmtracker-empty|osmand-)/.test(name)
    );
    expect(names.length).toBeGreaterThan(10);
    for (const name of names) {
      const content = read(decodeGpx(readFileSync(realData(`gpx/${name}`))));
      expect(JSON.stringify(read(writeGpx(content))) === JSON.stringify(content) || name).toBe(true);
    }
  }, 60_000);
});
