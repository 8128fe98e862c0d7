import { z } from "zod";
import { serviceOf } from "#core/avalanche/services.js";
import { bboxAround } from "#core/geo/bbox.js";
import { latSchema, lonSchema } from "#core/geo/position.js";

const toMetre = degrees => Math.round(degrees * 1e5) / 1e5;

const ring = z
  .array(z.tuple([lonSchema, latSchema], z.number()))
  .min(3)
  .transform(points => {
    const closed = String(points[0]) === String(points.at(-1)) ? points : [...points, points[0]];
    return closed.map(([lon, lat]) => [toMetre(lon), toMetre(lat)]);
  });
const polygon = z.array(ring).min(1);
const day = z.iso.date().nullish();

const collection = z.object({
  features: z.array(
    z.object({
      properties: z.object({ id: z.string(), start_date: day, end_date: day }),
      geometry: z.discriminatedUnion("type", [
        z.object({ type: z.literal("Polygon"), coordinates: polygon.transform(rings => [rings]) }),
        z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(polygon).min(1) }),
      ]),
    })
  ),
});

/** The outlines in a file of EAWS micro-regions, the retired ones too. */
export const parseRegionShapes = document => {
  const { data, error } = collection.safeParse(document);
  if (error) throw new Error(`It is not GeoJSON of micro-regions: see "${error.issues[0].path.join(".")}".`);
  return data.features
    .filter(({ properties }) => serviceOf(properties.id))
    .map(({ properties, geometry }) => ({
      regionId: properties.id,
      country: serviceOf(properties.id).country,
      bbox: bboxAround(geometry.coordinates.flat(2)),
      polygons: geometry.coordinates,
      firstDay: properties.start_date ?? null,
      retiredOn: properties.end_date ?? null,
    }));
};

/** The outlines that apply on a day, given as YYYY-MM-DD. */
export const shapesOn = (shapes, day) =>
  shapes
    .filter(({ firstDay, retiredOn }) => (!firstDay || firstDay <= day) && (!retiredOn || day < retiredOn))
    .map(({ firstDay, retiredOn, ...shape }) => shape);
