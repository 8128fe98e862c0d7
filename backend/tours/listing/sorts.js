export const TIE_BREAKERS = ["sortKey", "id"];

/** What each sort orders by: columns of the tours table, or `metres` from the caller. */
export const KEYS_BY_SORT = {
  name: TIE_BREAKERS,
  distance: ["metres", ...TIE_BREAKERS],
  length: ["lengthM", ...TIE_BREAKERS],
  difficulty: ["difficultyOrder", ...TIE_BREAKERS],
  duration: ["durationOrder", ...TIE_BREAKERS],
};

/** Orders lists of keys as the database does. */
export const compareKeys = (a, b) => {
  for (let index = 0; index < a.length; index++) if (a[index] !== b[index]) return a[index] < b[index] ? -1 : 1;
  return 0;
};
