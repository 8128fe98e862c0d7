import { MIN_ZOOM } from "../tiles/grid.js";
import { areaStyles } from "./areas.js";
import { COLORS } from "./colors.js";
import { icons } from "./icons.js";
import { labelStyles } from "./labels.js";
import { cableLines, groundLines, inTunnel, onBridge, routeLines, snowLines, waterLines, wayLines } from "./lines.js";
import { terrainStyle } from "./terrain.js";

const buildStyle = name => {
  const colors = COLORS[name];
  const isWinter = name === "winter";
  const ways = wayLines(colors, isWinter);
  return {
    name,
    colors,
    terrain: terrainStyle(colors, isWinter),
    areas: areaStyles(colors, isWinter),
    lines: {
      water: waterLines(colors),
      ground: groundLines(colors),
      routes: isWinter ? [] : routeLines(colors),
      tunnels: ways.map(symbol => inTunnel(symbol, colors)),
      ways,
      bridges: ways.map(symbol => onBridge(symbol, colors)),
      snow: isWinter ? snowLines(colors) : [],
      cables: cableLines(colors, isWinter),
    },
    icons: icons(colors),
    labels: labelStyles(colors, isWinter),
  };
};

/** The whole look of each map style, as data. The tile renderer and the legend both read it. */
export const STYLES = { summer: buildStyle("summer"), winter: buildStyle("winter") };

/** Whether a part of a style applies at a zoom. */
export const showsAt = (part, zoom) => Boolean(part) && zoom >= (part.fromZoom ?? 0) && zoom <= (part.toZoom ?? zoom);

/** The factor on sizes at a zoom. */
export const growthAt = ({ growth }, zoom) => growth[zoom - MIN_ZOOM];

/** Whether a line symbol is the one for a feature's props. */
export const fitsProps = ({ when }, props) => {
  for (const key in when) if (props[key] !== when[key]) return false;
  return true;
};
