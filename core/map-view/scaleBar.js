import { metresPerPoint } from "./camera.js";

/** The longest round distance (1, 2 or 5 times a power of ten) that fits `maxWidth` points, and its width. */
export const scaleBar = ({ center, zoom }, maxWidth) => {
  const pointM = metresPerPoint(zoom, center[1]);
  const maxM = pointM * maxWidth;
  const magnitude = 10 ** Math.floor(Math.log10(maxM));
  const lengthM = magnitude * ([5, 2].find(factor => factor * magnitude <= maxM) ?? 1);
  return { lengthM, width: lengthM / pointM };
};
