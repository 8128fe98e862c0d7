import fc from "fast-check";
import { matchesQuery, parseQuery, searchText } from "../match.js";

const NAMES = [
  ["Großglockner"],
  ["Ötztal"],
  ["Pfaelzerhuette"],
  ["St. Anton"],
  ["Sankt Anton am Arlberg"],
  ["Antonsteig", "Stuben"],
  ["Stubai"],
  ["Seceda", "Urtijëi", "Ortisei", "St. Ulrich"],
  ["Ulrichsberg Steig"],
  ["Hohe Tauern"],
  ["Taurnweg"],
  ["Neuer Weg"],
  ["Neurath"],
  ["100% Fels"],
  ["weg_nord"],
  ["„Alte“ Route"],
  ["Baita dell’Alpino"],
  ["<b>Fett</b>"],
  ["Olperer Hütte"],
  ["Drei-Zinnen-Hütte"],
  ["Monte Roen"],
  ["Kronplatz"],
  ["Blaueis"],
];

const finds = (names, typed) => matchesQuery(searchText(names), parseQuery(typed));
const found = typed => NAMES.filter(names => finds(names, typed)).map(([title]) => title);

describe("search", () => {
  it.each([
    [["grossglockner", "GROẞGLOCKNER", "glockner"], ["Großglockner"]],
    [["oetztal", "otztal", "O\u0308tztal", " Ötztal\u00a0"], ["Ötztal"]],
    [["Pfälzerhütte", "pfälzer hütte", "hütte pfälzer", "pfalzerhutte", "pfaelzerhutte"], ["Pfaelzerhuette"]],
    [
      ["st anton", "St.Anton", "Sankt Anton", "anton sankt"],
      ["St. Anton", "Sankt Anton am Arlberg"],
    ],
    [["Urtijei", "Ortisei", "St. Ulrich"], ["Seceda"]],
    [["tauern"], ["Hohe Tauern"]],
    [["neuer"], ["Neuer Weg"]],
    [["%", "100%"], ["100% Fels"]],
    [["_"], ["weg_nord"]],
    [['"', "„alte“", "alte"], ["„Alte“ Route"]],
    [["'", "dell'alpino", "dell alpino", "dell´ Alpino"], ["Baita dell’Alpino"]],
    [["<b>"], ["<b>Fett</b>"]],
    [["Olpererhütte", "olpererhuette"], ["Olperer Hütte"]],
    [["Dreizinnenhütte", "drei zinnen"], ["Drei-Zinnen-Hütte"]],
    [["roen"], ["Monte Roen"]],
    [["eis"], ["Blaueis"]],
    [["\\", "*", "a%", "' OR 1=1"], []],
  ])("%j finds %j", (typings, titles) =>
    typings.forEach(typed => expect([typed, found(typed)]).toEqual([typed, titles]))
  );

  it("reads one or two letters as the start of a word", () => {
    expect(found("st")).toEqual(expect.arrayContaining(["Stubai", "St. Anton", "Sankt Anton am Arlberg"]));
    expect(found("kr")).toEqual(["Kronplatz"]);
  });

  it("finds everything while nothing is typed", () =>
    ["", "  ", undefined].forEach(typed => expect(found(typed)).toHaveLength(NAMES.length)));

  it("finds any name at each keystroke of typing it", () => {
    const letters = fc.constantFrom(..."aeouäöüÄßséë stnk.-'\"%1");
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: letters, maxLength: 16 }), fc.string({ unit: "grapheme" })), name => {
        [...name].forEach((_, last, typed) => expect(finds([name], typed.slice(0, last + 1).join(""))).toBe(true));
      }),
      { seed: 5, numRuns: 2000 }
    );
  });
});
