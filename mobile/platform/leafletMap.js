import { createContext } from "react";

/** The Leaflet map that the web's shapes are drawn on. */
export const LeafletMapContext = createContext(null);

/** A `[lon, lat]` position as Leaflet takes it. */
export const toLeaflet = ([lng, lat]) => ({ lat, lng });

/** A Leaflet coordinate as a `[lon, lat]` position. */
export const fromLeaflet = ({ lat, lng }) => [lng, lat];
