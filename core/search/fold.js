const NOT_ASCII = /[^ -~]/;
const SINGLE_QUOTES = /[`´ʼ‘’‚‛′‹›]/g;
const DOUBLE_QUOTES = /[“”„‟″«»]/g;
const UMLAUTS = /([aou])\u0308/g;
const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f]|[\u00ad\u200b\u2060\ufeff]|\u200c|\u200d|\ufe0f/g;
const LETTERS_WITHOUT_BASE = { ß: "ss", æ: "ae", œ: "oe", ø: "o", đ: "d", ð: "d", ł: "l", ı: "i", þ: "th" };
const RESTORED_UMLAUTS = { a: "ä", o: "ö", u: "ü" };
const EXPANDED_UMLAUTS = { ä: "ae", ö: "oe", ü: "ue" };
const BARE_UMLAUTS = { ä: "a", ö: "o", ü: "u" };

/** Lower case without accents, with one kind of quote and ß as ss. Ä, ö and ü stay, as they have two spellings. */
export const foldKeepingUmlauts = text => {
  if (!NOT_ASCII.test(text)) return text.toLowerCase().replace(SINGLE_QUOTES, "'");
  return text
    .replace(SINGLE_QUOTES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .normalize("NFKD")
    .toLowerCase()
    .replace(UMLAUTS, (_, vowel) => RESTORED_UMLAUTS[vowel])
    .replace(ACCENTS_AND_INVISIBLES, "")
    .replace(/[ßæœøđðłıþ]/g, letter => LETTERS_WITHOUT_BASE[letter]);
};

/** `ötztal` -> `oetztal` */
export const expandUmlauts = folded => folded.replace(/[äöü]/g, umlaut => EXPANDED_UMLAUTS[umlaut]);

/** `ötztal` -> `otztal` */
export const bareUmlauts = folded => folded.replace(/[äöü]/g, umlaut => BARE_UMLAUTS[umlaut]);

/** `oetztal` -> `otztal`. The "ue" of Tauern, neuer and Quelle is no umlaut, and stays. */
export const contractUmlauts = folded => folded.replace(/[aeq]ue|([aou])e/g, (match, vowel) => vowel ?? match);
