import fc from "fast-check";
import { INDEX_LETTERS, indexLetter, sortKey } from "../sortKey.js";

const SEED = { seed: 5, numRuns: 500 };
const expectInOrder = titles =>
  titles
    .slice(1)
    .forEach((title, index) => expect([title, sortKey(titles[index]) < sortKey(title)]).toEqual([title, true]));

describe("the order of titles", () => {
  it("is that of a German index", () =>
    expectInOrder([
      "3 Zinnen",
      "12er Kogel",
      "Ahornspitze",
      "Am Brand",
      "Amberger Hütte",
      "Äußere Wetterspitze",
      "de Lavaredo",
      "Etappe 2",
      "Etappe 10",
      "Ortler",
      "Ötztaler Urkund",
      "Zugspitze",
    ]));

  it.each([
    ["Großglockner", "GROSSGLOCKNER"],
    ["Ötztal", "O\u0308tztal"],
    ["„Drei Schwestern“", "Drei Schwestern"],
    ["(Alter) Weg", "  alter   Weg "],
    ["'s Hüttli", "s Huttli"],
    ["Drei-Zinnen-Weg", "Drei Zinnen Weg"],
    ["Etappe 02", "Etappe 2"],
  ])("files %s like %s", (title, twin) => expect(sortKey(title)).toBe(sortKey(twin)));

  it.each([
    ["Ötztal", "O"],
    ['"Zugspitze"', "Z"],
    ["[alt] Weg", "A"],
    ["Špik", "S"],
    ["66 Liechtensteiner Panoramaweg", "#"],
    ["Эльбрус", "#"],
    ["???", "#"],
  ])("files %s under %s", (title, letter) => expect(indexLetter(sortKey(title))).toBe(letter));

  it("orders numbers by value", () =>
    fc.assert(
      fc.property(fc.bigInt(0n, 10n ** 20n), fc.bigInt(0n, 10n ** 12n), (a, b) => {
        expect(sortKey(`Weg ${a} Nord`) < sortKey(`Weg ${b} Nord`)).toBe(a < b);
      }),
      SEED
    ));

  it("gives any text a printable key, and keeps each letter's titles together", () =>
    fc.assert(
      fc.property(fc.array(fc.oneof(fc.string(), fc.string({ unit: "grapheme" }))), titles => {
        const keys = titles.map(sortKey).sort();
        keys.forEach(key => expect(key).toMatch(/^[ -~]*$/));
        const headings = keys.map(key => INDEX_LETTERS.indexOf(indexLetter(key)));
        expect(headings).not.toContain(-1);
        expect(headings).toEqual([...headings].sort((a, b) => a - b));
      }),
      SEED
    ));
});
