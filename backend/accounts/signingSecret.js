import { randomBytes, randomUUID } from "node:crypto";
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

const SECRET_BYTES = 32;

const createSecret = file => {
  const draft = `${file}.${randomUUID()}`;
  writeFileSync(draft, randomBytes(SECRET_BYTES), { mode: 0o600, flush: true });
  try {
    // A link appears whole and never replaces the secret of a server that started at the same moment.
    linkSync(draft, file);
  } catch (error) {
    if (error.code !== "EEXIST") throw error;
  } finally {
    rmSync(draft);
  }
};

/** The key that signs tokens, made at the first start. It is kept apart from the database. */
export const loadSigningSecret = dataDir => {
  const file = path.join(dataDir, "signing.key");
  if (!existsSync(file)) createSecret(file);
  const secret = readFileSync(file);
  if (secret.length < SECRET_BYTES) throw new Error(`${file} is damaged. Delete it; members then sign in again.`);
  return secret;
};
