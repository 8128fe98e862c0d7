import { distanceM } from "#core/geo/distance.js";

const RADIANS = Math.PI / 180;
// The Earth's radius as distanceM has it.
const RADIUS_M = distanceM([0, 0], [90, 0]) / (Math.PI / 2);

const unitVector = (lon, lat) => {
  const across = Math.cos(lat * RADIANS);
  return [across * Math.cos(lon * RADIANS), across * Math.sin(lon * RADIANS), Math.sin(lat * RADIANS)];
};

const squaredChord = metres => (metres >= Math.PI * RADIUS_M ? Infinity : 4 * Math.sin(metres / RADIUS_M / 2) ** 2);

const compareText = (a, b) => (a < b ? -1 : Number(a > b));

/** Orders `{ metres, sortKey, id }` as the distance sort does. */
export const compareByDistance = (a, b) =>
  a.metres - b.metres || compareText(a.sortKey, b.sortKey) || compareText(a.id, b.id);

/** A `{ id, sortKey, startLon, startLat }` record's keys in the distance sort from a position. */
export const distanceKeys = ({ id, sortKey, startLon, startLat }, position) => ({
  metres: Math.round(distanceM(position, [startLon, startLat])),
  sortKey,
  id,
});

/**
 * Finds tours by their distance from any position, at any depth. No database index orders by that, so this passes
 * over all starts as unit vectors, at about 2 ns each, and measures only those that can make the page.
 */
export const createStartIndex = records => {
  // In random order, the limit of the search shrinks early, wherever the position lies.
  const tours = [];
  records.forEach((record, count) => {
    const at = Math.floor(Math.random() * (count + 1));
    tours.push(tours[at]);
    tours[at] = record;
  });
  const vectors = new Float64Array(tours.length * 3);
  tours.forEach(({ startLon, startLat }, index) => vectors.set(unitVector(startLon, startLat), index * 3));

  /** The keys of the `count` nearest tours that come after the keys `after`, in order. */
  const nearest = (position, after, count) => {
    const [x, y, z] = unitVector(...position);
    const inner = after ? squaredChord(Math.max(0, after.metres - 1)) : 0;
    let outer = Infinity;
    let found = [];
    for (let at = 0; at < vectors.length; at += 3) {
      const dx = vectors[at] - x;
      const dy = vectors[at + 1] - y;
      const dz = vectors[at + 2] - z;
      const chord = dx * dx + dy * dy + dz * dz;
      if (chord < inner || chord > outer) continue;
      const keys = distanceKeys(tours[at / 3], position);
      if (after && compareByDistance(keys, after) <= 0) continue;
      if (found.push(keys) < 2 * count) continue;
      found = found.sort(compareByDistance).slice(0, count);
      outer = squaredChord(found[count - 1].metres + 1);
    }
    return found.sort(compareByDistance).slice(0, count);
  };

  return { nearest };
};
