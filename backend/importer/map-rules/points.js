import { parseEle } from "../osm/tags.js";
import { feature, namesOf } from "./feature.js";

const PLACES = {
  city: ["city", 6],
  town: ["town", 8],
  village: ["village", 10],
  suburb: ["hamlet", 13],
  hamlet: ["hamlet", 13],
  quarter: ["farm", 14],
  neighbourhood: ["farm", 15],
  isolated_dwelling: ["farm", 14],
  farm: ["farm", 14],
  locality: ["locality", 14],
};

const isPrivate = tags => ["private", "no", "customers", "permit"].includes(tags.access);
const isBivouac = tags => tags.tourism === "wilderness_hut" || tags.shelter_type === "basic_hut";
const isShelter = tags => tags.amenity === "shelter" && tags.shelter_type !== "public_transport";
const isChurch = tags => tags.amenity === "place_of_worship";
const isChapel = tags => /chapel|shrine/.test(tags.building ?? "") || /kapelle|cappella/i.test(tags.name ?? "");
const isCarPark = tags =>
  tags.amenity === "parking" && !isPrivate(tags) && !/street_side|lane|underground|garage/.test(tags.parking ?? "");
const isCrag = tags => tags.climbing === "crag" || (tags.sport === "climbing" && tags.natural !== undefined);

// The first match wins: [kind, minZoom, test, whether its name is shown].
const POINT_RULES = [
  ["peak", 14, tags => tags.natural === "peak" || tags.natural === "volcano", true],
  ["hut", 11, tags => tags.tourism === "alpine_hut", true],
  ["bivouac", 12, isBivouac, true],
  ["pass", 12, tags => tags.mountain_pass === "yes", true],
  ["pass", 13, tags => tags.natural === "saddle", true],
  ["station", 12, tags => tags.railway === "station" || tags.railway === "halt", false],
  ["castle", 13, tags => tags.historic === "castle" && tags.ruins !== "yes", true],
  ["ruin", 14, tags => tags.historic === "ruins" || tags.historic === "castle", true],
  ["shelter", 14, isShelter, false],
  ["spring", 14, tags => tags.natural === "spring", true],
  ["waterfall", 14, tags => tags.waterway === "waterfall", true],
  ["cave", 14, tags => tags.natural === "cave_entrance", true],
  ["crag", 14, isCrag, true],
  ["campsite", 14, tags => tags.tourism === "camp_site", false],
  ["chapel", 15, tags => isChurch(tags) && isChapel(tags), false],
  ["church", 14, isChurch, false],
  ["inn", 14, tags => tags.amenity === "restaurant", true],
  ["parking", 14, isCarPark, false],
  ["busStop", 14, tags => tags.highway === "bus_stop", true],
  ["hospital", 14, tags => tags.amenity === "hospital" || tags.emergency === "mountain_rescue", false],
  ["viewpoint", 15, tags => tags.tourism === "viewpoint", false],
  ["drinkingWater", 15, tags => tags.amenity === "drinking_water" && !isPrivate(tags), false],
  ["tower", 15, tags => tags.man_made === "tower" || tags.man_made === "mast", false],
  ["cross", 15, tags => tags.historic === "wayside_cross" || tags.man_made === "cross", false],
];
const WITH_HEIGHT = new Set(["peak", "hut", "bivouac", "pass"]);

const heightOf = tags => {
  const eleM = tags.ele === undefined ? null : parseEle(tags.ele);
  return eleM === null ? null : Math.round(eleM);
};

/** The symbol that a node or an outline stands for, such as a hut or a car park. */
export const classifySymbol = tags => {
  const rule = POINT_RULES.find(([, , matches]) => matches(tags));
  if (!rule) return [];
  const [kind, minZoom, , isNamed] = rule;
  return [feature(kind, minZoom, { ...(isNamed && namesOf(tags)), eleM: WITH_HEIGHT.has(kind) && heightOf(tags) })];
};

/** The map features of a node. */
export const classifyNode = tags => {
  const symbol = classifySymbol(tags);
  if (symbol.length > 0 || !Object.hasOwn(PLACES, tags.place)) return symbol;
  const [kind, minZoom] = PLACES[tags.place];
  const names = namesOf(tags);
  const population = Number(tags.population?.replace(/[\s.,']/g, "")) || null;
  return names.name ? [feature(kind, minZoom, { ...names, population })] : [];
};
