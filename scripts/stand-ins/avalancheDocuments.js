/** A CAAML rating. */
export const rating = (mainValue, elevation, validTimePeriod) => ({ mainValue, elevation, validTimePeriod });

/** A CAAML bulletin for Wildspitze's region, valid on 12 January 2026 unless `fields` say otherwise. */
export const bulletin = (dangerRatings, { ids = ["AT-07-20"], ...fields } = {}) => ({
  bulletinID: "always-the-same",
  publicationTime: "2026-01-11T16:00:00Z",
  validTime: { startTime: "2026-01-11T17:00:00+01:00", endTime: "2026-01-12T17:00:00+01:00" },
  regions: ids.map(regionID => ({ regionID, name: `Region ${regionID}` })),
  dangerRatings,
  ...fields,
});

/** A `validTime` from and until so many hours from now. */
export const validHours = (from, until) => {
  const inHours = hours => new Date(Date.now() + hours * 3600_000).toISOString();
  return { startTime: inHours(from), endTime: inHours(until) };
};

export const ringOf = ([west, south, east, north]) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

/** A micro-region in the shape of a box. */
export const boxRegion = (id, bbox, dates) => ({
  type: "Feature",
  properties: { id, ...dates },
  geometry: { type: "Polygon", coordinates: [ringOf(bbox)] },
});
