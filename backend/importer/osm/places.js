import { allNames, parseEle } from "./tags.js";

const SETTLEMENTS = { city: "city", town: "town", village: "village", suburb: "village", hamlet: "hamlet" };

const placeKind = tags => {
  if (tags.natural === "peak" || tags.natural === "volcano") return "peak";
  if (tags.natural === "saddle" || tags.mountain_pass === "yes") return "pass";
  if (tags.tourism === "alpine_hut" || tags.tourism === "wilderness_hut" || tags.shelter_type === "basic_hut")
    return "hut";
  if (tags.natural === "glacier") return "glacier";
  if (tags.natural === "water" && (tags.water === "lake" || tags.water === "reservoir")) return "lake";
  return Object.hasOwn(SETTLEMENTS, tags.place) ? SETTLEMENTS[tags.place] : null;
};

/** What an object is as a place that people search for, `{ kind, name, names, altM }`, or null. */
export const describePlace = tags => {
  const kind = placeKind(tags);
  const names = kind ? allNames(tags) : [];
  return names.length > 0 ? { kind, name: names[0], names, altM: parseEle(tags.ele) } : null;
};

/** The same for an area. A settlement's outline is left out, since its centre is mapped as a node too. */
export const describeAreaPlace = tags => (tags.place === undefined ? describePlace(tags) : null);
