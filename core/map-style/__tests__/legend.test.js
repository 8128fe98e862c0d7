import { readFileSync } from "node:fs";
import { MAP_STYLES } from "../../tiles/grid.js";
import { COLORS } from "../colors.js";
import { legendFor } from "../legend.js";

const entriesOf = style => legendFor(style).flatMap(({ entries }) => entries);
const idsOf = items => [...new Set(items.map(({ id }) => id))].sort();

test.each(["en", "de", "it"])("every group and entry has a name in %s, and no name is spare", language => {
  const names = JSON.parse(readFileSync(new URL(`../../../mobile/locales/${language}/legend.json`, import.meta.url)));
  expect(Object.keys(names.groups).sort()).toEqual(idsOf(MAP_STYLES.flatMap(legendFor)));
  expect(Object.keys(names.entries).sort()).toEqual(idsOf(MAP_STYLES.flatMap(entriesOf)));
});

test.each(MAP_STYLES)("no two entries of the %s legend look the same", style => {
  const symbols = entriesOf(style).map(({ symbol }) => JSON.stringify(symbol));
  expect(new Set(symbols).size).toBe(symbols.length);
  expect(symbols.join()).not.toMatch(/NaN|undefined|null/);
});

test("the legend has the style's own colours and layers", () => {
  const t2 = style =>
    entriesOf(style)
      .find(({ id }) => id === "t2")
      .symbol.strokes.at(-1).color;
  expect(MAP_STYLES.map(t2)).toEqual([COLORS.summer.t2, COLORS.winter.t2]);
  expect(idsOf(legendFor("winter"))).toContain("slope");
  expect(idsOf(legendFor("summer"))).not.toContain("slope");
});
