const TENTHS_PER_MINUTE = 600;
const TENTHS_PER_DEGREE = 36_000;

const decimal = degrees => (Math.round(degrees * 1e5) / 1e5 + 0).toFixed(5);

// Rounded once, before it is split, so that 59.96″ carries into the minutes and never reads 60″.
const sexagesimal = (degrees, positive, negative) => {
  const tenths = Math.round(Math.abs(degrees) * TENTHS_PER_DEGREE);
  const minutes = String(Math.floor((tenths % TENTHS_PER_DEGREE) / TENTHS_PER_MINUTE)).padStart(2, "0");
  const seconds = ((tenths % TENTHS_PER_MINUTE) / 10).toFixed(1).padStart(4, "0");
  return `${Math.floor(tenths / TENTHS_PER_DEGREE)}°${minutes}′${seconds}″ ${degrees < 0 && tenths > 0 ? negative : positive}`;
};

/** "47.10270, 9.60830": latitude first and a decimal point in every language, as other maps expect it. */
export const formatDecimalDegrees = ([lon, lat]) => `${decimal(lat)}, ${decimal(lon)}`;

/** "47°06′09.7″ N, 9°36′29.9″ E". */
export const formatDms = ([lon, lat]) => `${sexagesimal(lat, "N", "S")}, ${sexagesimal(lon, "E", "W")}`;
