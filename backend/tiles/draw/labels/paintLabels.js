import { growthAt } from "#core/map-style/style.js";
import { paintMask } from "../raster/mask.js";
import { iconSprite, paintSprite } from "../raster/sprites.js";
import { coverStroke } from "../raster/marks.js";
import { PX_PER_POINT } from "../raster/surface.js";
import { paintText } from "../raster/text.js";

const BADGE_RIM_PX = 1.2;

const paintBadge = ([left, top, right, bottom], frame, rim, face) => {
  const radius = (bottom - top) / 2;
  const y = top + radius - frame.top;
  const [fromX, toX] = [left + radius - frame.left, right - radius - frame.left];
  coverStroke(fromX, y, toX, y, 2 * radius);
  paintMask(rim);
  coverStroke(fromX, y, toX, y, 2 * (radius - BADGE_RIM_PX));
  paintMask(face);
};

/** The halo around text, in pixels. */
export const haloOf = ({ labels: { halo } }) => ({ color: halo.color, width: halo.width * PX_PER_POINT });

/** Draws placed labels. */
export const paintLabels = (labels, style, frame) => {
  const halo = haloOf(style);
  for (const { x, y, layout } of labels) {
    const { icon, badge } = layout;
    const runs = layout.runs();
    if (badge) paintBadge(badge, frame, runs[0].color, style.colors.white);
    paintText(runs, frame, badge ? null : halo);
    if (icon)
      paintSprite(iconSprite(icon, growthAt(style.labels, frame.zoom), halo.color), x - frame.left, y - frame.top);
  }
};
