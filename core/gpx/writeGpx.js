import { segmentsOf } from "../own-tours/measureTrack.js";
import { OWN_NAMESPACE } from "./readGpx.js";

// XML has no way to write the other control characters.
const isWritable = letter => (letter >= " " && letter !== "\ufffe" && letter !== "\uffff") || "\t\n\r".includes(letter);

const escape = value =>
  Array.from(String(value))
    .filter(isWritable)
    .join("")
    .replace(/[&<>\r\u0085\u2028\u2029]/g, letter => `&#${letter.charCodeAt(0)};`);

const element = (name, value) =>
  value == null ? "" : `<${name}>${typeof value === "number" ? value : escape(value)}</${name}>`;

const extensions = values => {
  const elements = Object.entries(values)
    .map(([name, value]) => element(`at:${name}`, value))
    .join("");
  return elements && `<extensions>${elements}</extensions>`;
};

const point = (name, { lat, lon, altM, t }, own = {}) =>
  `<${name} lat="${lat}" lon="${lon}">${element("ele", altM)}${element("time", t)}${extensions(own)}</${name}>\n`;

const heading = ({ title, description, sport, durationMin, difficulty, grade, track }) =>
  element("name", title) +
  element("desc", description) +
  element("type", sport) +
  extensions({ durationMin, difficulty, grade, startedAt: track?.startedAt, endedAt: track?.endedAt });

const routeOf = content => {
  const points = content.waypoints.map(({ segmentMode, geometryIndex, ...place }) =>
    point("rtept", place, { segmentMode, geometryIndex })
  );
  return `<rte>${heading(content)}\n${points.join("")}</rte>\n`;
};

const trackOf = (content, segments) => {
  const trackPoint = place => point("trkpt", place, { accuracyM: place.accuracyM });
  const written = segments.map(points => `<trkseg>\n${points.map(trackPoint).join("")}</trkseg>\n`);
  return `<trk>${heading(content)}\n${written.join("")}</trk>\n`;
};

/** A tour's content as GPX 1.1. A planned tour is a route of its waypoints and a track of its whole line. */
export const writeGpx = content => {
  const parts = content.track
    ? trackOf(content, segmentsOf(content.track.points))
    : routeOf(content) + trackOf(content, [content.geometry.coordinates.map(([lon, lat]) => ({ lon, lat }))]);
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Alpine Tours" xmlns="http://www.topografix.com/GPX/1/1" xmlns:at="${OWN_NAMESPACE}">
${parts}</gpx>
`;
};
