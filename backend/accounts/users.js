import { randomUUID } from "node:crypto";
import { hashPassword, verifyPassword } from "./passwords.js";

const toUser = ({ id, email, displayName, createdAt }) => ({ id, authId: email, displayName, createdAt });

/** Adds a member. Resolves to null when the address is taken. */
export const createUser = async (db, { email, password, displayName }) => {
  const passwordHash = await hashPassword(password);
  const row = await db
    .insertInto("users")
    .values({ id: randomUUID(), email, passwordHash, displayName, createdAt: new Date().toISOString() })
    .onConflict(conflict => conflict.column("email").doNothing())
    .returningAll()
    .executeTakeFirst();
  return row ? toUser(row) : null;
};

/** The member with this address and password, or null. */
export const findUserByPassword = async (db, { email, password }) => {
  const row = await db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();
  if (row) return (await verifyPassword(password, row.passwordHash)) ? toUser(row) : null;
  // An unknown address takes as long as a wrong password.
  await hashPassword(password);
  return null;
};

/** The member with this id. */
export const getUser = async (db, id) =>
  toUser(await db.selectFrom("users").selectAll().where("id", "=", id).executeTakeFirstOrThrow());
