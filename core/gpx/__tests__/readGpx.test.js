import fc from "fast-check";
import { readGpx } from "../readGpx.js";

const point = (lat, ele = "", tag = "trkpt") => `<${tag} lat="${lat}" lon="11"><ele>${ele}</ele></${tag}>`;
const track = (...segments) => `<trk>${segments.map(points => `<trkseg>${points.join("")}</trkseg>`).join("")}</trk>`;
const gpx = body => `<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
const ROUTE = `<rte><name>Plan</name>${point(46, 5, "rtept")}${point(46.1, 6, "rtept")}</rte>`;

test("segments stay apart, and a route counts only where there is no track", () => {
  const { lines, name } = readGpx(gpx(ROUTE + track([point(47), point(47.1)], [point(47.3), point(47.4)])));
  expect(lines.map(line => line.map(([, lat]) => lat))).toEqual([
    [47, 47.1],
    [47.3, 47.4],
  ]);
  expect(name).toBeNull();
  expect(readGpx(gpx(ROUTE)).name).toBe("Plan");
});

test("pause marks and lost fixes are no places", () => {
  const marks = [point(100), point(200), '<trkpt lat="0" lon="0"/>', point("undefined")];
  expect(readGpx(gpx(track([point(47), ...marks, point(47.1)]))).lines[0]).toHaveLength(2);
});

test("missing, impossible and all-zero heights are unknown", () => {
  const heights = (...values) =>
    readGpx(gpx(track(values.map((ele, at) => point(47 + at / 100, ele))))).lines[0].map(([, , altM]) => altM);
  expect(heights(900, "", -32768, "bad")).toEqual([900, null, null, null]);
  expect(heights(0, 0)).toEqual([null, null]);
});

test("decimal commas and blank lines before the declaration are read", () => {
  expect(readGpx(`\n${gpx(track([point("47,25", "900,5"), point(47.3)]))}`).lines[0][0]).toEqual([11, 47.25, 900.5]);
});

test.each([
  ["<kml></kml>", /not a GPX file/],
  ["", /not a GPX file/],
  [gpx('<wpt lat="47" lon="11"/>'), /no track or route/],
  [gpx(track([point(47), point(47)])), /two different points/],
])("refuses %p", (text, message) => expect(() => readGpx(text)).toThrow(message));

test("a file cut off anywhere is refused, not read as a shorter tour", () => {
  const whole = gpx(track([47, 47.1, 47.2, 47.3].map(lat => point(lat, 900))));
  const check = length => expect(() => readGpx(whole.slice(0, length))).toThrow(/cut off/);
  fc.assert(fc.property(fc.nat(whole.length - 2), check), { seed: 1, numRuns: 300 });
});
