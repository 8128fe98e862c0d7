import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { colors, sizes } from "../../../styles/theme";

const MIDDLE = { cx: sizes.target / 2, cy: sizes.target / 2 };

/** A disc with a white rim, in the middle of a marker's box. */
const Dot = ({ color, radius = 8 }) => (
  <Svg width={sizes.target} height={sizes.target} style={styles.behind}>
    <Circle {...MIDDLE} r={radius + 2.25} fill={colors.markerShadow} />
    <Circle {...MIDDLE} r={radius} fill={color} stroke={colors.surface} strokeWidth={2.5} />
  </Svg>
);

const styles = StyleSheet.create({
  behind: { position: "absolute" },
});

export default Dot;
