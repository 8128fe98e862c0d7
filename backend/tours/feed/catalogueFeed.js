import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { LRUCache } from "lru-cache";
import { applyChanges } from "#core/catalogue/applyChanges.js";
import { encodeChanges } from "#core/catalogue/encodeChanges.js";
import { inSlices } from "#core/catalogue/inSlices.js";
import { catalogueChanges, catalogueState } from "../catalogueChanges.js";

const CACHE_BYTES = 64 * 2 ** 20;
/** More changed tours than this go out as the whole copy, which is encoded once for all phones and needs no merge. */
export const MAX_CHANGED_TOURS = 5000;

const hasManyChanges = async (db, since) =>
  Boolean(
    await db
      .selectFrom("tours")
      .select("id")
      .where("revision", ">", since)
      .limit(1)
      .offset(MAX_CHANGED_TOURS)
      .executeTakeFirst()
  );

/**
 * Answers a phone's `{ epoch, since }` with the gzipped file of what it lacks, or with null if it lacks nothing.
 * A copy of another database, or from a revision that this one has not reached, gets a whole new one.
 */
export const createCatalogueFeed = db => {
  let whole = null;

  const changesSince = async since => {
    const changes = await catalogueChanges(db, since);
    return { epoch: changes.epoch, revision: changes.revision, bytes: encodeChanges({ ...changes, since }) };
  };

  // Encoding every tour holds the server up, so after the first time the whole copy is updated as a phone's is.
  const wholeCopy = async epoch => {
    const known = whole?.epoch === epoch && whole.revision > 0 ? whole : null;
    const base = known && !(await hasManyChanges(db, known.revision)) ? known : null;
    const changes = await changesSince(base?.revision ?? 0);
    const bytes = base ? await inSlices(applyChanges(base.bytes, changes.bytes), setImmediate) : changes.bytes;
    return (whole = { ...changes, bytes });
  };

  const files = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: file => file.length,
    fetchMethod: async (key, stale, { context: { epoch, since } }) =>
      promisify(gzip)((await (since === 0 ? wholeCopy(epoch) : changesSince(since))).bytes),
  });

  return async copy => {
    const { epoch, revision } = await catalogueState(db);
    const isOurs = copy.epoch === epoch && copy.since <= revision;
    if (isOurs && copy.since === revision) return null;
    const since = isOurs && !(await hasManyChanges(db, copy.since)) ? copy.since : 0;
    return files.fetch(`${epoch} ${since} ${revision}`, { context: { epoch, since } });
  };
};
