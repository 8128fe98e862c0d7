// Every possible label belongs to the one cell that holds its anchor, and is made from that cell's features alone.
import { bboxContains } from "#core/geo/bbox.js";
import { growthAt, showsAt } from "#core/map-style/style.js";
import { MIN_ZOOM } from "#core/tiles/grid.js";
import { groupByKind, noiseAt } from "../frame.js";
import { PX_PER_POINT, SIZE } from "../raster/surface.js";
import { boxAround, hullOf } from "./boxes.js";
import { CLUTTER_WEIGHTS, mapClutter } from "./clutter.js";
import { badgeSpots, measureLine, nameSpots } from "./lineLabels.js";
import { pointLayouts } from "./pointLabels.js";

/** No label reaches further than this from its anchor, in pixels. */
export const MAX_REACH_PX = SIZE / 2;

/** A halo or a descender may reach this far out of a label's boxes. */
export const OVERHANG_PX = 8;

const CLUTTER_MARGIN_PX = 128;
// Text close to another icon would seem to be its name.
const OTHER_POINT_PX = 14;
const OTHER_POINT_WEIGHT = 5;
const POINT_REPEAT = 60;
const FLAW_STEPS = 4;

const kindsByStyle = new WeakMap();
const kindsFor = style => {
  if (!kindsByStyle.has(style)) {
    const obstacles = [...CLUTTER_WEIGHTS.keys()].filter(kind => kind !== "building" && kind !== "lane");
    kindsByStyle.set(style, new Set([...style.labels.rules.map(({ kind }) => kind), ...obstacles]));
  }
  return kindsByStyle.get(style);
};

const anchorOf = (feature, scale) => {
  if (feature.type === "point") return { x: feature.coords[0] * scale, y: feature.coords[1] * scale };
  const line = measureLine(feature, scale);
  return line.at(line.length / 2);
};

const pointSpots = (feature, rule, text, { style, frame, growth, isOwn }) => {
  const anchor = anchorOf(feature, frame.scale);
  const [x, y] = [Math.round(anchor.x), Math.round(anchor.y)];
  if (!isOwn(x, y)) return [];
  const { props } = feature;
  const icon = frame.zoom <= (rule.iconToZoom ?? Infinity) ? style.icons[rule.icon] : undefined;
  const mayStandAlone = frame.zoom >= (rule.aloneFromZoom ?? 0);
  const airPx = style.labels.air[frame.zoom - MIN_ZOOM] * PX_PER_POINT;
  const limit = boxAround(x, y, MAX_REACH_PX - OVERHANG_PX);
  const layouts = pointLayouts({ x, y, props, text, icon, growth, airPx, mayStandAlone }).filter(({ boxes }) =>
    hullOf([limit, ...boxes]).every((side, at) => side === limit[at])
  );
  const size = props.population ?? props.eleM ?? props.areaM2 ?? 0;
  const flaw = props.level ? -props.level : feature.minZoom - Math.log10(1 + Math.max(0, size)) / 10;
  return [
    {
      x,
      y,
      flaw,
      hasIcon: Boolean(icon),
      reach: hullOf(layouts.flatMap(({ boxes }) => boxes)),
      layouts: () => layouts,
    },
  ];
};

const lineSpots = (feature, rule, text, { frame, isOwn }) => {
  const words = feature.props.name ?? feature.props.ref;
  if (!text || !words) return [];
  const line = measureLine(feature, frame.scale);
  const spots =
    rule.along === "badge"
      ? badgeSpots(line, words, text, isOwn)
      : nameSpots(line, words, text, rule.along === "beside", isOwn);
  // Equal flaws are ordered by chance, which keeps one label's fate from hanging on a long chain of others.
  return spots.map(spot => ({ ...spot, flaw: Math.round(spot.flaw * FLAW_STEPS) + noiseAt(spot.x, spot.y) }));
};

/** The possible labels anchored in a frame: `{ x, y, rank, flaw, serial, words, repeatPx, reach, layouts() }`. */
export const candidatesIn = (atlas, style, frame) => {
  const { left, top, zoom } = frame;
  const features = atlas.features(zoom, frame.bbox(1), kindsFor(style));
  const byKind = groupByKind(features);
  const growth = growthAt(style.labels, zoom);
  const isOwn = (x, y) =>
    x >= left &&
    y >= top &&
    x < left + SIZE &&
    y < top + SIZE &&
    atlas.regions.some(({ bbox }) => bboxContains(bbox, frame.lonAt(x - left), frame.latAt(y - top)));
  const inFrame = ([west, north, east, south]) => [west - left, north - top, east - left, south - top];
  const candidates = [];

  let clutter = null;
  const clutterUnder = box => {
    if (!clutter) {
      clutter = mapClutter(features, frame, CLUTTER_MARGIN_PX);
      for (const { x, y, hasIcon } of candidates)
        if (hasIcon) clutter.add(inFrame(boxAround(x, y, OTHER_POINT_PX)), OTHER_POINT_WEIGHT);
    }
    return clutter.within(inFrame(box));
  };
  const bestFirst = layouts => {
    if (layouts.length < 2) return layouts;
    const costOf = ({ cost, boxes, icon }) =>
      cost + (icon ? boxes.slice(0, 1) : boxes).reduce((sum, box) => sum + clutterUnder(box), 0);
    return layouts.map(layout => ({ ...layout, cost: costOf(layout) })).sort((a, b) => a.cost - b.cost);
  };

  style.labels.rules.forEach((rule, rank) => {
    const text = showsAt(rule.text, zoom) ? { ...rule.text, size: rule.text.size * growth * PX_PER_POINT } : null;
    for (const feature of byKind.get(rule.kind) ?? []) {
      const { name = "", ref = "", level = 0 } = feature.props;
      const repeat = rule.repeat ?? (name ? POINT_REPEAT : 0);
      for (const spot of (rule.along ? lineSpots : pointSpots)(feature, rule, text, { style, frame, growth, isOwn })) {
        const { x, y, flaw, reach, hasIcon } = spot;
        const layouts = () => bestFirst(spot.layouts());
        const words = `${rule.kind} ${name}${ref}`;
        candidates.push({
          x,
          y,
          rank,
          flaw,
          serial: candidates.length,
          words,
          level,
          repeatPx: repeat * PX_PER_POINT,
          reach,
          hasIcon,
          layouts,
        });
      }
    }
  });
  return candidates;
};
