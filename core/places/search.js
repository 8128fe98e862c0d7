import { bboxContains } from "../geo/bbox.js";
import { matchesQuery, parseQuery, requiredSubstrings, searchText } from "../search/match.js";
import { SEARCH_RESULTS } from "./schemas.js";

// A match's score is the sum of these points, less one for each doubling of its distance.
const MATCH_POINTS = { wholeName: 100, wholeWords: 3, wordStarts: 2 };
const KIND_POINTS = { city: 6, town: 4.5, village: 3.5, hut: 3, pass: 2, lake: 2, peak: 1 };
const OTHER_KIND_POINTS = 1;
const PEAK_METRES_PER_POINT = 1200;
const NEARBY_KM = 10;
const KM_PER_DEGREE = 111.2;

// The closing space lets the last word be tested as a whole word, like the others.
const textOf = names => `${searchText(names)} `;

/** A place made ready for `searchPlaces`. */
export const searchEntry = place => ({
  place,
  text: textOf(place.names),
  prominence:
    (KIND_POINTS[place.kind] ?? OTHER_KIND_POINTS) + (place.kind === "peak" ? place.altM / PEAK_METRES_PER_POINT : 0),
});

const matchScorer = query => {
  const wordStarts = requiredSubstrings(query).map(spellings => spellings.map(spelling => ` ${spelling.trim()}`));
  const wholeWords = wordStarts.map(spellings => spellings.map(spelling => `${spelling} `));
  const isWholeName = name => parseQuery(name).length <= query.length && matchesQuery(textOf([name]), wholeWords);
  return ({ text, place }) => {
    if (!matchesQuery(text, wordStarts)) return 0;
    if (!matchesQuery(text, wholeWords)) return MATCH_POINTS.wordStarts;
    return place.names.some(isWholeName) ? MATCH_POINTS.wholeName : MATCH_POINTS.wholeWords;
  };
};

// Flat-earth distances rank as well as true ones, at a fraction of the cost.
const distanceScorer = near => {
  if (!near) return () => 0;
  const [lon, lat] = near;
  const squeeze = Math.cos((lat * Math.PI) / 180);
  return place =>
    Math.log2(1 + (Math.sqrt(((place.lon - lon) * squeeze) ** 2 + (place.lat - lat) ** 2) * KM_PER_DEGREE) / NEARBY_KM);
};

const outranks = (score, place, other) => score > other.score || (score === other.score && place.id < other.place.id);

/**
 * The places that typed text finds, by the rules of the tour search, best first: a whole name before all else, then
 * by how well the words match, how prominent the place is and how close to `near` (`[lon, lat]`) it lies.
 */
export const searchPlaces = (entries, text, { near, bbox, limit = SEARCH_RESULTS } = {}) => {
  const query = parseQuery(text);
  if (query.length === 0) return [];
  const [matchPoints, distancePoints] = [matchScorer(query), distanceScorer(near)];
  const best = [];
  for (let index = 0; index < entries.length; index++) {
    const entry = entries[index];
    if (!matchesQuery(entry.text, query)) continue;
    const { place, prominence } = entry;
    if (bbox && !bboxContains(bbox, place.lon, place.lat)) continue;
    const score = matchPoints(entry) + prominence - distancePoints(place);
    let rank = best.length;
    while (rank > 0 && outranks(score, place, best[rank - 1])) rank--;
    if (rank === limit) continue;
    best.splice(rank, 0, { score, place });
    if (best.length > limit) best.pop();
  }
  return best.map(({ place }) => place);
};
