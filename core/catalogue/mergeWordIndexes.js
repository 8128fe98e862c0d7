import { readTerms, wordIndexColumns } from "./wordIndex.js";

const POSTINGS_PER_STEP = 20_000;

const cursorOver = (columns, newRows, spare) => {
  const { text, termStarts, postingStarts } = readTerms(columns);
  const { postings } = columns;
  const termAt = index =>
    index < columns.termSizes.length ? text.slice(termStarts[index], termStarts[index + 1]) : null;
  let index = 0;
  const cursor = {
    term: termAt(0),
    rows: new Int32Array(spare + 1),
    // Fills `rows` with the term's new row numbers, none if the cursor is at another term, and ends them with `spare`.
    take(term) {
      const { rows } = cursor;
      let count = 0;
      if (cursor.term === term) {
        for (let next = postingStarts[index], end = postingStarts[index + 1], row = 0; next < end; next++) {
          const newRow = newRows[(row += postings[next])];
          if (newRow >= 0) rows[count++] = newRow;
        }
        cursor.term = termAt(++index);
      }
      rows[count] = spare;
      return count;
    },
  };
  return cursor;
};

const interleave = (first, second, postings, start, end) => {
  for (let next = start, a = 0, b = 0, previous = 0; next < end; next++) {
    const row = first[a] < second[b] ? first[a++] : second[b++];
    postings[next] = row - previous;
    previous = row;
  }
};

/**
 * One word index from two, each given as `{ columns, newRows }`; a new row of -1 drops the row.
 * Yields between short steps, and returns the columns.
 */
export function* mergeWordIndexes(sources, rowCount) {
  const [first, second] = sources.map(({ columns, newRows }) => cursorOver(columns, newRows, rowCount));
  const postings = new Uint32Array(sources[0].columns.postings.length + sources[1].columns.postings.length);
  const terms = [];
  const counts = [];
  let total = 0;
  for (let pauseAt = 0; first.term !== null || second.term !== null;) {
    if (total >= pauseAt) {
      pauseAt = total + POSTINGS_PER_STEP;
      yield;
    }
    const term = second.term === null || (first.term !== null && first.term < second.term) ? first.term : second.term;
    const count = first.take(term) + second.take(term);
    if (count === 0) continue;
    interleave(first.rows, second.rows, postings, total, (total += count));
    terms.push(term);
    counts.push(count);
  }
  yield;
  return wordIndexColumns(terms, counts, postings.subarray(0, total));
}
