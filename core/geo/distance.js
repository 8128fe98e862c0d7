import { distance } from "@turf/distance";

const IN_METRES = { units: "meters" };

/** Haversine distance in metres between two `[lon, lat]` positions. */
export const distanceM = (from, to) => distance(from, to, IN_METRES);

/** Sum of the haversine distances along a list of `[lon, lat]` positions. */
export const lineLengthM = line => {
  let lengthM = 0;
  for (let index = 1; index < line.length; index++) lengthM += distanceM(line[index - 1], line[index]);
  return lengthM;
};

/** The unbroken parts of a GeoJSON LineString or MultiLineString. */
export const linesOf = geometry => (geometry.type === "LineString" ? [geometry.coordinates] : geometry.coordinates);
