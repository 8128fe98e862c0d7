import Svg, { Line, Path, Rect } from "react-native-svg";
import { colors } from "../../../styles/theme";

const BOX = { width: 40, height: 24 };
const ENLARGED = { width: 50, height: 30 };

/** A symbol of core's `legendFor`, a little larger than on the map. */
const LegendSwatch = ({ symbol: { fill, fillOpacity, strokes = [], paths = [] } }) => (
  <Svg {...ENLARGED} viewBox={`0 0 ${BOX.width} ${BOX.height}`} aria-hidden>
    <Rect {...BOX} fill={colors.tile} />
    {fill && <Rect {...BOX} fill={fill} fillOpacity={fillOpacity} />}
    {strokes.map(({ color, width, dash, cap }, index) => (
      <Line
        key={index}
        x2={BOX.width}
        y1={BOX.height / 2}
        y2={BOX.height / 2}
        stroke={color}
        strokeWidth={width}
        strokeDasharray={dash}
        strokeLinecap={cap}
      />
    ))}
    {paths.map((path, index) => (
      <Path
        key={index}
        d={path.d}
        fill={path.fill ?? "none"}
        stroke={path.stroke}
        strokeWidth={path.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ))}
  </Svg>
);

export default LegendSwatch;
