import Svg, { Circle } from "react-native-svg";
import { colors, sizes } from "../../../styles/theme";

const RADIUS = 8;
const MIDDLE = { cx: sizes.target / 2, cy: sizes.target / 2 };

/** A disc with a white rim, in the middle of a marker's box. */
const Dot = ({ color }) => (
  <Svg width={sizes.target} height={sizes.target}>
    <Circle {...MIDDLE} r={RADIUS + 2.25} fill={colors.markerShadow} />
    <Circle {...MIDDLE} r={RADIUS} fill={color} stroke={colors.surface} strokeWidth={2.5} />
  </Svg>
);

export default Dot;
