import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH, MAX_WAYPOINTS } from "../own-tours/limits.js";
import { shorten, sportOfType } from "./labels.js";
import { readGpxParts } from "./readGpx.js";

const numberOr = (text, otherwise) => (text === undefined ? otherwise : Number(text));

const asPlanned = ([waypoints], track) => ({
  source: "planned",
  waypoints: waypoints.map(({ lat, lon, altM, own }) => ({
    lat,
    lon,
    altM,
    segmentMode: own.segmentMode ?? "straight",
    geometryIndex: numberOr(own.geometryIndex, undefined),
  })),
  geometry: {
    type: "LineString",
    coordinates: (track?.segments.flat() ?? waypoints).map(({ lon, lat }) => [lon, lat]),
  },
});

const asRecorded = ({ segments, own }) => {
  const points = segments.flatMap((segment, index) =>
    segment.map(({ own: extra, ...point }) => ({
      ...point,
      accuracyM: numberOr(extra.accuracyM, null),
      segment: index,
    }))
  );
  const times = points.map(({ t }) => t).filter(Boolean);
  const startedAt = own.startedAt ?? times[0] ?? null;
  return { source: "recorded", track: { startedAt, endedAt: own.endedAt ?? times[times.length - 1] ?? null, points } };
};

/**
 * The content of a member's tour from a GPX text, titled `fallbackTitle` if it has no name. A lone route, and what this
 * app wrote of a planned tour, is planned; anything else is a track, which keeps every point, height and time.
 */
export const tourFromGpx = (text, fallbackTitle) => {
  const { track, route } = readGpxParts(text);
  const { name, description, type, own } = track ?? route;
  const waypoints = route?.segments.length === 1 && route.segments[0].length <= MAX_WAYPOINTS && route.segments[0];
  const isPlanned = waypoints && (!track || waypoints[0].own.segmentMode !== undefined);
  return {
    title: shorten((name ?? fallbackTitle).normalize().replace(/\s+/g, " "), MAX_TITLE_LENGTH),
    sport: sportOfType(type),
    description: description && shorten(description, MAX_DESCRIPTION_LENGTH),
    durationMin: numberOr(own.durationMin, null),
    difficulty: numberOr(own.difficulty, null),
    grade: own.grade ?? null,
    ...(isPlanned ? asPlanned(route.segments, track) : asRecorded(track ?? route)),
  };
};
