import { fixFrom } from "../fix.js";
import { geoidHeightM } from "../geoid.js";

const onZugspitze = (source, heights) =>
  fixFrom({ coords: { latitude: 47.4211, longitude: 10.9863, altitudeAccuracy: 6, ...heights }, timestamp: 0 }, source);

test.each([
  ["android", 3010],
  ["iosBackground", 3010],
  ["browser", 3010],
  ["ios", 2962],
  ["appleBrowser", 2962],
])("%s reports the Zugspitze at %d m, which is 2,962 m above sea level", (source, altitude) => {
  expect(onZugspitze(source, { altitude }).altM).toBeCloseTo(2962, 0);
});

test.each([
  ["android", { altitude: 0, altitudeAccuracy: 0 }],
  ["ios", { altitude: 0, altitudeAccuracy: -1 }],
  ["iosBackground", { altitude: 48, altitudeAccuracy: -1 }],
  ["browser", { altitude: null }],
  ["appleBrowser", { altitude: null }],
])("an altitude that %s lacks stays unknown", (source, heights) => {
  expect(onZugspitze(source, heights).altM).toBeNull();
});

test("the geoid covers the whole earth, with its low south of India", () => {
  expect(geoidHeightM(78, 5)).toBeLessThan(-100);
  expect(geoidHeightM(180, 90)).toBe(geoidHeightM(-180, 90));
  expect(geoidHeightM(-180, -90)).toBe(-30);
});
