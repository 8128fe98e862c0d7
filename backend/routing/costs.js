import { walkingHours } from "#core/tours/measure.js";

// One metre to avoid outweighs any detour that a search reaches, so such ground is only taken when nothing else leads
// there, and then as little and as easy as possible.
const HOURS_PER_AVOIDED_M = 100;
const FIRST_ALPINE_GRADE = 5;
// Ground without heights must not pass for level.
const UNKNOWN_GROUND_FACTOR = 2;
const UNGRADED_FERRATA_LEVEL = 4;

const ON_FOOT = { ferrata: HOURS_PER_AVOIDED_M, alpine: HOURS_PER_AVOIDED_M };
const ROPED = { ferrata: 0, alpine: 0 };
const PENALTIES = { via_ferrata: { ferrata: 0, alpine: HOURS_PER_AVOIDED_M }, high_alpine: ROPED, climbing: ROPED };

/** The hours that a sport adds for each weighted metre of `ferrata` and of `alpine` (T5 and T6) ground. */
export const penaltiesFor = sport => PENALTIES[sport] ?? ON_FOOT;

/** The walking time along an edge of the trail graph and against it; Infinity where that is forbidden. */
export const hoursOn = ({ lengthM, ascentM, descentM, ground: { isOneWay, isOneWayBack } }) => {
  const hours = (upM, downM) =>
    upM === null ? UNKNOWN_GROUND_FACTOR * walkingHours(lengthM, 0, 0) : walkingHours(lengthM, upM, downM);
  return [isOneWayBack ? Infinity : hours(ascentM, descentM), isOneWay ? Infinity : hours(descentM, ascentM)];
};

/** An edge's metres of ferrata and of T5 or T6 ground, weighted by their grade. */
export const hardGroundOn = ({ lengthM, ground: { grade, isFerrata, ferrataLevel } }) => ({
  ferrata: isFerrata ? lengthM * (ferrataLevel ?? UNGRADED_FERRATA_LEVEL) : 0,
  alpine: !isFerrata && grade >= FIRST_ALPINE_GRADE ? lengthM * (grade - 2) : 0,
});
