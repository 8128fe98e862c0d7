import tinyImages from "./tinyImages.json";

/** A picture of 8 by 8 pixels, as "jpg" or "webp". */
export const tinyImage = format => new Uint8Array(Buffer.from(tinyImages[format], "base64"));

/** A planned tour of 222 m, north from the sample's village. */
export const plannedTour = changes => ({
  title: "Zur Ödalm",
  sport: "hike",
  source: "planned",
  waypoints: [47.0725, 47.0745].map(lat => ({ lon: 11.399, lat, segmentMode: "straight" })),
  ...changes,
});
