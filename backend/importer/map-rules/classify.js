// Which OpenStreetMap objects the map draws, as what, and from which zoom. core/map-style says how they look.
export { classifyArea } from "./areas.js";
export { classifyLine, isDrawnRoute } from "./lines.js";
export { classifyNode } from "./points.js";
