const ALWAYS = ["weather", "sun", "food", "firstAid", "bivouac", "headlamp", "phone"];
const AVALANCHE_KIT = ["beacon", "shovel", "probe"];

/** What each sport calls for in general, as keys of the `equipment` texts. */
export const EQUIPMENT = {
  ski_tour: [...AVALANCHE_KIT, "skins", "helmet", ...ALWAYS],
  hike: ["boots", ...ALWAYS],
  high_alpine: ["rope", "harness", "crampons", "iceAxe", "crevasse", "helmet", "boots", ...ALWAYS],
  climbing: ["rope", "harness", "helmet", "belay", "protection", "climbingShoes", ...ALWAYS],
  freeride: [...AVALANCHE_KIT, "airbag", "helmet", ...ALWAYS],
  via_ferrata: ["ferrataSet", "harness", "helmet", "gloves", "boots", ...ALWAYS],
  other: ALWAYS,
};
