import { firstFailing } from "@alpine-tours/core/catalogue/firstFailing.js";

/**
 * Where everything lies in a list of `count` equal rows with a header ahead of each of its `letters`
 * (`[{ start }]`, possibly none). Nothing is kept per row, so 50,000 rows cost no more than 50.
 */
export const listGeometry = ({ count, letters, rowHeight, headerHeight }) => {
  const headerTop = section => letters[section].start * rowHeight + section * headerHeight;
  const sectionOf = place => firstFailing(letters.length, section => letters[section].start <= place) - 1;
  const rowTop = place => place * rowHeight + (sectionOf(place) + 1) * headerHeight;
  return {
    height: count * rowHeight + letters.length * headerHeight,
    headerTop,
    rowTop,
    /** The letter whose stretch holds an offset, or -1 above the first. */
    sectionAt: offset => firstFailing(letters.length, section => headerTop(section) <= offset) - 1,
    /** The first row that reaches below an offset. */
    placeAt: offset => firstFailing(count, place => rowTop(place) + rowHeight <= offset),
  };
};
