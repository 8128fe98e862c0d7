import { geoidHeightM } from "./geoid.js";

const MIN_COURSE_SPEED_MPS = 0.5;

// iOS marks a missing altitude by its accuracy, Android by an altitude of exactly 0, and browsers by null.
const hasIosAltitude = ({ altitudeAccuracy }) => altitudeAccuracy > 0;
const isNotZero = ({ altitude }) => altitude !== 0;

const SOURCES = {
  ios: { isEllipsoid: false, hasAltitude: hasIosAltitude },
  iosBackground: { isEllipsoid: true, hasAltitude: hasIosAltitude },
  android: { isEllipsoid: true, hasAltitude: isNotZero },
  browser: { isEllipsoid: true, hasAltitude: isNotZero },
  // Against the web standard, browsers on Apple's systems pass on the system's height above sea level.
  appleBrowser: { isEllipsoid: false, hasAltitude: isNotZero },
};

const seaLevelAltM = (coords, { isEllipsoid, hasAltitude }) => {
  if (!Number.isFinite(coords.altitude) || !hasAltitude(coords)) return null;
  return isEllipsoid ? coords.altitude - geoidHeightM(coords.longitude, coords.latitude) : coords.altitude;
};

/**
 * A receiver's `{ coords, timestamp }` as a fix, whose `altM` is above sea level or null. This is the only place
 * that corrects heights. `source` is "ios", "iosBackground", "android", "browser" or "appleBrowser".
 */
export const fixFrom = ({ coords, timestamp }, source) => ({
  lat: coords.latitude,
  lon: coords.longitude,
  altM: seaLevelAltM(coords, SOURCES[source]),
  accuracyM: coords.accuracy,
  heading: coords.speed >= MIN_COURSE_SPEED_MPS && coords.heading >= 0 ? coords.heading : null,
  time: timestamp,
});
