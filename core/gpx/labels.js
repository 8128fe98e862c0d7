// A track's type, as recording apps and tour portals write it.
const SPORTS_BY_TYPE = [
  [/ski.?tour|backcountry.?ski/i, "ski_tour"],
  [/freeride/i, "freeride"],
  [/ferrata|klettersteig/i, "via_ferrata"],
  [/alpine.?tour|high.?alpine|hochtour|mountaineer/i, "high_alpine"],
  [/climb|klettern/i, "climbing"],
  [/hik(e|ing)|walk|wander|trekking/i, "hike"],
];

/** The sport that a GPX track's `type` names, else "other". */
export const sportOfType = type => SPORTS_BY_TYPE.find(([pattern]) => pattern.test(type ?? ""))?.[1] ?? "other";

/** A text of at most `length` units, ending in an ellipsis if it was cut. */
export const shorten = (text, length) =>
  text.length > length ? `${text.slice(0, length - 1).replace(/[\ud800-\udbff]$/, "")}…` : text;
