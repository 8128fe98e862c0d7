import { sql } from "kysely";
import { parseQuery, requiredSubstrings } from "#core/search/match.js";
import { catalogueTours } from "../tourRows.js";

const contains = text => sql`${sql.ref("searchText")} like ${`%${text.replace(/[%_!]/g, "!$&")}%`} escape '!'`;

/** A query on the catalogue tours that pass a list's filters. */
export const matchingTours = (db, { bbox, sport, minQuality, q }) => {
  let query = catalogueTours(db);
  if (sport) query = query.where("sport", "in", sport);
  if (minQuality) query = query.where("quality", ">=", minQuality);
  if (bbox) {
    const [west, south, east, north] = bbox;
    query = query.where(({ and, between }) =>
      and([between("startLon", west, east), between("startLat", south, north)])
    );
  }
  for (const spellings of requiredSubstrings(parseQuery(q)))
    query = query.where(({ or }) => or(spellings.map(contains)));
  return query;
};
