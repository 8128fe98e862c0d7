import { createHash } from "node:crypto";

/** Each tour that a member has or had, with its version and its photos' ids, as `tourVersionsSchema` has it. */
export const tourVersions = async (db, userId) => {
  const rows = await db
    .selectFrom("ownTours")
    .leftJoin("photos", "photos.tourId", "ownTours.id")
    .select(["ownTours.id", "updatedAt", "fingerprint", "photos.id as photoId"])
    .where("ownerId", "=", userId)
    .orderBy("ownTours.id")
    .orderBy("position")
    .execute();
  const items = [];
  for (const { id, updatedAt, fingerprint, photoId } of rows) {
    if (items.at(-1)?.id !== id) items.push({ id, updatedAt, isDeleted: fingerprint === null, photoIds: [] });
    if (photoId !== null) items.at(-1).photoIds.push(photoId);
  }
  return { version: createHash("sha256").update(JSON.stringify(items)).digest("base64url"), items, nextCursor: null };
};
