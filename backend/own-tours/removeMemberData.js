import { withdrawTours } from "../tours/saveCatalogueTours.js";
import { changeAsMember } from "./ownership.js";

/** Deletes all of a member's tours and photos, and takes the public ones out of the phones' catalogues. */
export const removeMemberData = ({ db }, userId) =>
  changeAsMember(db, userId, async transaction => {
    const published = await transaction
      .selectFrom("tours")
      .select("id")
      .where("ownerId", "=", userId)
      .where("visibility", "=", "public")
      .execute();
    await withdrawTours(
      transaction,
      published.map(({ id }) => id)
    );
    await transaction.deleteFrom("tours").where("ownerId", "=", userId).execute();
    await transaction.deleteFrom("ownTours").where("ownerId", "=", userId).execute();
  });
