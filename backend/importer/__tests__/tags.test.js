import { allNames, isClosedToWalkers, parseEle } from "../osm/tags.js";

test.each([
  ["2599", 2599],
  ["2.599", 2599],
  ["2,599", 2599],
  ["2'599", 2599],
  ["2 599 m", 2599],
  ["2599 m", 2599],
  ["2599m", 2599],
  ["2599,5", 2599.5],
  ["2599.5", 2599.5],
  ["2.599,5", 2599.5],
  ["455.123", 455.123],
  ["ca. 1800", 1800],
  ["1800 m ü. M.", 1800],
  ["2599;2601", 2599],
  ["1000 ft", 304.8],
  ["0", 0],
])("reads the height %s", (text, metres) => expect(parseEle(text)).toBeCloseTo(metres, 6));

test.each([undefined, "", "high", "25990", "1200-1400", "2 km", "1.2.3", "1e3"])("knows no height for %s", text =>
  expect(parseEle(text)).toBeNull()
);

test("lists every name once, with the main one first", () => {
  const tags = { "name:it": "Ortisei", name: "St. Ulrich", "name:de": "St. Ulrich", alt_name: "Urtijëi; Sankt Ulrich" };
  expect(allNames({ ...tags, "name:etymology": "Ulrich of Augsburg" })).toEqual([
    "St. Ulrich",
    "Ortisei",
    "Urtijëi",
    "Sankt Ulrich",
  ]);
});

test("lets the foot tag override the access tag", () => {
  const cases = [{ access: "private" }, { foot: "no" }, { access: "no", foot: "yes" }, { access: "forestry" }, {}];
  expect(cases.map(isClosedToWalkers)).toEqual([true, true, false, false, false]);
});
