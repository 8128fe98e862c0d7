import { gpx } from "@tmcw/togeojson";
import { DOMParser } from "@xmldom/xmldom";
import { lineLengthM } from "../geo/distance.js";

const HEIGHT_RANGE_M = [-500, 9000];
const DECIMAL = /^[+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?$/i;

const parseXml = text => {
  let problem;
  const onError = (level, message) => {
    if (level === "warning") return;
    problem = message;
    throw new Error(message);
  };
  try {
    return new DOMParser({ onError }).parseFromString(text.trim(), "text/xml");
  } catch (error) {
    throw new Error(`is not a GPX file, or is cut off (${(problem ?? error.message).split("\n")[0].slice(0, 80)})`, {
      cause: error,
    });
  }
};

// togeojson reads a number up to its first odd character, which would turn "47,25" into 47.
const mendNumbers = document => {
  const mend = text => {
    const number = (text ?? "").trim().replace(",", ".");
    return DECIMAL.test(number) ? number : "";
  };
  for (const point of ["trkpt", "rtept"].flatMap(name => Array.from(document.getElementsByTagName(name)))) {
    for (const name of ["lat", "lon"]) point.setAttribute(name, mend(point.getAttribute(name)));
  }
  for (const height of Array.from(document.getElementsByTagName("ele"))) height.textContent = mend(height.textContent);
};

// Some recorders mark a pause with latitude 100 or 200, and a lost fix with 0, 0.
const isPlace = ([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90 && (lon !== 0 || lat !== 0);

const withHeight = ([lon, lat, altM]) => [
  lon,
  lat,
  altM >= HEIGHT_RANGE_M[0] && altM <= HEIGHT_RANGE_M[1] ? altM : null,
];

const linesIn = ({ geometry }) =>
  (geometry.type === "LineString" ? [geometry.coordinates] : geometry.coordinates)
    .map(line => line.filter(isPlace).map(withHeight))
    .filter(line => lineLengthM(line) > 0);

/**
 * The tour in a GPX text: its tracks, or its routes if it has no track.
 * `lines` holds `[lon, lat, altM]` points, a list for each segment; `altM`, `name`, `description` and `type` may be null.
 * Throws an error whose message goes on from the file's name.
 */
export const readGpx = text => {
  const document = parseXml(text);
  if (document.documentElement.localName !== "gpx") throw new Error("is not a GPX file");
  mendNumbers(document);
  const { features } = gpx(document);
  const [tracks, routes] = ["trk", "rte"].map(kind =>
    features
      .filter(feature => feature.properties._gpxType === kind)
      .map(feature => ({ ...feature.properties, lines: linesIn(feature) }))
      .filter(part => part.lines.length > 0)
  );
  const parts = tracks.length > 0 ? tracks : routes;
  if (parts.length === 0) throw new Error("has no track or route with two different points");

  const first = key => parts.map(part => part[key]?.trim()).find(Boolean) ?? null;
  const lines = parts.flatMap(part => part.lines);
  // Planners without terrain write 0 for every height.
  const hasHeights = lines.some(line => line.some(([, , altM]) => altM));
  return {
    name: first("name"),
    description: first("desc"),
    type: first("type"),
    lines: hasHeights ? lines : lines.map(line => line.map(([lon, lat]) => [lon, lat, null])),
  };
};
