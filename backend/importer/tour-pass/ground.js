import Flatbush from "flatbush";
import { bboxContains } from "#core/geo/bbox.js";
import { createPlaceReader } from "../../region/placeReader.js";
import { METRES_PER_DEGREE } from "../../region/terrainFormat.js";
import { createTerrainReader } from "../../region/terrainReader.js";
import { areaContains, worldX, worldY } from "../../region/world.js";
import { memo } from "../memo.js";

const RADIANS = Math.PI / 180;
// Places are looked up for squares of this size, and then picked by distance.
const SQUARE_DEGREES = 0.02;

const placeFinder = region => {
  const places = createPlaceReader([region]);
  const around = memo(radiusM =>
    memo(column =>
      memo(row => {
        const [lon, lat] = [column * SQUARE_DEGREES, row * SQUARE_DEGREES];
        const reachLat = SQUARE_DEGREES + radiusM / METRES_PER_DEGREE;
        const reachLon = reachLat / Math.cos(lat * RADIANS);
        return [...places([lon - reachLon, lat - reachLat, lon + reachLon, lat + reachLat])];
      })
    )
  );
  return (lon, lat, radiusM) => {
    const reach = radiusM / METRES_PER_DEGREE;
    const narrowing = Math.cos(lat * RADIANS);
    const candidates = around(radiusM)(Math.round(lon / SQUARE_DEGREES))(Math.round(lat / SQUARE_DEGREES));
    // Over a few kilometres the earth is flat enough.
    return candidates.filter(place => ((place.lon - lon) * narrowing) ** 2 + (place.lat - lat) ** 2 <= reach ** 2);
  };
};

const glacierFinder = glaciers => {
  if (glaciers.length === 0) return () => false;
  const index = new Flatbush(glaciers.length);
  for (const { bounds } of glaciers) index.add(bounds.minX, bounds.minY, bounds.maxX, bounds.maxY);
  index.finish();
  return (lon, lat) => {
    const x = worldX(lon);
    const y = worldY(lat);
    return index.search(x, y, x, y).some(at => areaContains(glaciers[at], x, y));
  };
};

/** What `buildTours` asks about the ground, answered from a region's terrain and places. */
export const groundOf = (region, glaciers) => ({
  covers: (lon, lat) => bboxContains(region.info.bbox, lon, lat),
  altitudeAt: createTerrainReader([region]).altitudeAt,
  placesNear: placeFinder(region),
  isOnGlacier: glacierFinder(glaciers),
});
