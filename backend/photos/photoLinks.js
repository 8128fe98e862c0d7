/** A photo as the API gives it. */
export const photoLink = (tourId, id) => ({ id, remoteUrl: `/api/tours/${tourId}/photos/${id}` });

/** A tour's photos, in the order of their upload. */
export const photoLinks = async (db, tourId) => {
  const photos = await db.selectFrom("photos").select("id").where("tourId", "=", tourId).orderBy("position").execute();
  return photos.map(({ id }) => photoLink(tourId, id));
};
