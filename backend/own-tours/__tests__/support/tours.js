import sharp from "sharp";
import { SAMPLE_SPOTS } from "../../../sample/extent.js";

const [LON, LAT] = SAMPLE_SPOTS.village;
const DEGREES_PER_METRE = 1 / 111_195;

/** A planned tour of 1 km, north from the sample's village. */
export const plannedTour = (changes = {}) => ({
  title: "To the alp",
  sport: "hike",
  source: "planned",
  waypoints: [0, 1000].map(metres => ({ lon: LON, lat: LAT + metres * DEGREES_PER_METRE, segmentMode: "straight" })),
  ...changes,
});

/** Track points due north: 5 m, 1 m up and 6 s apart. */
export const trackPoints = count =>
  Array.from({ length: count }, (_, index) => ({
    lat: LAT + index * 5 * DEGREES_PER_METRE,
    lon: LON,
    altM: 1000 + (index % 2000),
    accuracyM: 4,
    t: new Date(Date.UTC(2026, 6, 1, 6, 0, index * 6)).toISOString(),
    segment: 0,
  }));

/** A recorded tour of 1 km, 200 m up and 20 minutes. */
export const recordedTour = (changes = {}, points = trackPoints(201)) => ({
  title: "Morning walk",
  sport: "hike",
  source: "recorded",
  track: { startedAt: points[0].t, endedAt: points.at(-1).t, points },
  ...changes,
});

/** A sharp image of one colour. */
export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } });
