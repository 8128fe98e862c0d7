import { createRequire } from "node:module";

// Loaded on demand, since most terrain needs no projection and every thread would pay for it.
const loadProj4 = () => createRequire(import.meta.url)("proj4");

const GEOGRAPHIC = new Set([4326, 4258]);
const ETRS89 = "+ellps=GRS80 +towgs84=0,0,0";
const MGI = "+ellps=bessel +towgs84=577.326,90.129,463.919,5.137,1.474,5.297,2.4232";
const AUSTRIA_LAMBERT = "+proj=lcc +lat_0=47.5 +lon_0=13.3333333333333 +lat_1=49 +lat_2=46 +x_0=400000 +y_0=400000";

const utm = zone => `+proj=utm +zone=${zone} ${ETRS89}`;
const austriaGaussKrueger = (strip, eastingM) =>
  `+proj=tmerc +lat_0=0 +lon_0=${10 + 1 / 3 + 3 * strip} +k=1 +x_0=${eastingM} +y_0=-5000000 ${MGI}`;

const PROJECTED = {
  3035: `+proj=laea +lat_0=52 +lon_0=10 +x_0=4321000 +y_0=3210000 ${ETRS89}`,
  3044: utm(32),
  3045: utm(33),
  3416: `${AUSTRIA_LAMBERT} ${ETRS89}`,
  6707: utm(32),
  6708: utm(33),
  7791: utm(32),
  7792: utm(33),
  31254: austriaGaussKrueger(0, 0),
  31255: austriaGaussKrueger(1, 0),
  31256: austriaGaussKrueger(2, 0),
  31257: austriaGaussKrueger(0, 150_000),
  31258: austriaGaussKrueger(1, 450_000),
  31259: austriaGaussKrueger(2, 750_000),
  31287: `${AUSTRIA_LAMBERT} ${MGI}`,
};

const definitionOf = epsg => {
  if (epsg >= 25828 && epsg <= 25838) return utm(epsg - 25800);
  if (epsg >= 32601 && epsg <= 32660) return `+proj=utm +zone=${epsg - 32600} +datum=WGS84`;
  return PROJECTED[epsg];
};

/** Whether an EPSG code means longitude and latitude that agree with WGS 84 to within a metre. */
export const isGeographic = epsg => GEOGRAPHIC.has(epsg);

/** Whether terrain in this EPSG system can be read. */
export const isSupported = epsg => isGeographic(epsg) || definitionOf(epsg) !== undefined;

/** `{ forward, inverse }` between `[lon, lat]` and a supported system. */
export const projectionOf = epsg =>
  isGeographic(epsg)
    ? { forward: position => position, inverse: position => position }
    : loadProj4()(definitionOf(epsg));
