import { showsAt, STYLES } from "#core/map-style/style.js";
import { frameAt, groupByKind } from "./frame.js";
import { markBeyondMap, markUnknownTerrain, placeNotices, regionBoxes } from "./gaps.js";
import { mapClutter } from "./labels/clutter.js";
import { paintLabels } from "./labels/paintLabels.js";
import { labelsIn } from "./labels/placement.js";
import { drawAreas, drawLayers } from "./layers.js";
import { clearSurface, copyRgb, SIZE } from "./raster/surface.js";
import { paintText } from "./raster/text.js";
import { placeContourNumbers } from "./terrain/contourNumbers.js";
import { paintContours } from "./terrain/contours.js";
import { heightMesh } from "./terrain/mesh.js";
import { paintRelief, reliefTones } from "./terrain/relief.js";
import { paintRockTexture } from "./terrain/rock.js";
import { paintSlopeClasses, slopeMesh } from "./terrain/slope.js";

// Half the widest line, or the longest mark beside one.
const FEATURE_MARGIN_PX = 16;
const LABEL_CLUTTER = 255;

// Gives the heights, their tones, and a test for the pixels without terrain.
const shadeGround = (atlas, style, frame) => {
  const { relief, slope } = style.terrain;
  const mesh = heightMesh(atlas, frame);
  const tones = reliefTones(mesh, frame);
  if (!showsAt(slope, frame.zoom)) {
    paintRelief(
      mesh,
      tones,
      relief,
      frame.zoom < relief.detailFromZoom ? relief.overviewShadeOpacity : relief.shadeOpacity
    );
    return { mesh, tones, isUnknownAt: markUnknownTerrain(mesh, tones, style, frame.zoom) };
  }
  paintRelief(mesh, tones, relief, relief.shadeOpacity);
  const steepness = slopeMesh(atlas, frame);
  paintSlopeClasses(steepness, slope);
  return { mesh, tones, isUnknownAt: markUnknownTerrain(steepness, steepness.slopes, style, frame.zoom) };
};

const drawLandforms = ({ mesh, tones }, { contours, rock }, byKind, frame, clutter) => {
  const interval = contours.intervals.find(each => showsAt(each, frame.zoom));
  const numbers = showsAt(contours.numbers, frame.zoom)
    ? placeContourNumbers(mesh, frame, contours, interval, clutter)
    : [];
  if (interval) paintContours(mesh, contours, interval);
  for (const name of ["scree", "rock"]) {
    if (byKind.has(name) && showsAt(rock, frame.zoom)) paintRockTexture(name, mesh, tones, frame, rock);
  }
  paintText(numbers, { left: 0, top: 0 }, null);
};

/** Draws one tile of a style as `{ data, channels }`. The same atlas and tile always give the same bytes. */
export const drawTile = (atlas, { style: styleName, z, x, y }) => {
  const style = STYLES[styleName];
  const frame = frameAt(z, x * SIZE, y * SIZE);
  const features = atlas.features(z, frame.bbox(FEATURE_MARGIN_PX));
  const byKind = groupByKind(features);
  const regions = regionBoxes(atlas.regions, frame);
  const labels = labelsIn(atlas, style, frame);
  const clutter = mapClutter(features, frame);
  for (const [left, top, right, bottom] of labels.flatMap(({ layout }) => layout.boxes)) {
    clutter.add([left - frame.left, top - frame.top, right - frame.left, bottom - frame.top], LABEL_CLUTTER);
  }

  clearSurface(style.colors.ground);
  drawAreas(style.areas.cover, byKind, frame);
  const terrain = shadeGround(atlas, style, frame);
  const notices = placeNotices({ regions, isUnknownAt: terrain.isUnknownAt, clutter, style });
  drawLandforms(terrain, style.terrain, byKind, frame, clutter);
  drawLayers(style.layers, byKind, frame);
  markBeyondMap(regions, style, z);
  for (const notice of notices) notice.paint();
  paintLabels(labels, style, frame);
  return { data: copyRgb(), channels: 3 };
};
