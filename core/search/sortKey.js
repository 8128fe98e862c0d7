import { bareUmlauts, foldKeepingUmlauts } from "./fold.js";

/** The headings of the index, in order. */
export const INDEX_LETTERS = [..."#ABCDEFGHIJKLMNOPQRSTUVWXYZ"];

const PIECES = /[a-z]+|[0-9]+|[\u0100-\u1fff\u3040-\ud7ff]+/g;

// The count of digits goes first, so that 2 comes before 10.
const numberKey = digits => {
  const number = digits.replace(/^0+(?=.)/, "");
  return (number.length < 9 ? number.length : `9${String(number.length).padStart(4, "0")}`) + number;
};

const otherScriptKey = letters =>
  letters.replace(/./g, letter => `#${letter.charCodeAt(0).toString(16).padStart(4, "0")}`);

const pieceKey = piece => {
  if (piece[0] <= "9") return numberKey(piece);
  return piece[0] <= "z" ? piece : otherScriptKey(piece);
};

/**
 * A title's place in a German index, as printable ASCII that orders by `<`: word by word, Ö under O, ß as ss,
 * numbers by value and ahead of the letters. Quotes and brackets don't count.
 */
export const sortKey = title => {
  const pieces = bareUmlauts(foldKeepingUmlauts(title)).replace(/'/g, "").match(PIECES);
  return pieces ? pieces.map(pieceKey).join(" ") : "";
};

/** The heading that a sort key files under: A to Z, or # for digits and other scripts. */
export const indexLetter = key => (key >= "a" ? key[0].toUpperCase() : "#");
