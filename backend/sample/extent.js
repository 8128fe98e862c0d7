/** The ground that the invented valley takes up: about 12 by 11 km in Tyrol. */
export const SAMPLE_BBOX = [11.3, 47.0, 11.46, 47.1];

/** `[lon, lat]` of places worth looking at. */
export const SAMPLE_SPOTS = {
  glacier: [11.338, 47.023],
  village: [11.399, 47.0725],
  lake: [11.3725, 47.0565],
};
