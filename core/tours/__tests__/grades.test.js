import fc from "fast-check";
import {
  ferrataGradeText,
  frenchGradeText,
  parseFerrataScale,
  parseFrenchGrade,
  parsePisteDifficulty,
  parseSacScale,
  parseUiaaGrade,
  uiaaGradeText,
} from "../grades.js";

const FERRATA_SPELLINGS = {
  A: ["0", "1", "1-", "a", "K1"],
  "A/B": ["1+", "1.5", "1,5", "1/2", "2-", "A/B", "a - b"],
  B: ["2", "B", " 2 "],
  "B/C": ["2+", "2.5", "2-3", "3-", "B/C"],
  C: ["3", "C", "1;3", "A-C"],
  "C/D": ["3+", "3.5", "3/4", "4-", "C+"],
  D: ["4", "D", "4/3"],
  "D/E": ["4+", "4.5"],
  E: ["5"],
  "E/F": ["5+", "5/6"],
  F: ["6", "F"],
};

test.each(Object.entries(FERRATA_SPELLINGS))("via ferrata grade %s", (grade, spellings) => {
  expect(spellings.map(text => ferrataGradeText(parseFerrataScale(text)))).toEqual(spellings.map(() => grade));
});

test.each([
  ["hiking", 1],
  ["Demanding Mountain Hiking", 3],
  ["mountain_hiking;alpine_hiking", 4],
  ["T4-T5", 5],
  ["difficult_alpine_hiking", 6],
])("sac_scale %s is T%i", (text, level) => expect(parseSacScale(text)).toBe(level));

test("climbing grades read the hardest of a range", () => {
  const uiaa = ["4", "1-", "1-2", "5+/6-", "VII+"].map(text => uiaaGradeText(parseUiaaGrade(text)));
  expect(uiaa).toEqual(["IV", "I-", "II", "VI-", "VII+"]);
  const french = ["5", "6a+", "5c-6b", "6C"].map(text => frenchGradeText(parseFrenchGrade(text)));
  expect(french).toEqual(["5", "6a+", "6b", "6c"]);
});

test("freeride is a kind of run, and no grade", () => {
  expect(["advanced", "easy;expert", "freeride"].map(parsePisteDifficulty)).toEqual([4, 5, null]);
});

const PARSERS = [parseSacScale, parseFerrataScale, parseUiaaGrade, parseFrenchGrade, parsePisteDifficulty];

test.each([undefined, "", "yes", "unknown", "?", "99", "constructor"])("%p is not graded", text => {
  expect(PARSERS.map(parse => parse(text))).toEqual(PARSERS.map(() => null));
});

test("any text gives a real grade or none", () => {
  const text = fc.string({ unit: fc.constantFrom(..."0123456789abcfgkivxT+-/;,. ") });
  const check = value => {
    const ferrata = parseFerrataScale(value);
    if (ferrata !== null) expect(ferrataGradeText(ferrata)).toMatch(/^[A-G](\/[A-G])?$/);
    const uiaa = parseUiaaGrade(value);
    if (uiaa !== null) expect(uiaaGradeText(uiaa)).toMatch(/^[IVX]+[+-]?$/);
    expect([null, 1, 2, 3, 4, 5, 6]).toContain(parseSacScale(value));
  };
  fc.assert(fc.property(text, check), { seed: 1, numRuns: 2000 });
});
