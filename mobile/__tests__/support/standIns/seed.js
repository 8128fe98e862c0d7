// The stand-in's invented ground, tours, bulletin and weather.
import { describeTour, measureContent } from "@alpine-tours/core/own-tours/describeTour.js";
import { tourContentSchema } from "@alpine-tours/core/own-tours/schemas.js";
import { tourRowSchema } from "@alpine-tours/core/tours/schemas.js";

const DAY_MS = 24 * 3600 * 1000;
const FIGURES = ["lengthM", "ascentM", "descentM", "durationMin"];

/** A slope that rises to the north. */
export const altitudeAt = (lon, lat) => Math.round(1000 + (lat - 47) * 15_000);

/** A tour of `tourContentSchema` in full, measured on that slope. */
export const measuredTour = content => ({
  ...describeTour(content, measureContent(content, { altitudeAt })),
  stages: [],
  photos: [],
});

const catalogueTour = (id, title, sport, lats, more) => ({
  ...measuredTour(tourContentSchema.parse({ title, sport, waypoints: lats.map(lat => ({ lon: 11.4, lat })) })),
  id,
  source: "catalog",
  visibility: "public",
  ownerId: null,
  updatedAt: "2026-07-01T00:00:00.000Z",
  ...more,
});

const stageTour = () => {
  const lats = [47.08, 47.082, 47.085, 47.087];
  const stages = [1, 2, 3].map(day =>
    catalogueTour(`r1${day}`, `Hüttenweg, Etappe ${day}`, "hike", lats.slice(day - 1, day + 1), {
      parentTourId: "r10",
      stageIndex: day - 1,
    })
  );
  const totals = FIGURES.map(figure => [figure, stages.reduce((sum, stage) => sum + stage[figure], 0)]);
  const whole = {
    ...Object.fromEntries(totals),
    stageCount: 3,
    stages: stages.map(stage => tourRowSchema.parse(stage)),
  };
  return [catalogueTour("r10", "Hüttenweg", "hike", lats, whole), ...stages];
};

export const seedTours = () => [
  catalogueTour("r1", "Adlersteig", "via_ferrata", [47.01, 47.016], { difficulty: 3, grade: "C", quality: 5 }),
  catalogueTour("r2", "Zirbensteig", "via_ferrata", [47.02, 47.023], { difficulty: 2, grade: "B", quality: 3 }),
  catalogueTour("r3", "Ödkarspitze", "ski_tour", [47.05, 47.053], { quality: 4 }),
  ...stageTour(),
];

/** The reply of `GET /api/avalanche`: one Tyrolean bulletin that holds for a day from now. */
export const seedAvalanche = () => {
  const now = new Date().toISOString();
  const times = { validFrom: now, validUntil: new Date(Date.now() + DAY_MS).toISOString(), fetchedAt: now };
  const everywhere = { above: null, below: null, period: "all_day", aspects: [] };
  const unsaid = ["provider", "tendency", "warning", "headline", "activity", "snowpack", "advice"];
  const region = { regionId: "AT-07-99", regionName: "Ödkar", country: "AT", isSample: false };
  const danger = { dangerLevel: 3, dangerAbove: null, elevationBandM: null, problems: ["wind_slab"], aspects: [] };
  const bulletin = {
    ...times,
    ...Object.fromEntries(unsaid.map(field => [field, null])),
    publishedAt: now,
    ratings: [{ level: 3, isSnowless: false, ...everywhere }],
    problems: [{ type: "wind_slab", ...everywhere }],
  };
  return {
    items: [{ ...region, ...danger, ...times, bulletins: [0] }],
    bulletins: [bulletin],
    feedCount: 1,
    failingFeedCount: 0,
    shapesVersion: "stand-in",
    regionsWithoutShape: [],
  };
};

/** The reply of `GET /api/avalanche/regions`: that bulletin's region, which holds all the tours. */
export const seedRegionShapes = () => {
  const [west, south, east, north] = [11.3, 47, 11.46, 47.1];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  const region = { regionId: "AT-07-99", country: "AT", bbox: [west, south, east, north], polygons: [[ring]] };
  return { version: "stand-in", items: [region] };
};

/** The reply of `GET /api/weather`: one cold, calm day. */
export const seedWeather = ({ altM = null }) => {
  const fetchedAt = new Date().toISOString();
  const day = { date: fetchedAt.slice(0, 10), endsAt: new Date(Date.now() + DAY_MS).toISOString(), weatherCode: 0 };
  const air = { minTemperatureC: -9, maxTemperatureC: -2, minFreezingLevelM: 600, maxFreezingLevelM: 1200 };
  const wind = { windKmh: 5, gustsKmh: 12, windFromDeg: 270 };
  return { altM, fetchedAt, days: [{ ...day, ...air, ...wind, precipitationMm: 0, newSnowCm: 0 }] };
};
