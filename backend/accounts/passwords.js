import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

// One of OWASP's equally strong scrypt settings, at 32 MB a hash.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;

// Keyboards differ in how they compose "ö".
const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize("NFKC"), salt, KEY_BYTES, { ...cost, maxmem: 256 * cost.N * cost.r });

/** A salted hash that names its own cost, so that the cost can rise later. */
export const hashPassword = async password => {
  const salt = randomBytes(16).toString("base64url");
  const key = await derive(password, salt, COST);
  return ["scrypt", COST.N, COST.r, COST.p, salt, key.toString("base64url")].join("$");
};

/** Whether a password matches a hash from `hashPassword`. */
export const verifyPassword = async (password, hash) => {
  const [, N, r, p, salt, key] = hash.split("$");
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, "base64url"));
};
