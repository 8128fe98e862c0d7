/** Orders ground by how hard it is. Any ferrata is above T4, since it needs a kit; B is above T5, and D above T6. */
export const rankOf = ({ grade, isFerrata, ferrataLevel }) =>
  isFerrata ? 4.2 + (ferrataLevel ?? 0) / 2 : (grade ?? 0);
