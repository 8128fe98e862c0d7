import { requiredSubstrings, searchTerms } from "../search/match.js";
import { asciiBytes, asciiText, toAsciiJson } from "./asciiJson.js";
import { startsOf } from "./textColumn.js";

// The index holds each distinct search term once, in order, all in one string. A term's postings are the rows
// that have it, each as the step from the one before. Typing thus scans the words, and never the tours.

const REMEMBERED_WORDS = 12;

/** The index's columns, from the terms in order and their postings. */
export const wordIndexColumns = (terms, postingCounts, postings) => ({
  termSizes: Uint32Array.from(terms, term => term.length),
  terms: asciiBytes(toAsciiJson(terms.join(""))),
  postingCounts: Uint32Array.from(postingCounts),
  postings,
});

/** Collects the names of each row, given in rising order of rows. */
export const createWordIndexWriter = () => {
  const rowsByTerm = new Map();
  const listsByName = new Map();
  const listFor = term => rowsByTerm.get(term) ?? rowsByTerm.set(term, []).get(term);
  let total = 0;
  return {
    add(row, names) {
      for (const name of names) {
        if (!listsByName.has(name)) listsByName.set(name, searchTerms(name).map(listFor));
        for (const rows of listsByName.get(name)) {
          if (rows[rows.length - 1] === row) continue;
          rows.push(row);
          total++;
        }
      }
    },
    columns() {
      const terms = [...rowsByTerm.keys()].sort();
      const lists = terms.map(term => rowsByTerm.get(term));
      const postings = new Uint32Array(total);
      let next = 0;
      for (const rows of lists) rows.forEach((row, index) => (postings[next++] = index ? row - rows[index - 1] : row));
      return wordIndexColumns(
        terms,
        lists.map(rows => rows.length),
        postings
      );
    },
  };
};

/** The terms as one string, where each of them starts in it, and where its postings start. */
export const readTerms = columns => ({
  text: JSON.parse(asciiText(columns.terms)),
  termStarts: startsOf(columns.termSizes),
  postingStarts: startsOf(columns.postingCounts),
});

const termAt = (termStarts, position, firstPossible) => {
  let low = firstPossible;
  let step = 1;
  while (termStarts[low + step] <= position) {
    low += step;
    step *= 2;
  }
  for (step >>= 1; step > 0; step >>= 1) if (termStarts[low + step] <= position) low += step;
  return low;
};

/** Answers a parsed query with one `{ has, rows }` for each word: a flag per row, and the rows flagged. */
export const openWordIndex = (columns, rowCount) => {
  const { text, termStarts, postingStarts } = readTerms(columns);
  const remembered = new Map();

  const lookUp = spellings => {
    const { postings } = columns;
    const has = new Uint8Array(rowCount);
    const rows = new Uint32Array(rowCount);
    let count = 0;
    for (const spelling of spellings) {
      let term = 0;
      for (let found = text.indexOf(spelling); found >= 0; found = text.indexOf(spelling, termStarts[++term])) {
        term = termAt(termStarts, found, term);
        for (let next = postingStarts[term], end = postingStarts[term + 1], row = 0; next < end; next++) {
          row += postings[next];
          if (has[row] === 0) {
            has[row] = 1;
            rows[count++] = row;
          }
        }
      }
    }
    return { has, rows: rows.subarray(0, count) };
  };

  return query =>
    requiredSubstrings(query).map(spellings => {
      const key = spellings.join("\n");
      const matches = remembered.get(key) ?? lookUp(spellings);
      remembered.delete(key);
      remembered.set(key, matches);
      if (remembered.size > REMEMBERED_WORDS) remembered.delete(remembered.keys().next().value);
      return matches;
    });
};
