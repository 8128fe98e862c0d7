// `via` names sites. Ways are laid in this order, and later ones follow earlier ones where they can.

export const ROADS = [
  { via: "talausgang velmach orlen", tags: { highway: "primary", name: "Velmtalstraße" } },
  { via: "orlen talstation liftfuss zirmau", tags: { highway: "secondary" } },
  { via: "orlen hintervelm", tags: { highway: "tertiary" } },
  { via: "orlen seeblick", tags: { highway: "tertiary" } },
  { via: "orlen sonnhof", tags: { highway: "unclassified" } },
  { via: "velmach hochhof", tags: { highway: "unclassified" } },
  { via: "velmach auhof", tags: { highway: "unclassified" } },
  { via: "hintervelm waldhof", tags: { highway: "unclassified" } },
  { via: "talstation eggerhof", tags: { highway: "unclassified" } },
];

export const TRACKS = [
  "hintervelm jochalm",
  "sonnhof sonnalm",
  "seeblick ostufer seealm",
  "zirmau zirmalm",
  "velmach urfallalm",
  "eggerhof ostwald mittelstation",
  "hochhof hochwald",
  "orlen kaser",
];

export const LIFTS = [
  { via: "talstation mittelstation", tags: { aerialway: "gondola", name: "Lärcheggbahn" } },
  { via: "mittelstation bergstation", tags: { aerialway: "chair_lift", name: "Gipfellift" } },
  { via: "liftfuss bergstation", tags: { aerialway: "chair_lift", name: "Zirmlift" } },
  { via: "seealm fernerhuette", tags: { aerialway: "goods" } },
];

export const PISTES = [
  { via: "mittelstation eggerhof talstation", difficulty: "easy" },
  { via: "bergstation mittelstation talstation", difficulty: "intermediate" },
  { via: "bergstation liftfuss", difficulty: "advanced" },
];

/** Paths that belong to no tour: [via, SAC grade]. */
export const APPROACHES = [
  ["seeblick kanzelfuss", 2],
  ["murmelhuette zinnenfuss", 3],
  ["zinnenfuss zinnenkante", 4],
  ["sonnalm dohlenfuss dohlenplatte", 3],
  ["seealm ybenfuss", 3],
  ["urfallhuette uebelfuss", 3],
  ["urfallhuette schmugglerscharte", 3],
  ["murmelscharte orlenkante", 4],
  ["orlen hochwald sonnalm", 2],
  ["kaser kanzelfuss", 2],
  ["mittelstation urfallalm", 2],
  ["sonnkogel dohlenstein nordjoch rauhkopf jochalm", 3],
  ["zirmjoch cirmal", 4],
  ["urfalljoch quarz", 4],
  ["murmelscharte murmelkopf", 5],
  ["waldhof westufer", null],
  ["hochhof orlen", null],
];
