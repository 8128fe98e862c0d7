import { StyleSheet, View } from "react-native";
import Svg, { Ellipse, Path } from "react-native-svg";
import { colors, sizes } from "../../../styles/theme";
import Icon from "../Icon";

const HEIGHT = 56;
const TIP_Y = 52;
export const PIN_SIZE = { width: sizes.target, height: HEIGHT };
export const PIN_ANCHOR = { x: 0.5, y: TIP_Y / HEIGHT };

// A round head that tapers to the tip.
const outline = radius => {
  const [middle, headY] = [sizes.target / 2, TIP_Y - radius * 1.45];
  const [dx, dy] = [radius * 0.724, radius * 0.69];
  return {
    headY,
    path: `M${middle} ${TIP_Y}L${middle - dx} ${headY + dy}A${radius} ${radius} 0 1 1 ${middle + dx} ${headY + dy}Z`,
  };
};

/** A map pin with an icon. Its shadow is drawn, since a phone's marker shows none of a view's own. */
const Pin = ({ icon, color, isLarge = false }) => {
  const radius = isLarge ? 20 : 15.5;
  const { headY, path } = outline(radius);
  return (
    <>
      {/* Leaflet lifts a bare SVG above its siblings. */}
      <View>
        <Svg {...PIN_SIZE}>
          <Ellipse cx={sizes.target / 2} cy={TIP_Y} rx={6} ry={2.5} fill={colors.markerShadow} />
          <Path d={path} fill="none" stroke={colors.markerShadow} strokeWidth={3.5} strokeLinejoin="round" />
          <Path d={path} fill={color} stroke={colors.surface} strokeWidth={2} strokeLinejoin="round" />
        </Svg>
      </View>
      <View style={[styles.head, { height: 2 * headY }]}>
        <Icon name={icon} size={Math.round(radius * 1.2)} color={colors.onAccent} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  head: { position: "absolute", width: sizes.target, alignItems: "center", justifyContent: "center" },
});

export default Pin;
