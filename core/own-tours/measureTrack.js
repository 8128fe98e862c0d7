import { lineLengthM } from "../geo/distance.js";
import { estimateDurationMin, measureHeights } from "../tours/measure.js";

/** A track's points as one list for each stretch between pauses. */
export const segmentsOf = points => {
  const segments = [];
  points.forEach((point, index) => {
    if (index === 0 || (point.segment ?? 0) !== (points[index - 1].segment ?? 0)) segments.push([]);
    segments[segments.length - 1].push(point);
  });
  return segments;
};

/** A recorded time as a tour's duration: whole minutes, at least one; null if no time passed. */
export const wholeMinutes = totalMs => (totalMs > 0 ? Math.max(1, Math.round(totalMs / 60_000)) : null);

/** The minutes from each segment's first time to its last; null for a track without usable times. */
export const recordedMinutes = segments => {
  let totalMs = 0;
  for (const segment of segments) {
    const timed = segment.filter(({ t }) => t != null);
    if (timed.length > 1) totalMs += Math.max(0, new Date(timed[timed.length - 1].t) - new Date(timed[0].t));
    else if (segment.length > 1) return null;
  }
  return wholeMinutes(totalMs);
};

/**
 * `{ lengthM, ascentM, descentM, maxAltM, durationMin }` of a track's points. A pause adds to none of them.
 * Without times, the duration is the walking time.
 */
export const measureTrack = points => {
  const segments = segmentsOf(points);
  const lengthM = segments.reduce((sum, segment) => sum + lineLengthM(segment.map(({ lon, lat }) => [lon, lat])), 0);
  const heights = measureHeights(segments.map(segment => segment.map(({ altM }) => altM)));
  const totals = { lengthM: Math.round(lengthM), ...heights };
  return { ...totals, durationMin: recordedMinutes(segments) ?? estimateDurationMin(totals) };
};
