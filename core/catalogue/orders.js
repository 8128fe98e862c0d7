import { distanceM } from "../geo/distance.js";
import { MICRODEGREES, UNKNOWN } from "./rows.js";

const DIGIT_BITS = 12;
const DIGIT_MASK = (1 << DIGIT_BITS) - 1;
const RADIANS_PER_UNIT = Math.PI / 180 / MICRODEGREES;
const EARTH_RADIUS_M = distanceM([0, 0], [180, 0]) / Math.PI;

/** The rows 0, 1, 2 ..., which is A to Z. */
export const nameOrder = count => {
  const order = new Uint32Array(count);
  for (let row = 0; row < count; row++) order[row] = row;
  return order;
};

/** The rows by rising whole-number value, unknown last. A radix sort, which keeps equal values from A to Z. */
export const valueOrder = (values, byName) => {
  const count = values.length;
  let largest = 0;
  for (let row = 0; row < count; row++) if (values[row] > largest) largest = values[row];

  // UNKNOWN has every bit set, so it goes last as long as the digits in use can hold more than the largest value.
  let order = byName;
  for (let shift = 0; shift === 0 || 2 ** shift <= largest - UNKNOWN; shift += DIGIT_BITS) {
    const mask = DIGIT_MASK;
    const next = new Uint32Array(mask + 2);
    for (let row = 0; row < count; row++) next[((values[row] >> shift) & mask) + 1]++;
    for (let digit = 0; digit < mask; digit++) next[digit + 1] += next[digit];
    const sorted = new Uint32Array(count);
    for (let place = 0; place < count; place++) {
      const row = order[place];
      sorted[next[(values[row] >> shift) & mask]++] = row;
    }
    order = sorted;
  }
  return order;
};

/** `distanceM` from one position to every start, in whole metres, without its cost per call. */
export const distancesFrom = (lon, lat, { lonsE6, latsE6 }) => {
  const { asin, cos, sin, sqrt } = Math;
  const count = lonsE6.length;
  const radians = RADIANS_PER_UNIT;
  const halfRadians = radians / 2;
  const diameterM = 2 * EARTH_RADIUS_M;
  const fromLon = lon * MICRODEGREES;
  const fromLat = lat * MICRODEGREES;
  const fromCos = cos(fromLat * radians);
  const distancesM = new Int32Array(count);
  for (let row = 0; row < count; row++) {
    const toLat = latsE6[row];
    const north = sin((toLat - fromLat) * halfRadians);
    const east = sin((lonsE6[row] - fromLon) * halfRadians);
    const share = north * north + east * east * fromCos * cos(toLat * radians);
    distancesM[row] = diameterM * asin(sqrt(share < 1 ? share : 1)) + 0.5;
  }
  return distancesM;
};

/** Each row's place in an order. */
export const placesIn = order => {
  const count = order.length;
  const places = new Uint32Array(count);
  for (let place = 0; place < count; place++) places[order[place]] = place;
  return places;
};
