import { withdrawTours } from "../tours/saveCatalogueTours.js";
import { changeAsMember, isBasedOn, nextVersion, ownTourState, requireOwnTour } from "./ownership.js";
import { readTour } from "./readTour.js";

/**
 * Deletes a member's tour with its photos; deleting it again changes nothing. With a `base` other than the stored
 * version, nothing is deleted. Resolves to `{ isConflict, tour }`.
 */
export const deleteOwnTour = (db, userId, id, base) =>
  changeAsMember(db, userId, async transaction => {
    const state = await ownTourState(transaction, id);
    if (state?.ownerId === userId && state.fingerprint === null) return { isConflict: false };
    const { visibility } = await requireOwnTour(transaction, userId, id);
    if (base !== undefined && !isBasedOn(state, base)) {
      return { isConflict: true, tour: await readTour(transaction, id, userId) };
    }
    if (visibility === "public") await withdrawTours(transaction, [id]);
    else await transaction.deleteFrom("tours").where("id", "=", id).execute();
    await transaction.deleteFrom("favourites").where("tourId", "=", id).where("userId", "=", userId).execute();
    await transaction
      .updateTable("ownTours")
      .set({ updatedAt: nextVersion(state.updatedAt), fingerprint: null, editIds: null, ownerFields: null })
      .where("id", "=", id)
      .execute();
    return { isConflict: false };
  });
