/** A `[lon, lat]` position as react-native-maps takes it. */
export const toLatLng = ([longitude, latitude]) => ({ latitude, longitude });

/** A coordinate of react-native-maps as a `[lon, lat]` position. */
export const fromLatLng = ({ latitude, longitude }) => [longitude, latitude];
