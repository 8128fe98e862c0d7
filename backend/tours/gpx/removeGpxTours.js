import { removeCatalogueTours } from "../saveCatalogueTours.js";

/** Removes tours that came from GPX files, all or none, and returns their `{ id, title }`. */
export const removeGpxTours = async (db, ids) => {
  const tours = await db
    .selectFrom("tours")
    .select(["id", "title"])
    .where("id", "in", ids)
    .where("origin", "=", "gpx")
    .execute();
  const unknown = ids.filter(id => !tours.some(tour => tour.id === id));
  if (unknown.length > 0) {
    throw new Error(`No tour from a GPX file has the id ${unknown.join(" or ")}. Nothing was removed.`);
  }
  await removeCatalogueTours(
    db,
    tours.map(({ id }) => id)
  );
  return tours;
};
